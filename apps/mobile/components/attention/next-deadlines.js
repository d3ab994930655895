import { routes } from '@tachomira/contract';
import { useTranslation } from 'react-i18next';
import { useApiQuery } from '../../lib/api';
import { useOpenScreen } from '../../lib/navigation';
import { ListRow, RowCard } from '../design-system';
import { useCompanyFormat } from '../files/use-company-format';
import { DEADLINE_ICONS, DueBadge, dueFacts } from '../roster';
import { subjectOf } from './kinds';

const SHOWN = 5;

/** With nothing to do today, what falls due first. */
export function NextDeadlines({ isShown = () => true }) {
    const { t } = useTranslation();
    const format = useCompanyFormat();
    const open = useOpenScreen();
    const deadlines = useApiQuery(routes.listDeadlines, {
        query: { limit: SHOWN },
    }).data?.items.filter(isShown);
    if (!deadlines?.length) return null;

    return (
        <RowCard title={t('attention.next')}>
            {deadlines.map((deadline) => (
                <ListRow
                    icon={DEADLINE_ICONS[deadline.kind]}
                    key={`${deadline.kind} ${deadline.subjectId}`}
                    onPress={() => open(...subjectOf(deadline))}
                    subtitle={dueFacts(deadline, { t, format })}
                    title={deadline.subjectName}
                    trailing={<DueBadge deadline={deadline} />}
                />
            ))}
        </RowCard>
    );
}
