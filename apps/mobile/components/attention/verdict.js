import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card, Icon, Text, joinFacts, roomFor } from '../design-system';

function describeFleet(
    { groups, totals: { drivers, vehicles, openInfractions } },
    t,
) {
    const deadlinesIn = (state) =>
        groups
            .filter(({ kind }) => kind.endsWith(state))
            .reduce((sum, { count }) => sum + count, 0);
    const overdue = deadlinesIn('overdue');
    const dueSoon = deadlinesIn('due_soon');
    const isEmpty = drivers + vehicles === 0;

    const size = isEmpty
        ? t('attention.verdict.empty')
        : joinFacts(
              t('attention.verdict.drivers', { count: drivers }),
              t('attention.verdict.vehicles', { count: vehicles }),
          );
    const text =
        joinFacts(
            dueSoon > 0 && t('attention.verdict.dueSoon', { count: dueSoon }),
            openInfractions > 0 &&
                t('fleet.openInfractions', { count: openInfractions }),
        ) || size;

    if (overdue > 0) {
        return {
            tone: 'bad',
            icon: 'circle-alert',
            title: t('attention.verdict.overdue', { count: overdue }),
            text,
        };
    }
    if (groups.length > 0)
        return {
            tone: 'soon',
            icon: 'clock',
            title: t('fleet.none.overdue'),
            text,
        };
    return {
        tone: 'ok',
        icon: 'circle-check',
        title: t(isEmpty ? 'fleet.none.overdue' : 'attention.verdict.clear'),
        text,
    };
}

/** The state of the whole fleet in one line. */
export function Verdict({ attention }) {
    const { t } = useTranslation();
    const { tone, icon, title, text } = describeFleet(attention, t);

    return (
        <Card
            className="flex-row flex-wrap items-center gap-x-4 px-5 py-5"
            tone={tone}
        >
            <Icon color={tone} name={icon} size={36} />
            <View style={roomFor(160)}>
                <Text level={2} tone={tone} variant="heading">
                    {title}
                </Text>
                <Text>{text}</Text>
            </View>
        </Card>
    );
}
