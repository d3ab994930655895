// Directive 2002/15, Article 5(1): at most six hours of work without a break.
import { LIMITS } from '../limits.js';
import { spansBetween } from '../spans.js';
import { overLimitWithin } from './over-limit.js';

export const continuousWork = ({ breaks, working }) =>
    spansBetween(breaks).flatMap((span) =>
        overLimitWithin(
            'continuous_work',
            working,
            span,
            LIMITS.continuousWork,
        ),
    );
