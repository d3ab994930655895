import { useTranslation } from 'react-i18next';
import { useOpenScreen } from '../../lib/navigation';
import {
    Badge,
    inOnePiece,
    joinFacts,
    ListRow,
    useFormat,
} from '../design-system';

function StatusBadge({ statement: { acknowledgedAt, onPaper } }) {
    const { t } = useTranslation();

    return acknowledgedAt ? (
        <Badge icon="check" tone="ok">
            {onPaper
                ? t('statements.status.signed')
                : t('statements.status.acknowledged')}
        </Badge>
    ) : (
        <Badge icon="clock" tone="soon">
            {t('statements.status.waiting')}
        </Badge>
    );
}

export function StatementRow({ statement, namesDriver }) {
    const { t } = useTranslation();
    const format = useFormat();
    const open = useOpenScreen();
    const { id, driverName, from, to, infractionCount } = statement;
    const dates = format.range(from, to);
    const infractions = t('analysis.infractionCount', {
        count: infractionCount,
    });

    return (
        <ListRow
            onPress={() => open('Statement', { statementId: id })}
            subtitle={
                namesDriver
                    ? joinFacts(dates, inOnePiece(infractions))
                    : infractions
            }
            title={namesDriver ? driverName : dates}
            trailing={<StatusBadge statement={statement} />}
        />
    );
}
