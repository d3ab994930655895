import { toDate } from '@tachomira/hours';
import { act, renderHook } from '@testing-library/react-native';
import { I18nextProvider } from 'react-i18next';
import { i18n } from '../../i18n';
import { replaceNotifications } from '../../notifications';
import { useOwnTimeline } from '../../own-timeline';
import { endSession, useSession } from '../../session';
import { readJson, writeJson } from '../../storage';
import { planAlerts } from '../alerts';
import { buildOutlook } from '../outlook';
import { useOwnLogAlerts } from '../use-alerts';
import { entry, MID_SHIFT, READ, recordOf } from './shift';

jest.mock('../../notifications', () => ({
    replaceNotifications: jest.fn(async () => {}),
}));
jest.mock('../../notifications/use-permission', () => ({
    useNotificationPermission: () => ({ permission: 'granted' }),
}));
jest.mock('../../own-timeline', () => ({ useOwnTimeline: jest.fn() }));

const planAfter = (minutes, log, record = MID_SHIFT) =>
    planAlerts(buildOutlook(recordOf(record), log, READ + minutes)).map(
        ({ limit, at }) => `${toDate(at).toISOString().slice(8, 16)} ${limit}`,
    );

const RESTS = [
    '10T18:45 daily_rest',
    '10T19:10 daily_rest',
    '16T03:45 weekly_rest',
    '16T04:10 weekly_rest',
];

describe('the plan', () => {
    test('warns a driver 30 and 5 minutes before the break and each rest, whenever it is made', () => {
        for (const minutes of [0, 1, 50, 79]) {
            expect(planAfter(minutes, [entry('driving', 0)])).toEqual([
                '10T12:50 break',
                '10T13:15 break',
                ...RESTS,
            ]);
        }
    });

    test('names the daily limit when that comes before a break', () => {
        const log = [entry('rest', 0, 45), entry('driving', 45)];

        expect(planAfter(60, log)).toEqual([
            '10T15:15 day',
            '10T15:40 day',
            ...RESTS,
        ]);
    });

    test('has no break in it during other work, or once the break is overdue', () => {
        expect(planAfter(10, [entry('work', 0)])).toEqual(RESTS);
        expect(planAfter(90, [entry('driving', 0)])).toEqual(RESTS);
    });

    test('warns once when a rest ends the driving', () => {
        expect(
            planAfter(0, [entry('driving', 0)], 'R45:00 D2:00 A12:00'),
        ).toEqual([
            '10T12:30 daily_rest',
            '10T12:55 daily_rest',
            '15T21:30 weekly_rest',
            '15T21:55 weekly_rest',
        ]);
    });

    test('is empty with no log, and during a rest', () => {
        expect(planAfter(0, [])).toEqual([]);
        expect(planAfter(10, [entry('rest', 0)])).toEqual([]);
    });
});

describe('the phone', () => {
    const signIn = (id, breaks = true) =>
        useSession.setState({ user: { id, notifications: { breaks } } });
    const scheduled = () => replaceNotifications.mock.lastCall[1];

    async function startDriving(userId) {
        jest.useFakeTimers({ now: toDate(READ) });
        replaceNotifications.mockClear();
        useOwnTimeline.mockReturnValue({ data: recordOf(MID_SHIFT) });
        await writeJson(`own-log/${userId}`, [entry('driving', 0)]);
        signIn(userId);
        renderHook(useOwnLogAlerts, {
            wrapper: ({ children }) => (
                <I18nextProvider i18n={i18n}>{children}</I18nextProvider>
            ),
        });
        await act(async () => {});
    }

    afterEach(() => jest.useRealTimers());

    test('schedules the saved log’s alerts once, and drops them when they are turned off', async () => {
        await startDriving('1');
        act(() => jest.advanceTimersByTime(3 * 60_000));

        expect(replaceNotifications).toHaveBeenCalledTimes(1);
        expect(scheduled()[0]).toEqual({
            at: new Date('2026-04-10T12:50:00Z'),
            title: 'Break due in 30 min',
            body: 'Stop by 13:20. This is from your own log, not the tachograph.',
        });

        act(() => signIn('1', false));
        expect(scheduled()).toEqual([]);
    });

    test('keeps each user’s log apart, and forgets it when they sign out', async () => {
        await startDriving('2');
        await act(async () => signIn('3'));
        expect(scheduled()).toEqual([]);

        await act(async () => signIn('2'));
        expect(scheduled()).toHaveLength(6);

        await act(async () => endSession());
        expect(await readJson('own-log/2')).toBeNull();
    });
});
