import { READER_ERRORS } from '@tachomira/card-reader';
import { useTranslation } from 'react-i18next';
import { useOpenScreen } from '../../lib/navigation';
import { Button } from '../design-system';
import { Recipients } from '../upload-queue/recipients';

export function UploadInsteadButton(props) {
    const { t } = useTranslation();
    const open = useOpenScreen();

    return (
        <Button
            icon="upload"
            onPress={() => open('Upload', undefined, { replace: true })}
            {...props}
        >
            {t('reader.uploadInstead')}
        </Button>
    );
}

function startLabel(error) {
    if (!error) {
        return 'reader.start';
    }

    return error.code === READER_ERRORS.permissionDenied
        ? 'reader.allowUsb'
        : 'common.retry';
}

export function ReadActions({
    state: { phase, error },
    onStart,
    onCancel,
    onFinish,
}) {
    const { t } = useTranslation();

    if (phase === 'done') {
        return (
            <Button onPress={onFinish} size="lg">
                {t('reader.done.openAnalysis')}
            </Button>
        );
    }
    if (phase === 'reading' || phase === 'saving') {
        return (
            <Button
                disabled={phase === 'saving'}
                onPress={onCancel}
                variant="secondary"
            >
                {t('common.cancel')}
            </Button>
        );
    }

    return (
        <>
            <Recipients />
            <Button onPress={onStart} size="lg">
                {t(startLabel(error))}
            </Button>
            {error?.code === READER_ERRORS.noReader && (
                <UploadInsteadButton variant="secondary" />
            )}
        </>
    );
}
