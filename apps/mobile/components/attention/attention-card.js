import { useTranslation } from 'react-i18next';
import { useOpenScreen } from '../../lib/navigation';
import { Badge, Icon, ListRow, RowCard, TONES } from '../design-system';
import { useCompanyFormat } from '../files/use-company-format';
import { DueBadge } from '../roster';
import { countOf } from './count-of';
import { KINDS } from './kinds';

/** The most rows for one kind. A larger group gives its last row to a link to the rest. */
const ROWS_A_KIND = 4;

/** The groups of one tone, each row leading to its fix. `isSolo` says that the user is the only driver. */
export function AttentionCard({ tone, groups, isSolo, className }) {
    const { t } = useTranslation();
    const format = useCompanyFormat();
    const open = useOpenScreen();

    function drawItem(kind, item) {
        const { icon, describe, needsNoName } = KINDS[kind];
        const { text, deadline, fix } = describe(item, { t, format, isSolo });
        const isOwn = isSolo && needsNoName;

        return (
            <ListRow
                key={`${kind} ${item.subjectId}`}
                leading={<Icon color={TONES[tone].color} name={icon} />}
                onPress={() => open(...fix)}
                subtitle={!isOwn && text}
                title={isOwn ? text : item.subjectName}
                trailing={deadline && <DueBadge deadline={deadline} />}
            />
        );
    }

    function drawGroup({ kind, count, items }) {
        const rows = items.map((item) => drawItem(kind, item));
        if (count <= ROWS_A_KIND) return rows;

        return [
            ...rows.slice(0, ROWS_A_KIND - 1),
            <ListRow
                icon="ellipsis"
                key={kind}
                onPress={() => open(...KINDS[kind].all)}
                subtitle={t(`attention.kinds.${kind}`)}
                title={t('attention.showAll', { number: format.number(count) })}
                tone="brand"
            />,
        ];
    }

    return (
        <RowCard
            action={<Badge tone={tone}>{format.number(countOf(groups))}</Badge>}
            className={className}
            title={t(`attention.tones.${tone}`)}
        >
            {groups.flatMap(drawGroup)}
        </RowCard>
    );
}
