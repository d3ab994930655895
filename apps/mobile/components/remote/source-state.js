import { useTranslation } from 'react-i18next';
import { Badge } from '../design-system';
import { useCompanyFormat } from '../files/use-company-format';

const LOOKS = {
    failing: { tone: 'bad', icon: 'circle-alert' },
    silent: { tone: 'soon', icon: 'clock' },
    waiting: { tone: 'neutral', icon: 'circle-dashed' },
    receiving: { tone: 'ok', icon: 'check' },
};

function stateOf({ silent, lastDeliveryAt, failures: [newest] }) {
    if (newest && (!lastDeliveryAt || newest.at > lastDeliveryAt))
        return 'failing';
    if (silent) return 'silent';
    return lastDeliveryAt ? 'receiving' : 'waiting';
}

export function StateBadge({ source }) {
    const { t } = useTranslation();
    const state = stateOf(source);
    return <Badge {...LOOKS[state]}>{t(`remote.state.${state}`)}</Badge>;
}

export function useLastDelivery({ lastDeliveryAt }) {
    const { t } = useTranslation();
    const format = useCompanyFormat();
    return lastDeliveryAt
        ? t('remote.lastDelivery', { time: format.dateTime(lastDeliveryAt) })
        : t('remote.noDelivery');
}
