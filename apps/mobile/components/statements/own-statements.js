import { routes } from '@tachomira/contract';
import { useTranslation } from 'react-i18next';
import { useApiQuery } from '../../lib/api';
import { useOpenScreen } from '../../lib/navigation';
import { useMembership } from '../../lib/session';
import { ListRow, RowCard, useFormat } from '../design-system';

// A driver's Home has one of these two rows, or neither if they never had a statement.

function useOwnStatements() {
    const { driverId } = useMembership();
    const open = useOpenScreen();
    const { data } = useApiQuery(routes.listStatements, {
        query: { driverId },
    });
    const all = data?.items ?? [];

    return {
        all,
        waiting: all.filter(({ acknowledgedAt }) => !acknowledgedAt),
        openList: () => open('Statements', { driverId }),
    };
}

export function WaitingStatements() {
    const { t } = useTranslation();
    const format = useFormat();
    const open = useOpenScreen();
    const { waiting, openList } = useOwnStatements();
    if (waiting.length === 0) return null;

    const [{ id, from, to }] = waiting;
    const isOne = waiting.length === 1;

    return (
        <RowCard>
            <ListRow
                icon="signature"
                onPress={
                    isOne
                        ? () => open('Statement', { statementId: id })
                        : openList
                }
                subtitle={isOne && format.range(from, to)}
                title={t('statements.notice', { count: waiting.length })}
                tone="brand"
            />
        </RowCard>
    );
}

export function PastStatements() {
    const { t } = useTranslation();
    const { all, waiting, openList } = useOwnStatements();
    if (all.length === 0 || waiting.length > 0) return null;

    return (
        <RowCard>
            <ListRow
                icon="signature"
                onPress={openList}
                title={t('statements.own')}
            />
        </RowCard>
    );
}
