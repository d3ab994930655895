import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
    addDays,
    cardExpiryNotice,
    compareDeadlines,
    deadlineFor,
    deadlineState,
    isReminderDay,
    reminderDates,
    toMinutes,
} from '../index.js';
import { MONDAY } from './helpers.js';

const TODAY = '2026-11-02';

test("a card is due 28 days after the date in the company's zone", () => {
    const dueIn = (zone) =>
        deadlineFor(
            'card_download',
            toMinutes('2026-10-31T23:30Z'),
            MONDAY,
            zone,
        ).dueAt;
    assert.deepEqual(
        [dueIn('UTC'), dueIn('Europe/Madrid')],
        ['2026-11-28', '2026-11-29'],
    );
});

test('months end on their last day, and day 90 is named when it comes first', () => {
    const vehicle = (date) => {
        const { dueAt, day90 } = deadlineFor(
            'vu_download',
            toMinutes(date),
            MONDAY,
        );
        return [dueAt, day90];
    };
    assert.deepEqual(vehicle('2026-11-30'), ['2027-02-28', null]);
    assert.deepEqual(vehicle('2026-07-01'), ['2026-10-01', '2026-09-29']);
    assert.equal(
        deadlineFor('calibration', '2024-02-29', MONDAY).dueAt,
        '2026-02-28',
    );
});

test('due soon is 0 to 7 days, and a missing date is overdue', () => {
    assert.deepEqual(
        [8, 7, 0, -1].map(
            (days) => deadlineState(addDays(TODAY, days), TODAY).state,
        ),
        ['ok', 'due_soon', 'due_soon', 'overdue'],
    );
    assert.equal(deadlineFor('calibration', null, MONDAY).state, 'overdue');
});

test('the most urgent deadline sorts first', () => {
    const sorted = ['2026-12-01', null, '2026-01-01']
        .map((dueAt) => ({ dueAt }))
        .sort(compareDeadlines);
    assert.deepEqual(
        sorted.map(({ dueAt }) => dueAt),
        [null, '2026-01-01', '2026-12-01'],
    );
});

test("a card's expiry shows from 60 days before", () => {
    assert.equal(cardExpiryNotice(addDays(TODAY, 61), TODAY), null);
    assert.equal(cardExpiryNotice(addDays(TODAY, 60), TODAY).daysLeft, 60);
});

test('reminders come 7 days and 1 day before, on the day, then on Mondays', () => {
    const dueAt = '2026-11-12';
    const days = Array.from({ length: 24 }, (_, index) =>
        addDays(TODAY, index),
    );
    assert.deepEqual(reminderDates(dueAt), ['2026-11-05', '2026-11-11', dueAt]);
    assert.deepEqual(
        days.filter((date) => isReminderDay(dueAt, date)),
        [...reminderDates(dueAt), '2026-11-16', '2026-11-23'],
    );
});
