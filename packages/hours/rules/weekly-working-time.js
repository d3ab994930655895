// Directive 2002/15, Article 4(a): at most 60 hours of work in a week.
import { LIMITS } from '../limits.js';
import { weekSpan, weeksTouching } from '../time.js';
import { overLimit } from './over-limit.js';

export const weeklyWorkingTime = (timeline) =>
    weeksTouching(timeline).flatMap((week) =>
        overLimit(
            'weekly_working_time',
            timeline.working,
            weekSpan(week),
            LIMITS.weeklyWork,
        ),
    );
