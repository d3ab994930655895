import { HOUR, toDate } from '@tachomira/hours';
import { createFormat, createI18n } from '@tachomira/locales';
import { READ, recordOf } from '../../../lib/own-log/__tests__/shift';
import { buildOutlook } from '../../../lib/own-log/outlook';
import { describeHeadline } from '../describe-headline';

const DAY_USED_UP = recordOf('R45:00 D4:30 R0:45 D4:30 R0:45 D1:00 R0:20');

const { t } = createI18n('en');
const format = createFormat({ language: 'en', t, now: toDate(READ) });
const headlineAt = (now) =>
    describeHeadline(buildOutlook(DAY_USED_UP, [], now), {
        t,
        format,
        moment: format.time,
    });

test('while a rest is needed, the headline counts it down', () => {
    expect(headlineAt(READ)).toMatchObject({
        label: 'Daily rest still needed',
        minutes: 8 * HOUR + 40,
    });
});

test('an older headline never shows the rest still needed as time that the driver had', () => {
    expect(headlineAt(READ + 3 * HOUR)).toMatchObject({
        label: 'At 12:00 you had',
        minutes: 0,
        note: 'Driving left that day',
    });
});
