import { routes } from '@tachomira/contract';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { callApi, refreshAfterDeleting } from '../../lib/api';
import { Banner, Button, ConfirmSheet, Text, toast } from '../design-system';

export function DeleteFile({ file: { id, status }, onDeleted }) {
    const { t } = useTranslation();
    const [isAsking, setIsAsking] = useState(false);
    const hasData = status !== 'failed';

    async function deleteFile() {
        await callApi(routes.deleteFile, { params: { id } });
        await refreshAfterDeleting(routes.deleteFile, id);
        toast(t('files.delete.done'));
        onDeleted();
    }

    return (
        <>
            <Button
                variant="danger"
                icon="trash-2"
                onPress={() => setIsAsking(true)}
            >
                {t('common.delete')}
            </Button>
            <ConfirmSheet
                open={isAsking}
                onClose={() => setIsAsking(false)}
                title={t('files.delete.title')}
                message={t(
                    hasData ? 'files.delete.text' : 'files.delete.textFailed',
                )}
                confirmLabel={t('files.delete.action')}
                onConfirm={deleteFile}
            >
                {hasData && (
                    <Banner tone="soon">{t('files.delete.duty')}</Banner>
                )}
                <Text variant="caption">{t('files.delete.logged')}</Text>
            </ConfirmSheet>
        </>
    );
}
