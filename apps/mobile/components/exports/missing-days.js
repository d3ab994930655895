import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useOpenScreen } from '../../lib/navigation';
import {
    Badge,
    Button,
    ListRow,
    Rows,
    Sheet,
    Text,
    useFormat,
} from '../design-system';
import { StepStatus } from './step-card';

const FIRST_ROWS = 3;

function MissingRow({ item: { subjectType, subjectId, name, days, periods } }) {
    const { t } = useTranslation();
    const format = useFormat();
    const open = useOpenScreen();
    const isDriver = subjectType === 'driver';

    return (
        <ListRow
            icon={isDriver ? 'id-card' : 'truck'}
            onPress={() =>
                isDriver
                    ? open('Driver', { driverId: subjectId, tab: 'files' })
                    : open('Vehicle', { vehicleId: subjectId, tab: 'files' })
            }
            subtitle={periods
                .map(({ from, to }) => format.range(from, to))
                .join(' · ')}
            title={name}
            trailing={
                <Badge tone="soon">
                    {t('exports.missing.days', { count: days })}
                </Badge>
            }
        />
    );
}

const rowsOf = (items) =>
    items.map((item) => (
        <MissingRow item={item} key={`${item.subjectType} ${item.subjectId}`} />
    ));

/** The drivers and vehicles with the most days missing, and the rest in a sheet. */
export function MissingDays({ list }) {
    const { t } = useTranslation();
    const [isOpen, setIsOpen] = useState(false);
    const { total } = list.firstPage;

    if (total === 0)
        return <StepStatus isReady>{t('exports.missing.none')}</StepStatus>;

    return (
        <>
            <StepStatus>{t('exports.missing.title')}</StepStatus>
            <Rows>
                {rowsOf(list.items.slice(0, FIRST_ROWS))}
                {total > FIRST_ROWS && (
                    <ListRow
                        onPress={() => setIsOpen(true)}
                        title={t('exports.showAll', { total })}
                        tone="brand"
                    />
                )}
            </Rows>
            <Sheet
                onClose={() => setIsOpen(false)}
                open={isOpen}
                title={t('exports.missing.title')}
            >
                <Text variant="caption">{t('exports.missing.text')}</Text>
                <Rows>{rowsOf(list.items)}</Rows>
                {list.hasNextPage && (
                    <Button
                        icon="chevron-down"
                        loading={list.isFetchingNextPage}
                        onPress={list.loadMore}
                        variant="ghost"
                    >
                        {t('exports.missing.more')}
                    </Button>
                )}
            </Sheet>
        </>
    );
}
