// Article 6(2): 56 hours of driving in a week.
import { LIMITS } from '../limits.js';
import { weekSpan, weeksTouching } from '../time.js';
import { overLimit } from './over-limit.js';

export const weeklyDriving = (timeline) =>
    weeksTouching(timeline).flatMap((week) =>
        overLimit(
            'weekly_driving',
            timeline.driving,
            weekSpan(week),
            LIMITS.weeklyDriving,
        ),
    );
