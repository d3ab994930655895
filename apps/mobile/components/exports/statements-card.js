import { useTranslation } from 'react-i18next';
import { useOpenScreen } from '../../lib/navigation';
import { ListRow, Rows } from '../design-system';
import { IssueToDriver, IssueToFleet } from '../statements/issue';
import { StatementRow } from '../statements/statement-row';
import { DownloadButton } from './download-button';
import { StepCard, StepStatus } from './step-card';

export function StatementsCard({ scope, counts, newest }) {
    const { t } = useTranslation();
    const open = useOpenScreen();
    const { unstated, issued, waiting } = counts;

    return (
        <StepCard
            icon="signature"
            text={t('statements.issue.text')}
            title={t('statements.list')}
        >
            <StepStatus isReady={unstated.infractions === 0}>
                {unstated.infractions === 0
                    ? t('statements.issue.allStated')
                    : t('statements.issue.unstated', {
                          count: unstated.infractions,
                      })}
            </StepStatus>
            {scope.driverId && <IssueToDriver scope={scope} />}
            {!scope.driverId && unstated.drivers > 0 && (
                <IssueToFleet count={unstated.drivers} scope={scope} />
            )}
            {issued > 0 && (
                <>
                    <StepStatus isReady={waiting === 0}>
                        {t('statements.issue.answered', {
                            answered: issued - waiting,
                            issued,
                        })}
                    </StepStatus>
                    <Rows>
                        {newest.map((statement) => (
                            <StatementRow
                                key={statement.id}
                                namesDriver={!scope.driverId}
                                statement={statement}
                            />
                        ))}
                        {issued > newest.length && (
                            <ListRow
                                onPress={() => open('Statements', scope)}
                                title={t('exports.showAll', { total: issued })}
                                tone="brand"
                            />
                        )}
                    </Rows>
                    <DownloadButton request={{ kind: 'statements', ...scope }}>
                        {t('statements.download')}
                    </DownloadButton>
                </>
            )}
        </StepCard>
    );
}
