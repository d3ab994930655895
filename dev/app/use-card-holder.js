import { useOwnTimeline } from '@tachomira/mobile/lib/own-timeline/index.js';
import { useMembership } from '@tachomira/mobile/lib/session/index.js';
import { useEffect } from 'react';
import { loadCard } from './scripted-reader.js';
import { useDevSettings } from './settings.js';

/** Puts the signed-in user's name and card number on the simulated card. */
export function useCardHolder({ isReaderOpen }) {
    const { user, driverId } = useMembership();
    const driver = useOwnTimeline().data?.driver;
    const cardNumber = driver?.cardNumber ?? `S${user.id.padStart(13, '0')}00`;
    const issuingState = driver?.issuingState ?? 'ES';
    const name = user.displayName;
    const { scenario, generation } = useDevSettings();
    const isNeeded = Boolean(driverId ? driver : isReaderOpen);

    useEffect(() => {
        useDevSettings.setState({ holder: { cardNumber, issuingState, name } });

        // Fetched ahead, so that the card can also be read with no connection.
        if (isNeeded) {
            loadCard();
        }
    }, [cardNumber, issuingState, name, isNeeded, scenario, generation]);
}
