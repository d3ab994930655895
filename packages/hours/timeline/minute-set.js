/** How many of the sorted numbers are at most `value`. */
function countUpTo(numbers, value) {
    let low = 0;
    let high = numbers.length;
    while (low < high) {
        const middle = (low + high) >>> 1;
        if (numbers[middle] > value) high = middle;
        else low = middle + 1;
    }
    return low;
}

/**
 * The minutes of one kind, such as all driving. It keeps running totals, so a
 * rule can ask about any span without walking the activities again.
 */
export class MinuteSet {
    starts = [];
    ends = [];
    /** `sums[n]` is the length of the first n runs. */
    sums = [0];

    /** Runs are added in time order. */
    add(start, end) {
        const count = this.ends.length;
        if (count > 0 && this.ends[count - 1] === start) {
            this.ends[count - 1] = end;
            this.sums[count] += end - start;
        } else {
            this.starts.push(start);
            this.ends.push(end);
            this.sums.push(this.sums[count] + end - start);
        }
    }

    get isEmpty() {
        return this.ends.length === 0;
    }

    countBefore(minute) {
        const run = countUpTo(this.ends, minute);
        const started = run < this.starts.length ? this.starts[run] : minute;
        return this.sums[run] + Math.max(0, minute - started);
    }

    countIn({ start, end }) {
        return this.countBefore(end) - this.countBefore(start);
    }

    anyIn(span) {
        return this.countIn(span) > 0;
    }

    /** The minute that has `rank` others before it, or Infinity. */
    minuteAt(rank) {
        const run = countUpTo(this.sums, rank) - 1;
        if (run === this.starts.length) return Infinity;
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

    /** Without the runs that start inside any of the sorted spans. */
    outside(spans) {
        if (spans.length === 0) return this;
        const kept = new MinuteSet();
        let next = 0;
        this.starts.forEach((start, run) => {
            while (next < spans.length && spans[next].end <= start) next += 1;
            if (next === spans.length || start < spans[next].start) {
                kept.add(start, this.ends[run]);
            }
        });
        return kept;
    }
}
