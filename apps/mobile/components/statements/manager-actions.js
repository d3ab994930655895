import { routes } from '@tachomira/contract';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { callApi, refreshAfterDeleting, useApiMutation } from '../../lib/api';
import { ConfirmSheet } from '../design-system';
import { ActionMenu } from '../roster/action-menu';

/** What a manager can do with a statement that still waits for its driver. */
export function ManagerActions({ statement: { id, driverName }, onWithdrawn }) {
    const { t } = useTranslation();
    const [sheet, setSheet] = useState(null);
    const markSigned = useApiMutation(routes.markStatementSigned);
    const onClose = () => setSheet(null);

    async function withdraw() {
        await callApi(routes.withdrawStatement, { params: { id } });
        await refreshAfterDeleting(routes.getStatement, id);
        onWithdrawn();
    }

    const actions = [
        {
            icon: 'signature',
            title: t('statements.paper.action'),
            onPress: () => setSheet('paper'),
        },
        {
            icon: 'trash-2',
            tone: 'bad',
            title: t('statements.withdraw.action'),
            onPress: () => setSheet('withdraw'),
        },
    ];

    return (
        <>
            <ActionMenu actions={actions} title={driverName} />
            <ConfirmSheet
                confirmLabel={t('statements.paper.confirm')}
                destructive={false}
                message={t('statements.paper.message')}
                onClose={onClose}
                onConfirm={() => markSigned.mutateAsync({ params: { id } })}
                open={sheet === 'paper'}
                title={t('statements.paper.title')}
            />
            <ConfirmSheet
                confirmLabel={t('statements.withdraw.action')}
                message={t('statements.withdraw.message')}
                onClose={onClose}
                onConfirm={withdraw}
                open={sheet === 'withdraw'}
                title={t('statements.withdraw.title')}
            />
        </>
    );
}
