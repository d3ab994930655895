import assert from 'node:assert/strict';
import { test } from 'node:test';
import { LANGUAGES, createFormat, createI18n } from '../index.js';

const formatIn = (timeZone, language = 'en') =>
    createFormat({
        language,
        timeZone,
        t: createI18n(language).t,
        now: '2026-04-10T12:00:00Z',
    });

const madrid = formatIn('Europe/Madrid');

test('a moment reads the same as minutes, an instant or a Date', () => {
    const instant = new Date('2026-04-09T22:05:00Z');
    for (const value of [instant, instant.toISOString(), instant / 60_000]) {
        assert.equal(madrid.dateTime(value), '10 Apr, 00:05');
        assert.equal(madrid.isoDate(value), '2026-04-10');
    }
});

test('a calendar date is the same day in every zone', () => {
    for (const zone of ['Pacific/Honolulu', 'Pacific/Kiritimati']) {
        assert.equal(formatIn(zone).date('2026-04-10'), '10 Apr');
    }
});

test('every language puts the day first and counts 24 hours', () => {
    for (const language of LANGUAGES) {
        const format = formatIn('UTC', language);
        assert.match(format.date('2026-04-10'), /^10/);
        assert.equal(format.time('2026-04-10T17:05:00Z'), '17:05');
    }
});

test('French says "1er" and elides, and Polish declines the month', () => {
    const french = formatIn('Europe/Athens', 'fr');
    assert.equal(french.longDay('2026-05-01'), 'vendredi 1er mai');
    assert.equal(
        french.dateTime('2021-05-01T08:01:00Z'),
        '1er mai 2021, 11:01',
    );
    assert.equal(french.range('2026-05-01', '2026-05-21'), '1er mai – 21 mai');
    assert.equal(french.isoDate('2026-01-01'), '2026-01-01');
    assert.equal(french.zoneName(), 'Heure d’Athènes');
    assert.equal(french.zoneName('Europe/Paris'), 'Heure de Paris');

    const polish = formatIn('UTC', 'pl');
    assert.equal(polish.longDay('2026-05-01'), 'piątek, 1 maja');
    assert.equal(polish.fullDate('2026-05-03'), '3 maja 2026');
});

test('the year shows only when it is not this one', () => {
    assert.equal(madrid.range('2026-03-14', '2026-04-10'), '14 Mar – 10 Apr');
    assert.equal(
        madrid.range('2025-03-01', '2025-03-09'),
        '1 Mar – 9 Mar 2025',
    );
    assert.equal(madrid.range('2025-12-20', '2026-01-07'), '20 Dec – 7 Jan');
    assert.equal(
        madrid.range('2024-12-20', '2025-01-07'),
        '20 Dec 2024 – 7 Jan 2025',
    );
    assert.equal(
        madrid.range('2025-01-02', '2026-01-07'),
        '2 Jan 2025 – 7 Jan',
    );
});

test('a time that runs to the end of its day ends at 24:00', () => {
    const midnight = new Date('2026-04-09T22:00:00Z') / 60_000;
    assert.equal(madrid.timeRange(midnight, midnight + 1440), '00:00–24:00');
    assert.equal(madrid.timeRange(midnight - 60, midnight + 60), '23:00–01:00');
    assert.equal(madrid.timeRange(midnight, midnight), '00:00–00:00');
});

test('durations drop an empty part, and hours run past a day', () => {
    assert.deepEqual([0, 45, 80, 540].map(madrid.duration), [
        '0 min',
        '45 min',
        '1 h 20 min',
        '9 h',
    ]);
    assert.equal(madrid.hours(9130), '152:10');
});

test('zones and countries have plain names', () => {
    assert.equal(madrid.zoneName(), 'Madrid time');
    assert.equal(madrid.zoneName('America/New_York'), 'New York time');
    assert.equal(madrid.zoneName('Etc/UTC'), 'UTC');
    assert.equal(madrid.country('PL'), 'Poland');
});
