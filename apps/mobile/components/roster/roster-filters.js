import { useTranslation } from 'react-i18next';
import { Banner, SearchField, SegmentedControl } from '../design-system';
import { ALL } from './use-roster';

export function RosterFilters({
    kind: { area, icon, filters },
    roster,
    onFilter,
}) {
    const { t } = useTranslation();
    const { filter, counts, search, setSearch } = roster;
    const segments = [ALL, ...filters];

    return (
        <>
            <SearchField
                onChangeText={setSearch}
                placeholder={t(`${area}.search`)}
                value={search}
            />
            {segments.includes(filter) ? (
                <SegmentedControl
                    kind="choice"
                    label={t('common.show')}
                    onChange={onFilter}
                    options={segments.map((name) => ({
                        value: name,
                        label: t(`fleet.filters.${name}`),
                        count: counts[name],
                    }))}
                    value={filter}
                />
            ) : (
                <Banner
                    action={{
                        label: t('fleet.showAll'),
                        onPress: () => onFilter(ALL),
                    }}
                    icon={icon}
                    title={t(`fleet.filters.${filter}`)}
                />
            )}
        </>
    );
}
