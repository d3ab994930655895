import AsyncStorage from '@react-native-async-storage/async-storage';
import { waitFor } from '@testing-library/react-native';
import { restoreSession, signOut, useSession } from '..';
import { queryClient } from '../../api/query-client';
import { clearNotifications } from '../../notifications';
import { writeJson } from '../../storage';

const mockKeychain = new Map();

jest.mock('expo-secure-store', () => ({
    getItemAsync: async (key) => mockKeychain.get(key) ?? null,
    setItemAsync: async (key, value) => mockKeychain.set(key, value),
    deleteItemAsync: async (key) => mockKeychain.delete(key),
}));
jest.mock('../../notifications', () => ({ clearNotifications: jest.fn() }));
jest.mock('../../api/client', () => ({
    callApi: () => Promise.reject(new Error('offline')),
}));

const profile = {
    user: { id: '1' },
    memberships: [{ companyId: '7' }],
    companyId: '7',
};

beforeAll(async () => {
    mockKeychain.set('session-token', 'secret');
    await writeJson('session', profile);
    await restoreSession();
});

test('the app starts signed in with no connection', () => {
    expect(useSession.getState()).toMatchObject({
        isRestored: true,
        token: 'secret',
        ...profile,
    });
});

test('a token goes to the keychain and nowhere else', async () => {
    useSession.setState({ token: 'newer secret' });

    expect([...mockKeychain.values()]).toEqual(['newer secret']);
    expect(JSON.parse(await AsyncStorage.getItem('session'))).toEqual(profile);
});

test('signing out works offline, and leaves only the files that wait', async () => {
    await writeJson('cache/drivers', {});
    await writeJson('upload-queue/1', {});
    queryClient.setQueryData(['/drivers'], {});

    signOut();

    await waitFor(async () =>
        expect(await AsyncStorage.getAllKeys()).toEqual(['upload-queue/1']),
    );
    expect(mockKeychain.size).toBe(0);
    expect(queryClient.getQueryData(['/drivers'])).toBeUndefined();
    expect(clearNotifications).toHaveBeenCalled();
});
