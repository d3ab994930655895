import { routes } from '@tachomira/contract';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useApiQuery } from '../../lib/api';
import { useMembership } from '../../lib/session';
import {
    InLanguage,
    LanguageSwitch,
    QueryState,
    Screen,
} from '../design-system';
import { DownloadButton } from '../exports/download-button';
import { Acknowledge } from './acknowledge';
import { ManagerActions } from './manager-actions';
import { StatementView } from './statement-view';

function MainAction({ statement, language }) {
    const { t } = useTranslation();
    const { driverId: ownId } = useMembership();
    const { id: statementId, driverId, from, to, acknowledgedAt } = statement;

    if (driverId === ownId && !acknowledgedAt)
        return <Acknowledge statementId={statementId} />;
    return (
        <DownloadButton
            request={{
                kind: 'statements',
                statementId,
                driverId,
                from,
                to,
                language,
            }}
            variant={acknowledgedAt ? 'secondary' : 'primary'}
        >
            {t('statements.download')}
        </DownloadButton>
    );
}

/** A manager can show and print it in the language of a driver who has no account. */
export default function StatementScreen({ route, navigation }) {
    const { t, i18n } = useTranslation();
    const { isManager } = useMembership();
    const [chosen, setChosen] = useState(null);
    const language = chosen ?? i18n.language;
    const query = useApiQuery(routes.getStatement, {
        params: { id: route.params.statementId },
    });
    const statement = query.data;

    const actions = isManager && statement && (
        <>
            <LanguageSwitch
                onChange={setChosen}
                title={t('statements.language')}
                value={language}
            />
            {!statement.acknowledgedAt && (
                <ManagerActions
                    onWithdrawn={navigation.goBack}
                    statement={statement}
                />
            )}
        </>
    );

    return (
        <Screen
            action={actions}
            footer={
                statement && (
                    <MainAction language={language} statement={statement} />
                )
            }
            onBack={navigation.goBack}
            scroll={false}
            title={t('statements.short')}
        >
            <QueryState query={query}>
                {() => (
                    <InLanguage language={language}>
                        <View className="flex-1" lang={language}>
                            <StatementView query={query} />
                        </View>
                    </InLanguage>
                )}
            </QueryState>
        </Screen>
    );
}
