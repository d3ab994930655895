import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Badge, ListRow, Text, roomFor } from '../design-system';
import { useCompanyFormat } from '../files/use-company-format';
import { DueBadge, dueFacts } from '../roster';

export function VehicleRow({ record: vehicle, ...row }) {
    const { t } = useTranslation();
    const format = useCompanyFormat();
    const { plate, vin, deadlines, missingDays, deletedAt } = vehicle;

    if (deletedAt) {
        const badge = (
            <Badge icon="archive">
                {t('vehicles.retired.since', { date: format.date(deletedAt) })}
            </Badge>
        );
        return (
            <ListRow subtitle={vin} title={plate} trailing={badge} {...row} />
        );
    }

    // In a long list, a green badge for every far date would drown the few that matter.
    const nearest = Math.min(...deadlines.map(({ daysLeft }) => daysLeft ?? 0));
    const hasBadge = ({ state, daysLeft }) =>
        state !== 'ok' || daysLeft === nearest;
    const states = (
        <>
            {missingDays > 0 && (
                <Badge icon="circle-dashed" tone="soon">
                    {t('vehicles.missing.count', { count: missingDays })}
                </Badge>
            )}
            {deadlines.map((deadline) => (
                <View
                    className="w-full flex-row flex-wrap items-center gap-x-2.5 gap-y-1"
                    key={deadline.kind}
                >
                    <Text style={roomFor(104)} variant="caption">
                        {dueFacts(deadline, { t, format })}
                    </Text>
                    {hasBadge(deadline) && <DueBadge deadline={deadline} />}
                </View>
            ))}
        </>
    );

    return <ListRow title={plate} trailing={states} {...row} />;
}
