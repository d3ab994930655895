import { routes } from '@tachomira/contract';
import { useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { callApi } from '../../lib/api';
import { Banner, Button, ConfirmSheet, Text, toast } from '../design-system';

/** Whether a query reads this file, its analysis or anything else of it. */
const readsFile = ({ queryKey: [path, input] }, id) =>
    path.startsWith(routes.getFile.path) && input.params.id === id;

export function DeleteFile({ file: { id, status }, onDeleted }) {
    const { t } = useTranslation();
    const queries = useQueryClient();
    const [isAsking, setIsAsking] = useState(false);
    const hasData = status !== 'failed';

    async function deleteFile() {
        await callApi(routes.deleteFile, { params: { id } });
        // Everything is out of date, but the file itself is no longer there to fetch.
        queries.invalidateQueries({ refetchType: 'none' });
        await queries.refetchQueries({
            type: 'active',
            predicate: (query) => !readsFile(query, id),
        });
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
