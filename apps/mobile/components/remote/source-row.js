import { useTranslation } from 'react-i18next';
import { ListRow, Text } from '../design-system';
import { StateBadge, useLastDelivery } from './source-state';

export function SourceRow({ source, onPress }) {
    const { t } = useTranslation();
    const lastDelivery = useLastDelivery(source);
    const count = source.failures.length;

    const subtitle = (
        <>
            {lastDelivery}
            {count > 0 && (
                <Text variant="caption" tone="bad">
                    {'\n'}
                    {t('remote.failures.count', { count })}
                </Text>
            )}
        </>
    );

    return (
        <ListRow
            title={source.name}
            subtitle={subtitle}
            trailing={<StateBadge source={source} />}
            onPress={onPress}
        />
    );
}
