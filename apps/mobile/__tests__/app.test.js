import {
    fireEvent,
    render,
    screen,
    waitFor,
} from '@testing-library/react-native';
import * as Notifications from 'expo-notifications';
import { App } from '../app/app';
import { http } from '../lib/api/client';
import { queryClient } from '../lib/api/query-client';

jest.mock('../lib/config', () => ({
    SERVER_URL: 'https://tachomira.test',
    APP_VERSION: '1.0.0',
}));
jest.mock(
    'react-native-safe-area-context',
    () =>
        jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
jest.mock('expo-notifications', () => ({
    SchedulableTriggerInputTypes: { DATE: 'date' },
    setNotificationHandler() {},
    getPermissionsAsync: jest.fn(async () => ({
        granted: false,
        canAskAgain: true,
    })),
    requestPermissionsAsync: jest.fn(async () => ({ granted: true })),
    getAllScheduledNotificationsAsync: async () => [],
    scheduleNotificationAsync: jest.fn(),
    cancelAllScheduledNotificationsAsync: jest.fn(),
}));

const createdAt = '2027-01-01T00:00:00Z';
const notifications = {
    email: true,
    device: true,
    breaks: true,
    card_download: true,
    vu_download: true,
    calibration: true,
};
const user = {
    id: '1',
    email: 'a@example.test',
    displayName: 'A',
    locale: 'en',
    notifications,
    createdAt,
};
const company = {
    id: '2',
    name: 'Test Haulage',
    country: 'ES',
    timeZone: 'UTC',
    ownerId: '1',
    ruleSettings: {},
    createdAt,
};
const membership = {
    id: '3',
    userId: '1',
    companyId: '2',
    role: 'manager',
    driverId: null,
    soleManager: true,
    company,
};
const deadline = {
    subjectType: 'vehicle',
    subjectId: '4',
    subjectName: '1234 ABC',
    kind: 'calibration',
    dueAt: '2099-04-17',
    daysLeft: 7,
    state: 'due_soon',
    day90: null,
};

/** Every other route never answers. */
const REPLIES = {
    '/auth/login': { token: 'secret', user },
    '/me': { user, memberships: [membership] },
    '/me/reminders': {
        days: [{ date: '2099-04-10', count: 3, first: deadline }],
    },
};

http.defaults.adapter = (config) =>
    new Promise((resolve) => {
        const data = REPLIES[config.url];
        if (data) resolve({ status: 200, data, config });
    });

const PATIENCE = { timeout: 20_000 };

const press = async (role, name) =>
    fireEvent.press(
        (await screen.findAllByRole(role, { name }, PATIENCE)).at(-1),
    );

afterAll(() => queryClient.clear());

test('on a phone, signing in opens the tabs and schedules reminders, and signing out ends both', async () => {
    render(<App />);
    fireEvent.changeText(
        await screen.findByLabelText('E-mail', {}, PATIENCE),
        user.email,
    );
    fireEvent.changeText(screen.getByLabelText('Password'), 'long enough');
    await press('button', 'Sign in');

    await waitFor(
        () =>
            expect(Notifications.requestPermissionsAsync).toHaveBeenCalledTimes(
                1,
            ),
        PATIENCE,
    );
    await press('tab', 'Settings');
    expect(
        Notifications.scheduleNotificationAsync.mock.lastCall[0],
    ).toMatchObject({
        content: {
            title: '1234 ABC',
            body: 'Calibration due in 7 days, on 17 Apr 2099.\n2 more deadlines need attention.',
        },
        trigger: { date: new Date(2099, 3, 10, 8) },
    });

    await press('button', 'Sign out');
    await press('button', 'Sign out');
    await screen.findByLabelText('Password', {}, PATIENCE);
    expect(
        Notifications.cancelAllScheduledNotificationsAsync,
    ).toHaveBeenCalled();
}, 120_000);
