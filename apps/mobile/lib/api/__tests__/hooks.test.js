import { routes } from '@tachomira/contract';
import { QueryClientProvider } from '@tanstack/react-query';
import { act, renderHook, waitFor } from '@testing-library/react-native';
import { callApi } from '../client';
import { ApiError } from '../errors';
import { useApiQuery } from '../hooks';
import { queryClient } from '../query-client';

jest.mock('../client', () => ({ callApi: jest.fn() }));
jest.useFakeTimers();

const wrapper = (props) => (
    <QueryClientProvider client={queryClient} {...props} />
);

test('a failure stays on screen while it is tried again, until data comes', async () => {
    let answer;
    callApi
        .mockRejectedValueOnce(new ApiError('timeout'))
        .mockReturnValue(new Promise((resolve) => (answer = resolve)));
    const { result } = renderHook(() => useApiQuery(routes.listFiles), {
        wrapper,
    });
    const see = (state) =>
        waitFor(() => expect(result.current).toMatchObject(state));

    await see({ error: { code: 'timeout' }, isFetching: false });
    act(() => void result.current.refetch());
    await see({ error: { code: 'timeout' }, isFetching: true });

    answer({ items: [] });
    await see({ error: null, data: { items: [] } });
});
