import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useMembership } from '../../lib/session';
import { Button, Screen, toast } from '../design-system';
import { Recipients } from '../upload-queue/recipients';
import { QueuedFilesBanner } from '../upload-queue/upload-queue-banner';
import { forgetFinishedRun, useBulkPhase, useBulkRun } from './bulk-runs';
import { BulkSummary } from './bulk-summary';
import { startBulkUpload } from './bulk-upload';
import { DropZone } from './drop-zone';
import { droppedFiles } from './dropped-files';
import { KindSheet } from './kind-sheet';
import { isZipName } from './limits';
import { pickFiles } from './pick-files';
import { UploadOutcome } from './upload-outcome';
import { BulkProgress, SingleProgress } from './upload-progress';
import { useFileDrop } from './use-file-drop';
import { useSingleUpload } from './use-single-upload';

function Stage({ file, bulkPhase, idle }) {
    if (file?.isSending) return <SingleProgress name={file.name} />;
    if (file?.outcome) return <UploadOutcome {...file} />;
    if (bulkPhase === 'sending') return <BulkProgress />;
    if (bulkPhase === 'finished') return <BulkSummary />;
    return idle;
}

export default function UploadScreen({ navigation }) {
    const { t } = useTranslation();
    const { id: membershipId, driverId } = useMembership().membership;
    const bulkPhase = useBulkPhase();
    const stop = useBulkRun((run) => run?.stop);
    const isStopping = useBulkRun((run) => run?.isStopping);
    const { file, ...single } = useSingleUpload();
    const isSendingMany = bulkPhase === 'sending';
    const isBusy = isSendingMany || Boolean(file?.isSending);

    // A summary that has been seen does not greet the next visit.
    useEffect(() => () => forgetFinishedRun(membershipId), [membershipId]);

    function take(files) {
        if (files.length === 0) return;
        if (isBusy) return toast(t('files.upload.busy'), { tone: 'soon' });
        forgetFinishedRun(membershipId);
        single.reset();

        const isMany = files.length > 1 || isZipName(files[0].name);
        if (isMany) startBulkUpload(membershipId, files);
        else single.start(files[0]);
    }

    const pick = () =>
        pickFiles().then(take, () => single.refuse('cannot_open'));
    const drop = useFileDrop(take);
    useEffect(() => {
        take(droppedFiles.current.splice(0));
    });

    const action = isSendingMany ? (
        <Button
            size="lg"
            variant="secondary"
            loading={isStopping}
            onPress={stop}
        >
            {t('files.upload.stop')}
        </Button>
    ) : (
        <Button
            size="lg"
            icon="upload"
            variant={bulkPhase ? 'secondary' : 'primary'}
            disabled={isBusy}
            onPress={pick}
        >
            {t('files.upload.choose')}
        </Button>
    );

    return (
        <Screen
            eyebrow={t('files.upload.eyebrow')}
            title={t('files.upload.title')}
            onBack={navigation.goBack}
            footer={
                <>
                    {driverId && <Recipients />}
                    {action}
                </>
            }
        >
            {!isBusy && <QueuedFilesBanner />}
            <Stage
                file={file}
                bulkPhase={bulkPhase}
                idle={<DropZone {...drop} onPress={pick} />}
            />
            <KindSheet
                open={Boolean(file?.needsKind)}
                name={file?.name}
                onChoose={single.chooseKind}
                onClose={single.declineKind}
            />
        </Screen>
    );
}
