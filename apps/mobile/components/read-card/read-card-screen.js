import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useCardReader } from '../../lib/card-reader/context';
import { useIsOnline } from '../../lib/connection';
import { useOpenScreen } from '../../lib/navigation';
import { Banner, EmptyState, Screen, toast } from '../design-system';
import { UploadQueueBanner } from '../upload-queue/upload-queue-banner';
import { CardsRead } from './cards-read';
import { ReadActions, UploadInsteadButton } from './read-actions';
import { ReadStatus } from './read-status';
import { ReadSteps } from './read-steps';
import { useCardRead } from './use-card-read';
import { useReaderStatus } from './use-reader-status';

/** With no parameters, Analysis shows the user's own record. */
function analysisParams({ upload, outcome: { file } }) {
    if (file) {
        return file.driverId
            ? { driverId: file.driverId }
            : { fileId: file.id };
    }

    return upload.isOwnCard ? undefined : { uploadId: upload.id };
}

function CardRead(header) {
    const { t } = useTranslation();
    const open = useOpenScreen();
    const isOnline = useIsOnline();
    const { state, start, reset } = useCardRead();
    const [cardsRead, setCardsRead] = useState([]);
    const isBusy = state.phase !== 'idle' && state.phase !== 'failed';
    const reader = useReaderStatus({ isBusy });

    function finish(read) {
        const { result, downloadMoved } = read.outcome;
        const { isOwnCard } = read.upload;

        toast(t(`reader.done.${downloadMoved ? 'dateMoved' : result}`));
        // After a colleague's card, Back leads here again for the next one.
        open('Analysis', analysisParams(read), { replace: isOwnCard });
        if (!isOwnCard) {
            setCardsRead((earlier) => [read.upload, ...earlier]);
            reset();
        }
    }

    async function readCard() {
        const read = await start();

        // A warning stays on screen until it has been seen.
        if (read.phase === 'done' && read.warnings.length === 0) {
            finish(read);
        }
    }

    return (
        <Screen
            {...header}
            footer={
                <ReadActions
                    onCancel={reset}
                    onFinish={() => finish(state)}
                    onStart={readCard}
                    state={state}
                />
            }
        >
            {isOnline ? (
                !isBusy && <UploadQueueBanner />
            ) : (
                <Banner icon="wifi-off" tone="soon">
                    {t('reader.offline')}
                </Banner>
            )}
            <ReadStatus
                hasCard={reader?.hasCard}
                isNext={cardsRead.length > 0}
                state={state}
            />
            <ReadSteps
                generation={isBusy && state.block?.generation}
                isRead={state.phase === 'done'}
                reader={reader}
            />
            <CardsRead uploads={cardsRead} />
        </Screen>
    );
}

export default function ReadCardScreen({ navigation }) {
    const { t } = useTranslation();
    const { isSupported } = useCardReader();
    const header = {
        eyebrow: t('reader.eyebrow'),
        title: t('reader.title'),
        onBack: () => navigation.goBack(),
    };

    if (isSupported) {
        return <CardRead {...header} />;
    }

    return (
        <Screen {...header}>
            <EmptyState
                icon="usb"
                message={t('reader.unsupported')}
                title={t('reader.errors.NoReader.title')}
            >
                <UploadInsteadButton />
            </EmptyState>
        </Screen>
    );
}
