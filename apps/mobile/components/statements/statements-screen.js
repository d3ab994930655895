import { routes } from '@tachomira/contract';
import { useTranslation } from 'react-i18next';
import { useApiList } from '../../lib/api';
import { CardList, EmptyState, QueryState, Screen } from '../design-system';
import { StatementRow } from './statement-row';

export default function StatementsScreen({
    route: { params = {} },
    navigation,
}) {
    const { t } = useTranslation();
    const { driverId, from, to } = params;
    const list = useApiList(routes.listStatements, {
        query: { driverId, from, to },
    });

    return (
        <Screen
            onBack={navigation.goBack}
            scroll={false}
            title={t('statements.list')}
        >
            <QueryState query={list}>
                {() => (
                    <CardList
                        empty={
                            <EmptyState
                                icon="signature"
                                message={t('statements.empty.message')}
                                title={t('statements.empty.title')}
                                tone="neutral"
                            />
                        }
                        items={list.items}
                        query={list}
                        renderItem={(statement) => (
                            <StatementRow
                                namesDriver={!driverId}
                                statement={statement}
                            />
                        )}
                    />
                )}
            </QueryState>
        </Screen>
    );
}
