// The worked cases are model-labelled. Each names the article that it rests on.
import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { test } from 'node:test';
import { parseTimeline } from '../../../dev/timelines/index.js';
import { findInfractions } from '../index.js';

const cases = JSON.parse(
    readFileSync(new URL('rule-cases.json', import.meta.url)),
);

const describe = (finding) =>
    [
        finding.ruleCode,
        `${finding.measuredMinutes} of ${finding.limitMinutes}`,
        finding.severity,
        finding.euCategory,
        finding.confirmed ? 'confirmed' : 'unconfirmed',
    ].join(', ');

for (const { id, title, start, timeline, rules, expect } of cases) {
    test(`${id}: ${title}`, () => {
        const found = findInfractions(parseTimeline(timeline, start), {
            workingTime: true,
        }).filter(({ ruleCode }) => rules.includes(ruleCode));
        assert.deepEqual(
            found.map(describe).sort(),
            expect.map(describe).sort(),
        );
    });
}
