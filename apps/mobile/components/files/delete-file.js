import { routes } from '@tachomira/contract';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { callApi, refreshAfterDeleting } from '../../lib/api';
import {
    Banner,
    Button,
    ConfirmSheet,
    joinLines,
    ListRow,
    RowCard,
    Text,
    toast,
} from '../design-system';
import { iconOf, periodOf, shortName, subjectOf } from './describe-file';
import { useCompanyFormat } from './use-company-format';

export function DeleteFile({ file, onDeleted }) {
    const { id, status } = file;
    const format = useCompanyFormat();
    const { t } = useTranslation();
    const [isAsking, setIsAsking] = useState(false);
    const name = shortName(file.name);
    const subject = subjectOf(file);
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
                <RowCard>
                    <ListRow
                        icon={iconOf(file)}
                        title={subject}
                        subtitle={joinLines(
                            periodOf(file, format),
                            name !== subject && name,
                        )}
                    />
                </RowCard>
                {hasData && (
                    <Banner tone="soon">{t('files.delete.duty')}</Banner>
                )}
                <Text variant="caption">{t('files.delete.logged')}</Text>
            </ConfirmSheet>
        </>
    );
}
