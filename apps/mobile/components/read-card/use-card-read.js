import { READER_ERRORS } from '@tachomira/card-reader';
import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useRef, useState } from 'react';
import { useCardReader } from '../../lib/card-reader/context';
import { storeRead } from '../../lib/card-reader/store-read';
import { reportError } from '../../lib/crash-reports';
import { savedDrivers, useOwnTimeline } from '../../lib/own-timeline';
import { useMembership } from '../../lib/session';

/** On a weak signal, the phone's own analysis does not wait for the upload. */
const UPLOAD_PATIENCE_MS = 3000;

const IDLE = { phase: 'idle' };

const outcomeSoFar = (outcome) =>
    Promise.race([
        outcome,
        new Promise((resolve) =>
            setTimeout(resolve, UPLOAD_PATIENCE_MS, { result: 'waiting' }),
        ),
    ]);

/**
 * One read, from Start to the upload queue. `state.phase` is `idle`, `reading`
 * (with `block`), `saving`, `done` (with `upload`, `outcome` and `warnings`)
 * or `failed` (with `error`).
 */
export function useCardRead() {
    const cardReader = useCardReader();
    const queryClient = useQueryClient();
    const { membership, memberships } = useMembership();
    const timeline = useOwnTimeline().data;
    const [state, setState] = useState(IDLE);
    const running = useRef(null);
    const latestTimeline = useRef(timeline);

    useEffect(() => {
        latestTimeline.current = timeline;
    }, [timeline]);
    useEffect(() => () => running.current?.abort(), []);

    async function read(signal) {
        let queued;

        async function store(fresh) {
            setState((reading) => ({ ...reading, phase: 'saving' }));
            queued = await storeRead(fresh, {
                membership,
                memberships,
                timeline: latestTimeline.current,
                ownDrivers: savedDrivers(queryClient, memberships),
            });
        }

        if ((await cardReader.detect())?.hasPermission === false) {
            await cardReader.requestPermission();
        }

        const { warnings } = await cardReader.readCard(
            (block) => signal.aborted || setState({ phase: 'reading', block }),
            { store, signal },
        );
        const outcome = await outcomeSoFar(queued.outcome);

        return outcome.result === 'refused'
            ? { phase: 'failed', error: outcome }
            : { phase: 'done', upload: queued.upload, outcome, warnings };
    }

    /** Resolves to the state that the read ended in. */
    async function start() {
        running.current = new AbortController();
        const { signal } = running.current;

        setState({ phase: 'reading' });

        const end = await read(signal).catch((error) => {
            // Unreadable cards are how we learn of cards and readers that differ.
            if (
                !error.code ||
                (error.code === READER_ERRORS.unreadable && !error.reason)
            ) {
                reportError(error);
            }

            return { phase: 'failed', error };
        });

        if (signal.aborted) {
            return IDLE;
        }
        setState(({ block }) => ({ block, ...end }));

        return end;
    }

    /** Also cancels a read that is under way. */
    function reset() {
        running.current.abort();
        setState(IDLE);
    }

    return { state, start, reset };
}
