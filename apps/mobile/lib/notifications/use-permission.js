import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useCallback } from 'react';
import { askNotificationPermission, getNotificationPermission } from '.';

const queryKey = ['notification-permission'];

/** Read again whenever the app comes back, since it can be changed in the system's settings. */
export function useNotificationPermission() {
    const client = useQueryClient();
    const { data } = useQuery({
        queryKey,
        queryFn: getNotificationPermission,
        staleTime: 0,
    });
    const ask = useCallback(
        async () =>
            client.setQueryData(queryKey, await askNotificationPermission()),
        [client],
    );
    return { permission: data, ask };
}
