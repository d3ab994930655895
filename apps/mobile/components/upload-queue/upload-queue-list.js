import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useIsOnline } from '../../lib/connection';
import {
    discardUpload,
    retryUploads,
    useIsSending,
    useUploads,
} from '../../lib/upload-queue';
import {
    Button,
    ButtonRow,
    ConfirmSheet,
    RowCard,
    Text,
} from '../design-system';
import { titleOf, UploadRow } from './upload-row';

const FIRST_ROWS = 3;
const MORE_ROWS = 25;

function Footer({ actions, isWaiting }) {
    const { t } = useTranslation();

    return (
        <View className="gap-2.5 p-3.5">
            {isWaiting && (
                <Text role="status" tone="soon" variant="caption">
                    {t('reader.queue.note')}
                </Text>
            )}
            {actions.length > 0 && (
                <ButtonRow>
                    {actions.map(({ label, ...button }) => (
                        <Button
                            key={label}
                            size="sm"
                            variant="secondary"
                            {...button}
                        >
                            {label}
                        </Button>
                    ))}
                </ButtonRow>
            )}
        </View>
    );
}

/** The files that are only on this device, refused ones first. */
export function UploadQueueList() {
    const { t } = useTranslation();
    const isOnline = useIsOnline();
    const isSending = useIsSending();
    const refused = useUploads((upload) => upload.refusal);
    const waiting = useUploads((upload) => !upload.refusal);
    const [rowCount, setRowCount] = useState(FIRST_ROWS);
    const [chosen, setChosen] = useState([]);
    const uploads = [...refused, ...waiting];

    if (uploads.length === 0) {
        return null;
    }

    const actions = [
        uploads.length > rowCount && {
            label: t('common.showMore'),
            onPress: () => setRowCount(rowCount + MORE_ROWS),
        },
        isOnline &&
            waiting.length > 0 && {
                label: t('reader.queue.sendNow'),
                onPress: retryUploads,
                loading: isSending,
            },
        uploads.length > 1 && {
            label: t(
                refused.length > 1
                    ? 'reader.queue.discardRefused'
                    : 'reader.queue.discardAll',
            ),
            onPress: () => setChosen(refused.length > 1 ? refused : uploads),
            variant: 'danger',
        },
    ].filter(Boolean);

    return (
        <>
            <RowCard title={t('reader.queue.title', { count: uploads.length })}>
                {uploads.slice(0, rowCount).map((upload) => (
                    <UploadRow
                        key={upload.id}
                        onDiscard={() => setChosen([upload])}
                        upload={upload}
                    />
                ))}
                {waiting.length + actions.length > 0 && (
                    <Footer actions={actions} isWaiting={waiting.length > 0} />
                )}
            </RowCard>
            <ConfirmSheet
                confirmLabel={t('reader.queue.discard')}
                message={t('reader.queue.discardWarning', {
                    count: chosen.length,
                })}
                onClose={() => setChosen([])}
                onConfirm={() => Promise.all(chosen.map(discardUpload))}
                open={chosen.length > 0}
                title={t('reader.queue.discardTitle', { count: chosen.length })}
            >
                {chosen.length === 1 && (
                    <Text variant="strong">{titleOf(chosen[0])}</Text>
                )}
            </ConfirmSheet>
        </>
    );
}
