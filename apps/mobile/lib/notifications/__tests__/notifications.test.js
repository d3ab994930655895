import { clearNotifications, replaceNotifications } from '..';

const mockScheduled = new Map();

jest.mock('expo-notifications', () => ({
    SchedulableTriggerInputTypes: { DATE: 'date' },
    setNotificationHandler() {},
    getAllScheduledNotificationsAsync: async () => [...mockScheduled.values()],
    scheduleNotificationAsync: async (request) =>
        mockScheduled.set(request.identifier, request),
    cancelScheduledNotificationAsync: async (identifier) =>
        mockScheduled.delete(identifier),
    dismissAllNotificationsAsync: jest.fn(),
    cancelAllScheduledNotificationsAsync: async () => mockScheduled.clear(),
}));

const inHours = (hours, title) => ({
    at: new Date(Date.now() + hours * 3_600_000),
    title,
});
const titles = () =>
    [...mockScheduled.values()].map(({ content }) => content.title).sort();

beforeEach(clearNotifications);

test('replacing a group spares the others, and drops what is past', async () => {
    await replaceNotifications('breaks', [inHours(1, 'break')]);
    await replaceNotifications('deadlines', [
        inHours(1, 'old'),
        inHours(2, 'old'),
    ]);
    await replaceNotifications('deadlines', [
        inHours(-1, 'past'),
        inHours(3, 'new'),
    ]);

    expect(titles()).toEqual(['break', 'new']);
});

test('of two replacements at once, the later one stands', async () => {
    await Promise.all([
        replaceNotifications('deadlines', [
            inHours(1, 'first'),
            inHours(2, 'first'),
        ]),
        replaceNotifications('deadlines', [inHours(1, 'second')]),
    ]);

    expect(titles()).toEqual(['second']);
});
