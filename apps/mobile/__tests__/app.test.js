import { toIso, toMinutes } from '@tachomira/hours';
import {
    act,
    fireEvent,
    render,
    screen,
    waitFor,
} from '@testing-library/react-native';
import * as Notifications from 'expo-notifications';
import { timelineEndingAt } from '../../../dev/timelines';
import { App } from '../app/app';
import { http } from '../lib/api/client';
import { queryClient } from '../lib/api/query-client';
import { createCardReader } from '../lib/card-reader/create-card-reader';
import { timelineToApi } from '../lib/own-timeline/overlay';
import { signOut } from '../lib/session';
import { fleetReplies } from './fleet-replies';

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
    dismissAllNotificationsAsync: jest.fn(),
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

async function press(role, name) {
    const found = await screen.findAllByRole(role, { name }, PATIENCE);
    await act(async () => fireEvent.press(found.at(-1)));
}

/** Strings outside a Text, which a browser draws and a phone refuses. */
function looseStrings(node) {
    if (typeof node === 'string') return [node];
    return node.type === 'Text'
        ? []
        : (node.children ?? []).flatMap(looseStrings);
}

async function see(text) {
    await screen.findAllByText(text, {}, PATIENCE);
    expect([screen.toJSON()].flat().flatMap(looseStrings)).toEqual([]);
}

async function signIn() {
    const unplugged = createCardReader({ findReader: async () => null });
    render(<App cardReader={unplugged} />);
    fireEvent.changeText(
        await screen.findByLabelText('E-mail', {}, PATIENCE),
        user.email,
    );
    fireEvent.changeText(screen.getByLabelText('Password'), 'long enough');
    await press('button', 'Sign in');
}

afterAll(() => queryClient.clear());

test('on a phone, signing in opens the tabs and schedules reminders, and signing out ends both', async () => {
    await signIn();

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

test('on a phone, a driver goes through Home, the roadside check, a lesson, Analysis and Read card', async () => {
    const now = toMinutes(new Date());
    REPLIES['/me'] = {
        user,
        memberships: [{ ...membership, role: 'driver', driverId: '5' }],
    };
    REPLIES['/drivers/5/timeline'] = timelineToApi({
        driver: {
            id: '5',
            fullName: 'A',
            cardNumber: null,
            issuingState: null,
            cardExpiry: null,
        },
        isOnlyDriver: false,
        lastCardDownload: toIso(now),
        recordedUntil: now,
        options: { timeZone: 'UTC', internationalGoods: false },
        activities: timelineEndingAt(
            'R45:00 D2:00 A1:00 D2:45 R0:45 D3:10',
            now,
        ),
    });
    await signIn();
    await see('1 h 20 min');
    await press('radio', 'Rest');
    await see('Own log, not tachograph');

    await press('button', 'Roadside check');
    await press('button', /Break taken too late/);
    await see('Availability is not counted as a break');
    await press('button', 'About breaks');
    await see('Next lesson');
    await press('button', 'Back');
    await press('button', 'Close');
    await press('button', 'Back');

    await press('button', /My days and infractions/);
    await press('tab', 'Infractions 1');
    await see(/4:45 of 4:30/);
    await press('button', 'Back');

    await press('button', 'Read card');
    await press('button', 'Start');
    await see('No reader detected');
}, 120_000);

test('on a phone, a manager goes from Home to a driver, a vehicle and an inspection', async () => {
    await signOut();
    Object.assign(REPLIES, fleetReplies(deadline), {
        '/me': { user, memberships: [membership] },
    });
    await signIn();
    await press('button', /1 open infraction/);
    await see(/4:45 of 4:30/);
    await press('button', 'Actions: B');
    await press('button', 'Edit driver');
    await see('International goods transport');
    await press('button', 'Close');
    await press('button', 'Back');

    await press('tab', 'Vehicles');
    await press('button', /1234 ABC/);
    await press('tab', 'Drivers');
    await see('No card was inserted on these days');
    await press('button', /^Calibration due/);
    await see('Record a calibration');
    await press('button', 'Close');
    await press('button', 'Back');

    await press('tab', 'Fleet');
    await see(/Card never downloaded/);
    await press('button', 'Prepare for an inspection');
    await see('Card files');
}, 120_000);
