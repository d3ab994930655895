import { View } from 'react-native';
import { CardList, SegmentedControl } from '../design-system';
import { UnverifiedBanner } from './unverified-banner';

const NO_ITEMS = [];

export const chooseTab = (tabs, wanted) =>
    tabs.find(({ value }) => value === wanted) ?? tabs[0];

/**
 * An analysis's header, totals, tabs and rows, in one list so that they scroll together. A tab is
 * `{ value, label, count }` with either its `items` and what stands `above` them, or a `render()`.
 */
export function TabbedList({
    query,
    label,
    tabs,
    tab,
    header,
    totals,
    empty,
    renderItem,
    onChange,
}) {
    const { days, unverifiedFiles } = query.data;

    return (
        <CardList
            dividers={tab.value !== 'days'}
            empty={
                tab.render ? (
                    <View className="gap-2.5">{tab.render()}</View>
                ) : (
                    empty
                )
            }
            getItemType={({ kind }) => kind}
            header={
                <>
                    {header}
                    <UnverifiedBanner files={unverifiedFiles} />
                    {days.length > 0 && totals}
                    <SegmentedControl
                        label={label}
                        onChange={(next) => onChange({ tab: next })}
                        options={tabs}
                        value={tab.value}
                    />
                    {tab.above}
                </>
            }
            items={tab.items ?? NO_ITEMS}
            keyOf={({ key }) => key}
            query={query}
            renderItem={renderItem}
        />
    );
}
