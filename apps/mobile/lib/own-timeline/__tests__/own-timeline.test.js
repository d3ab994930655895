import { packActivities } from '@tachomira/contract';
import { timelineEndingAt } from '@tachomira/dev/timelines/index.js';
import { writeCardFile } from '@tachomira/dev/writer/index.js';
import { timeLeft, toDate, toMinutes } from '@tachomira/hours';
import {
    onlineManager,
    QueryClient,
    QueryClientProvider,
} from '@tanstack/react-query';
import { act, renderHook, waitFor } from '@testing-library/react-native';
import { ApiError, callApi, uploadFile } from '../../api';
import { storeRead } from '../../card-reader/store-read';
import { useSession } from '../../session';
import { useUploadQueue } from '../../upload-queue';
import { useKeepDeliveredReads, useOwnTimeline } from '../index';

jest.mock('../../api/client', () => ({ callApi: jest.fn() }));
jest.mock('../../api/transfer', () => ({ uploadFile: jest.fn() }));
jest.mock('../../notifications', () => ({}));
jest.mock('expo-crypto', () => ({
    getRandomBytes: jest.requireActual('node:crypto').randomBytes,
}));
jest.useFakeTimers();

const NOW = toMinutes('2026-04-10T14:05Z');
const OWN_CARD = 'TEST000000000100';
const membership = {
    userId: '1',
    companyId: '10',
    role: 'manager',
    driverId: '3',
    company: { id: '10' },
};

test('only the user’s own read shows, at once, and stays when the signal goes right after its upload', async () => {
    const client = new QueryClient({
        defaultOptions: { queries: { networkMode: 'always', retry: false } },
    });

    useSession.setState({
        token: 'token',
        user: { id: '1' },
        companyId: '10',
        memberships: [membership],
    });
    callApi.mockRejectedValue(new ApiError('offline')).mockResolvedValueOnce({
        driver: { id: '3', cardNumber: OWN_CARD },
        lastCardDownload: null,
        activities: packActivities(timelineEndingAt('R45:00 D1:00', NOW - 130)),
    });

    const { result } = renderHook(
        () => {
            useUploadQueue();
            useKeepDeliveredReads();

            return useOwnTimeline().data;
        },
        {
            wrapper: (props) => (
                <QueryClientProvider client={client} {...props} />
            ),
        },
    );
    const drivingLeft = () => timeLeft(result.current.activities, NOW).driving;
    const read = (cardNumber, work) =>
        act(() =>
            storeRead(
                {
                    bytes: writeCardFile({
                        cardNumber,
                        activities: timelineEndingAt(work, NOW),
                    }),
                    readAt: toDate(NOW),
                },
                {
                    membership,
                    memberships: [membership],
                    timeline: result.current,
                    ownDrivers: [],
                },
            ),
        );

    await waitFor(() => expect(drivingLeft()).toBe(210));

    act(() => onlineManager.setOnline(false));
    await read(OWN_CARD, 'D2:10');
    await read('TEST000000000200', 'D4:00');
    await waitFor(() => expect(drivingLeft()).toBe(80));
    expect(result.current).toMatchObject({
        hasQueuedRead: true,
        recordedUntil: NOW,
    });

    uploadFile.mockResolvedValue({ id: '5', driverId: '3' });
    act(() => onlineManager.setOnline(true));
    await waitFor(() => expect(result.current.hasQueuedRead).toBe(false));

    expect(drivingLeft()).toBe(80);
    expect(result.current.lastCardDownload).toBe('2026-04-10T14:05:00.000Z');
});
