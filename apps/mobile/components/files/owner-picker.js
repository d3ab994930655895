import { routes } from '@tachomira/contract';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useApiList } from '../../lib/api';
import { ListRow, QueryState, Rows, SearchField, Text } from '../design-system';

const OWNERS = {
    card: {
        route: routes.listDrivers,
        field: 'driverId',
        describe: ({ fullName, cardNumber }) => ({
            title: fullName,
            subtitle: cardNumber,
        }),
    },
    vehicle: {
        route: routes.listVehicles,
        field: 'vehicleId',
        describe: ({ plate, vin }) => ({ title: plate, subtitle: vin }),
    },
};

/** Finds the driver or vehicle for a file. `onChoose` gets `{ driverId }` or `{ vehicleId }`. */
export function OwnerPicker({ kind, onChoose }) {
    const { t } = useTranslation();
    const [search, setSearch] = useState('');
    const { route, field, describe } = OWNERS[kind];
    const owners = useApiList(route, { query: { q: search } });

    return (
        <>
            <SearchField
                value={search}
                onChangeText={setSearch}
                placeholder={t(`files.assign.${kind}.search`)}
            />
            <QueryState query={owners}>
                {() => (
                    <>
                        <Rows>
                            {owners.items.map((owner) => (
                                <ListRow
                                    key={owner.id}
                                    {...describe(owner)}
                                    onPress={() =>
                                        onChoose({ [field]: owner.id })
                                    }
                                />
                            ))}
                        </Rows>
                        {owners.items.length === 0 && (
                            <Text tone="muted">
                                {t(
                                    search
                                        ? 'common.noMatches'
                                        : `files.assign.${kind}.none`,
                                )}
                            </Text>
                        )}
                        {owners.hasNextPage && (
                            <Text variant="caption">
                                {t('common.searchForMore')}
                            </Text>
                        )}
                    </>
                )}
            </QueryState>
        </>
    );
}
