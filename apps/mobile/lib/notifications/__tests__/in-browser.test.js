import { clearNotifications, replaceNotifications } from '../index.web';

const stored = new Map();
const at = (time) => new Date(`2026-04-10T${time}:00Z`);
const shown = () => globalThis.Notification.mock.calls.map(([title]) => title);
const REMINDER = { at: at('08:00'), until: at('23:59'), title: 'Card due' };
const ALERTS = [
    { at: at('12:50'), title: 'Break in 30 min' },
    { at: at('13:15'), title: 'Break in 5 min' },
];

/** Jumps ahead as a sleeping computer does, and lets one check run. */
function wakeAt(time) {
    jest.setSystemTime(at(time));
    jest.advanceTimersToNextTimer();
}

jest.useFakeTimers();
globalThis.localStorage = {
    getItem: (key) => stored.get(key) ?? null,
    setItem: (key, value) => stored.set(key, value),
    removeItem: (key) => stored.delete(key),
};

beforeEach(async () => {
    globalThis.Notification = Object.assign(jest.fn(), {
        permission: 'granted',
    });
    jest.setSystemTime(at('09:30'));
    await clearNotifications();
});

test('the day’s reminder shows once, also when the app is opened after its time', async () => {
    await replaceNotifications('deadlines', [REMINDER]);
    wakeAt('09:31');
    await replaceNotifications('deadlines', [REMINDER]);
    wakeAt('09:32');

    expect(shown()).toEqual(['Card due']);
});

test('an alert shows on time or not at all', async () => {
    await replaceNotifications('own-log', ALERTS);
    wakeAt('12:49');
    expect(shown()).toEqual([]);

    wakeAt('12:51');
    wakeAt('15:00');
    expect(shown()).toEqual(['Break in 30 min']);
});
