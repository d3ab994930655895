import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
    Badge,
    Banner,
    FactRow,
    Rows,
    Sheet,
    Text,
    useFormat,
} from '../design-system';
import { describeEvent } from './describe-event';

export function EventSheet({ event, timeZone, onClose }) {
    const { t } = useTranslation();
    const format = useFormat(timeZone);
    const words = describeEvent(event, { t, format });
    const fact = (name) => ({
        label: t(`events.facts.${name}`),
        value: words[name],
    });
    const facts = [
        fact('lasted'),
        fact('topSpeed'),
        fact('averageSpeed'),
        {
            label: t('fleet.driver'),
            value: event.driverName ?? t('events.noCard'),
        },
        { label: t('vehicles.vehicle'), value: event.plate },
        fact('code'),
    ];

    return (
        <Sheet
            eyebrow={format.dayTime(event.start)}
            onClose={onClose}
            open
            title={words.title}
        >
            {event.group === 'tampering' && (
                <View className="flex-row">
                    <Badge icon={words.icon} tone="bad">
                        {t('events.groups.tampering')}
                    </Badge>
                </View>
            )}
            <Text>{words.text}</Text>
            {event.unverified && (
                <Banner icon="shield-alert" tone="soon">
                    {t('analysis.unverified.source')}
                </Banner>
            )}
            <Rows>
                {facts
                    .filter(({ value }) => value)
                    .map((each) => (
                        <FactRow key={each.label} {...each} />
                    ))}
            </Rows>
        </Sheet>
    );
}
