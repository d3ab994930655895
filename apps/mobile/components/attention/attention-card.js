import { useTranslation } from 'react-i18next';
import { useOpenScreen } from '../../lib/navigation';
import {
    Badge,
    Icon,
    ListRow,
    RowCard,
    TONES,
    hasLargeText,
} from '../design-system';
import { useCompanyFormat } from '../files/use-company-format';
import { DueBadge } from '../roster';
import { KINDS } from './kinds';

/** More of a kind than this share one row, so that a large fleet's morning still fits a screen. */
const NAMED = 2;

/** The groups of one tone, each row leading to its fix. `isSolo` says that the user is the only driver. */
export function AttentionCard({ tone, groups, isSolo, ...card }) {
    const { t } = useTranslation();
    const format = useCompanyFormat();
    const open = useOpenScreen();
    const iconOf = (kind) =>
        !hasLargeText() && (
            <Icon color={TONES[tone].color} name={KINDS[kind].icon} />
        );

    function drawItem(kind, item) {
        const { describe, needsNoName } = KINDS[kind];
        const { text, deadline, fix } = describe(item, { t, format, isSolo });
        const isOwn = isSolo && needsNoName;

        return (
            <ListRow
                key={`${kind} ${item.subjectId}`}
                leading={iconOf(kind)}
                onPress={() => open(...fix)}
                subtitle={!isOwn && text}
                title={isOwn ? text : item.subjectName}
                trailing={deadline && <DueBadge deadline={deadline} />}
            />
        );
    }

    function drawGroup({ kind, count, items }) {
        if (count <= NAMED) return items.map((item) => drawItem(kind, item));
        const names = items.slice(0, NAMED).map((item) => item.subjectName);

        return (
            <ListRow
                key={kind}
                leading={iconOf(kind)}
                onPress={() => open(...KINDS[kind].all)}
                subtitle={t('attention.andMore', {
                    names: names.join(', '),
                    number: format.number(count - NAMED),
                })}
                title={t(`attention.kinds.${kind}`)}
                trailing={<Badge tone={tone}>{format.number(count)}</Badge>}
            />
        );
    }

    return (
        <RowCard title={t(`attention.tones.${tone}`)} {...card}>
            {groups.flatMap(drawGroup)}
        </RowCard>
    );
}
