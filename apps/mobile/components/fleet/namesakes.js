import { routes } from '@tachomira/contract';
import { useTranslation } from 'react-i18next';
import { useApiQuery } from '../../lib/api';
import { ListRow, RowCard } from '../design-system';

/** A first name alone would match colleagues, and move the form while it is typed. */
const TWO_NAMES = /\S\s+\S{3}/;
const SHOWN = 3;

/** Drivers made from files are in the fleet already. Invited anew, they would be refused their own card. */
export function Namesakes({ name, onChoose }) {
    const { t } = useTranslation();
    const q = name.trim();
    const enabled = TWO_NAMES.test(q);
    const drivers = useApiQuery(
        routes.listDrivers,
        { query: { q, sort: 'name', limit: SHOWN } },
        { enabled, keepPrevious: true },
    ).data?.items;
    if (!enabled || !drivers?.length) return null;

    return (
        <RowCard role="status" title={t('fleet.invite.existing')}>
            {drivers.map((driver) => (
                <ListRow
                    icon="user"
                    key={driver.id}
                    onPress={() => onChoose(driver)}
                    subtitle={driver.cardNumber}
                    title={driver.fullName}
                />
            ))}
        </RowCard>
    );
}
