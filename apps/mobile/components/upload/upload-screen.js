import { useTranslation } from 'react-i18next';
import { Button, Screen } from '../design-system';
import { UploadQueueBanner } from '../upload-queue/upload-queue-banner';
import { BulkSummary } from './bulk-summary';
import { stopBulkUpload } from './bulk-upload';
import { DropZone } from './drop-zone';
import { KindSheet } from './kind-sheet';
import { UploadOutcome } from './upload-outcome';
import { BulkProgress, SingleProgress } from './upload-progress';
import { useFileDrop } from './use-file-drop';
import { useUpload } from './use-upload';

function Body({ upload: { single, bulk, pick }, drop }) {
    if (single?.isSending) return <SingleProgress name={single.name} />;
    if (single?.outcome) return <UploadOutcome {...single} />;
    if (bulk)
        return bulk.isFinished ? (
            <BulkSummary {...bulk} />
        ) : (
            <BulkProgress {...bulk} />
        );
    return <DropZone {...drop} onPress={pick} />;
}

function MainAction({ upload: { bulk, isBusy, pick } }) {
    const { t } = useTranslation();

    if (bulk && isBusy) {
        return (
            <Button size="lg" variant="secondary" onPress={stopBulkUpload}>
                {t('files.upload.stop')}
            </Button>
        );
    }
    return (
        <Button
            size="lg"
            icon="upload"
            variant={bulk ? 'secondary' : 'primary'}
            disabled={isBusy}
            onPress={pick}
        >
            {t(bulk ? 'files.upload.chooseMore' : 'files.upload.choose')}
        </Button>
    );
}

export default function UploadScreen({ navigation }) {
    const { t } = useTranslation();
    const upload = useUpload();
    const drop = useFileDrop(upload.take);

    return (
        <Screen
            eyebrow={t('files.upload.eyebrow')}
            title={t('files.upload.title')}
            onBack={navigation.goBack}
            footer={<MainAction upload={upload} />}
        >
            {!upload.isBusy && <UploadQueueBanner />}
            <Body upload={upload} drop={drop} />
            <KindSheet
                open={Boolean(upload.single?.needsKind)}
                name={upload.single?.name}
                onChoose={upload.chooseKind}
                onClose={upload.cancel}
            />
        </Screen>
    );
}
