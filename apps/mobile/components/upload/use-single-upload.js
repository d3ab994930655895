import { useNavigation } from '@react-navigation/native';
import { useCallback, useEffect, useState } from 'react';
import { useOpenScreen } from '../../lib/navigation';
import { onDelivery, sendFile } from '../../lib/upload-queue';
import { loadFile } from './load-file';

/**
 * The upload of one file, which ends in its Analysis if all goes well. Until then `file` has its
 * `name` and one of `needsKind`, `isSending` and `outcome`.
 */
export function useSingleUpload() {
    const navigation = useNavigation();
    const open = useOpenScreen();
    const [file, setFile] = useState(null);

    const settle = useCallback(
        (name, outcome) => {
            if (outcome.result !== 'added') {
                setFile({ name, outcome });
            } else if (navigation.isFocused()) {
                open(
                    'Analysis',
                    { fileId: outcome.file.id },
                    { replace: true },
                );
            } else {
                setFile(null);
            }
        },
        [navigation, open],
    );
    const refuse = (code, name) => settle(name, { result: 'refused', code });

    // A file that had to wait in the queue may go out while the screen is still open.
    const waitingName = file?.outcome?.result === 'waiting' && file.name;
    useEffect(
        () =>
            onDelivery(({ name }, outcome) => {
                if (name === waitingName) settle(name, outcome);
            }),
        [waitingName, settle],
    );

    async function send({ name, bytes, kind }) {
        setFile({ name, isSending: true });
        settle(name, await sendFile({ name, bytes, kind }));
    }

    async function start(chosen) {
        const loaded = await loadFile(chosen);

        if (loaded.problem) refuse(loaded.problem, loaded.name);
        else if (loaded.kind) await send(loaded);
        else setFile({ ...loaded, needsKind: true });
    }

    return {
        file,
        start,
        refuse,
        reset: () => setFile(null),
        chooseKind: (kind) => send({ ...file, kind }),
        declineKind: () => setFile((now) => (now?.needsKind ? null : now)),
    };
}
