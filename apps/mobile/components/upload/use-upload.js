import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useOpenScreen } from '../../lib/navigation';
import { sendFile } from '../../lib/upload-queue';
import { clearBulkUpload, startBulkUpload, useBulkUpload } from './bulk-upload';
import { isZipName } from './limits';
import { loadFile } from './load-file';
import { pickFiles } from './pick-files';

const refused = (code) => ({ result: 'refused', code });

/** A summary that has been seen does not greet the next visit. */
function forgetFinishedRun() {
    if (useBulkUpload.getState()?.isFinished) clearBulkUpload();
}

/**
 * What the Upload screen is doing. `bulk` is the run of many files. `single` is one file, with
 * `needsKind` while its type is asked for, and its `outcome` once there is one.
 */
export function useUpload() {
    const navigation = useNavigation();
    const open = useOpenScreen();
    const bulk = useBulkUpload();
    const [single, setSingle] = useState(null);
    const isBusy = Boolean(single?.isSending || (bulk && !bulk.isFinished));

    useEffect(() => forgetFinishedRun, []);

    async function send({ name, bytes, kind }) {
        setSingle({ name, isSending: true });
        const outcome = await sendFile({ name, bytes, kind });

        if (outcome.result !== 'added') setSingle({ name, outcome });
        else if (navigation.isFocused())
            open('Analysis', { fileId: outcome.file.id }, { replace: true });
    }

    async function take(files) {
        if (isBusy || files.length === 0) return;
        clearBulkUpload();
        setSingle(null);
        if (files.length > 1 || isZipName(files[0].name))
            return startBulkUpload(files);

        const file = await loadFile(files[0]);
        if (file.problem)
            setSingle({ name: file.name, outcome: refused(file.problem) });
        else if (file.kind) await send(file);
        else setSingle({ ...file, needsKind: true });
    }

    return {
        bulk,
        single,
        isBusy,
        take,
        pick: () =>
            pickFiles().then(take, () =>
                setSingle({ outcome: refused('cannot_open') }),
            ),
        chooseKind: (kind) => send({ ...single, kind }),
        cancel: () => setSingle((file) => (file?.needsKind ? null : file)),
    };
}
