import { useNavigation } from '@react-navigation/native';
import { useRef, useState } from 'react';
import { useOpenScreen } from '../../lib/navigation';
import { sendFile } from '../../lib/upload-queue';
import { loadFile } from './load-file';

/**
 * The upload of one file, which ends in its Analysis if all goes well. Until then `file` has its
 * `name` and one of `needsKind`, `isSending` and `outcome`.
 */
export function useSingleUpload() {
    const navigation = useNavigation();
    const open = useOpenScreen();
    const [file, setFile] = useState(null);
    const followed = useRef(null);

    function settle(name, outcome) {
        if (outcome.result !== 'added') {
            setFile({ name, outcome });
        } else if (navigation.isFocused()) {
            open('Analysis', { fileId: outcome.file.id }, { replace: true });
        } else {
            setFile(null);
        }
    }

    const refuse = (code, name) => settle(name, { result: 'refused', code });

    async function send({ name, bytes, kind }) {
        // A file that had to wait may go out while it is still the one on screen.
        const follow = (outcome) =>
            followed.current === follow && settle(name, outcome);

        followed.current = follow;
        setFile({ name, isSending: true });
        follow(await sendFile({ name, bytes, kind }, follow));
    }

    async function start(chosen) {
        const loaded = await loadFile(chosen);

        if (loaded.problem) refuse(loaded.problem, loaded.name);
        else if (loaded.kind) await send(loaded);
        else setFile({ ...loaded, needsKind: true });
    }

    function reset() {
        followed.current = null;
        setFile(null);
    }

    return {
        file,
        start,
        refuse,
        reset,
        chooseKind: (kind) => send({ ...file, kind }),
        declineKind: () => setFile((now) => (now?.needsKind ? null : now)),
    };
}
