import { NEVER } from '../spans.js';

/** How many of the first `size` sorted numbers are at most `value`. */
function countUpTo(numbers, size, value) {
    let low = 0;
    let high = size;
    while (low < high) {
        const middle = (low + high) >>> 1;
        if (numbers[middle] > value) high = middle;
        else low = middle + 1;
    }
    return low;
}

function enlarged(numbers) {
    const larger = new Int32Array(4 * numbers.length);
    larger.set(numbers);
    return larger;
}

/**
 * The minutes of one kind, such as all driving, kept as runs with running totals
 * so that a rule can ask about any span without walking the activities again.
 */
export class MinuteSet {
    /** `room` is how many runs it is expected to hold. */
    constructor(room = 256) {
        this.runs = 0;
        this.reached = -NEVER;
        this.starts = new Int32Array(room + 1);
        /** `sums[n]` is the length of the first n runs. */
        this.sums = new Int32Array(room + 1);
    }

    /** Spans are added in time order. */
    add(start, end) {
        const total = this.sums[this.runs] + end - start;
        if (this.reached < start) {
            if (this.runs + 1 === this.sums.length) {
                this.starts = enlarged(this.starts);
                this.sums = enlarged(this.sums);
            }
            this.starts[this.runs] = start;
            this.runs += 1;
        }
        this.reached = end;
        this.sums[this.runs] = total;
    }

    endOf(run) {
        return this.starts[run] + this.sums[run + 1] - this.sums[run];
    }

    /** The first run that ends after the minute. */
    runAfter(minute) {
        const begun = countUpTo(this.starts, this.runs, minute);
        return begun > 0 && this.endOf(begun - 1) > minute ? begun - 1 : begun;
    }

    countBefore(minute) {
        const run = this.runAfter(minute);
        const begun = run < this.runs ? minute - this.starts[run] : 0;
        return this.sums[run] + Math.max(0, begun);
    }

    countIn({ start, end }) {
        return this.countBefore(end) - this.countBefore(start);
    }

    anyIn(span) {
        return this.countIn(span) > 0;
    }

    /** The minute that has `rank` others before it, or NEVER. */
    minuteAt(rank) {
        const run = countUpTo(this.sums, this.runs + 1, rank) - 1;
        if (run === this.runs) return NEVER;
        return this.starts[run] + rank - this.sums[run];
    }

    /** The first minute from `start` on, after `skipped` have gone by. */
    firstFrom(start, skipped = 0) {
        return this.minuteAt(this.countBefore(start) + skipped);
    }

    /** From the first minute to the last, in a span that holds some. */
    extentIn({ start, end }) {
        return {
            start: this.firstFrom(start),
            end: this.minuteAt(this.countBefore(end) - 1) + 1,
        };
    }

    /** Calls `visit(start, end)` for each whole run that reaches into the span. */
    forEachRun({ start, end }, visit) {
        let run = this.runAfter(start);
        for (; run < this.runs && this.starts[run] < end; run += 1) {
            visit(this.starts[run], this.endOf(run));
        }
    }

    /** With sorted spans added, which hold none of its own minutes. */
    including(spans) {
        const all = new MinuteSet(this.runs + spans.length);
        const add = (start, end) => all.add(start, end);
        for (const { start, end } of spans) {
            this.forEachRun({ start: all.reached, end: start }, add);
            add(start, end);
        }
        this.forEachRun({ start: all.reached, end: NEVER }, add);
        return all;
    }

    /** Without the runs that start inside any of the sorted spans. */
    outside(spans) {
        if (spans.length === 0) return this;
        const kept = new MinuteSet(this.runs);
        let next = 0;
        for (let run = 0; run < this.runs; run += 1) {
            const start = this.starts[run];
            while (next < spans.length && spans[next].end <= start) next += 1;
            if (next === spans.length || start < spans[next].start) {
                kept.add(start, this.endOf(run));
            }
        }
        return kept;
    }
}
