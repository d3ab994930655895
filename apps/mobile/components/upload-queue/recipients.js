import { useTranslation } from 'react-i18next';
import { useMembership } from '../../lib/session';
import { Text } from '../design-system';

/** Someone in several companies sees who gets their card before they send it. */
export function Recipients() {
    const { t } = useTranslation();
    const { membership, memberships } = useMembership();
    const names = memberships
        .filter((each) => each.driverId || each === membership)
        .map((each) => each.company.name);
    if (names.length < 2) return null;

    return (
        <Text className="text-center" variant="caption">
            {t('reader.recipients', { names: names.join(', ') })}
        </Text>
    );
}
