import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Badge, ListRow, Text } from '../design-system';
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

    const states = (
        <>
            {missingDays > 0 && (
                <Badge icon="circle-dashed" tone="soon">
                    {t('vehicles.missing.count', { count: missingDays })}
                </Badge>
            )}
            {deadlines.map((deadline) => (
                <View
                    className="w-full flex-row items-center gap-2.5"
                    key={deadline.kind}
                >
                    <Text className="flex-1" variant="caption">
                        {dueFacts(deadline, { t, format })}
                    </Text>
                    <DueBadge deadline={deadline} />
                </View>
            ))}
        </>
    );

    return <ListRow title={plate} trailing={states} {...row} />;
}
