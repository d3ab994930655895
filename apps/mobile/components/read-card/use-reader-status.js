import { useIsFocused } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { useCardReader } from '../../lib/card-reader/context';

const POLL_MS = 1000;

/** Follows the reader and its card while nothing else is talking to them. */
export function useReaderStatus({ isBusy }) {
    const cardReader = useCardReader();
    const isFocused = useIsFocused();

    return useQuery({
        queryKey: ['card-reader'],
        queryFn: () => cardReader.detect(),
        enabled: isFocused && !isBusy,
        refetchInterval: POLL_MS,
        staleTime: 0,
        gcTime: 0,
    }).data;
}
