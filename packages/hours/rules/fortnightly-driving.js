// Article 6(3): 90 hours of driving in any two adjacent weeks.
import { LIMITS } from '../limits.js';
import { WEEK, weekSpan, weeksTouching } from '../time.js';
import { overLimit } from './over-limit.js';

export const fortnightlyDriving = ({ start, end, driving }) =>
    weeksTouching({ start: start - WEEK, end }).flatMap((week) =>
        overLimit(
            'fortnightly_driving',
            driving,
            weekSpan(week, 2),
            LIMITS.fortnightlyDriving,
        ),
    );
