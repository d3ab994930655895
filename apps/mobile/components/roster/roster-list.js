import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useApiList } from '../../lib/api';
import {
    AsOfBanner,
    Banner,
    Button,
    CardList,
    QueryState,
    SearchField,
    SegmentedControl,
} from '../design-system';
import { UploadQueueBanner } from '../upload-queue/upload-queue-banner';
import { EmptyRoster } from './empty-roster';

const ALL = 'all';

export function RosterList({
    kind,
    filter: wanted,
    selectedId,
    onFilter,
    onOpen,
}) {
    const { area, icon, listRoute, filters, retiredFilter, Row } = kind;
    const { t } = useTranslation();
    const [search, setSearch] = useState('');
    const q = search.trim() || undefined;
    const filter = listRoute.query.shape.filter.catch(ALL).parse(wanted);
    const list = useApiList(listRoute, { query: { q, filter } });
    const counts = list.firstPage?.counts ?? {};
    const segments = [ALL, ...filters];

    const retiredButton = filter === ALL && counts[retiredFilter] > 0 && (
        <Button
            icon="archive"
            onPress={() => onFilter(retiredFilter)}
            size="sm"
            variant="ghost"
        >
            {t(`${area}.retired.count`, { count: counts[retiredFilter] })}
        </Button>
    );

    return (
        <>
            <SearchField
                onChangeText={setSearch}
                placeholder={t(`${area}.search`)}
                value={search}
            />
            {!segments.includes(filter) ? (
                <Banner
                    action={{
                        label: t('fleet.showAll'),
                        onPress: () => onFilter(undefined),
                    }}
                    icon={icon}
                    title={t(`fleet.filters.${filter}`)}
                />
            ) : (
                <SegmentedControl
                    kind="choice"
                    label={t('common.show')}
                    onChange={(name) =>
                        onFilter(name === ALL ? undefined : name)
                    }
                    options={segments.map((name) => ({
                        value: name,
                        label: t(`fleet.filters.${name}`),
                        count: counts[name],
                    }))}
                    value={filter}
                />
            )}
            <UploadQueueBanner />
            {list.items.length > 0 && <AsOfBanner query={list} />}
            <CardList
                empty={
                    <QueryState query={list}>
                        {() =>
                            !list.isPlaceholderData && (
                                <EmptyRoster
                                    filter={filter}
                                    isSearch={Boolean(q)}
                                    kind={kind}
                                />
                            )
                        }
                    </QueryState>
                }
                footer={retiredButton}
                items={list.items}
                // Another filter or search starts from the top.
                key={`${filter} ${Boolean(q)}`}
                query={list}
                renderItem={(record) => (
                    <Row
                        onPress={() => onOpen(record)}
                        record={record}
                        selected={record.id === selectedId}
                    />
                )}
            />
        </>
    );
}
