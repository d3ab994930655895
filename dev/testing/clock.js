import { milliseconds } from 'date-fns/milliseconds';

/** Follows the real time until it is set or advanced, and then stands still. */
export function createTestClock(start) {
    let fixed = start;
    const now = () => new Date(fixed ?? Date.now());
    return {
        now,
        set(instant) {
            fixed = instant;
        },
        advance(duration) {
            fixed = now().getTime() + milliseconds(duration);
        },
    };
}
