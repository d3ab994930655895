import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
    Badge,
    Banner,
    Button,
    EmptyState,
    Icon,
    ListRow,
    RowCard,
    joinFacts,
    joinLines,
    useFormat,
} from '../design-system';
import { describeEvent } from './describe-event';
import { EventSheet } from './event-sheet';

function EventRow({ event, names, timeZone, onPress }) {
    const { t } = useTranslation();
    const format = useFormat(timeZone);
    const { icon, title, lasted, topSpeed } = describeEvent(event, {
        t,
        format,
    });
    const when = joinFacts(
        format.dateTime(event.start),
        lasted,
        event.unverified && t('analysis.unverified.mark'),
    );

    return (
        <ListRow
            leading={
                <Icon
                    color={event.group === 'tampering' ? 'bad' : 'muted'}
                    name={icon}
                />
            }
            onPress={onPress}
            subtitle={joinLines(when, event[names])}
            title={title}
            trailing={topSpeed && <Badge tone="soon">{topSpeed}</Badge>}
        />
    );
}

/** A card for each group, in the server's order. Each row also shows the field that `names` says. */
export function EventList({ events, showsAll, onShowAll, ...row }) {
    const { t } = useTranslation();
    const [openEvent, setOpenEvent] = useState(null);
    const groups = [...new Set(events.items.map(({ group }) => group))];

    return (
        <>
            {showsAll && (
                <Banner
                    action={{
                        label: t('events.showRange'),
                        onPress: () => onShowAll(false),
                    }}
                    icon="calendar"
                >
                    {t('events.showingAll')}
                </Banner>
            )}
            {groups.length === 0 && (
                <EmptyState
                    icon="circle-check"
                    message={
                        showsAll
                            ? t('events.empty.all')
                            : t('events.empty.range')
                    }
                    title={t('events.empty.title')}
                    tone="neutral"
                />
            )}
            {groups.map((group) => (
                <RowCard key={group} title={t(`events.groups.${group}`)}>
                    {events.items
                        .filter((event) => event.group === group)
                        .map((event) => (
                            <EventRow
                                event={event}
                                key={`${event.start} ${event.code}`}
                                onPress={() => setOpenEvent(event)}
                                {...row}
                            />
                        ))}
                </RowCard>
            ))}
            {events.hasNextPage && (
                <Button
                    loading={events.isFetchingNextPage}
                    onPress={events.loadMore}
                    variant="secondary"
                >
                    {t('events.more')}
                </Button>
            )}
            {!showsAll && !events.hasNextPage && (
                <Button
                    onPress={() => onShowAll(true)}
                    size="sm"
                    variant="ghost"
                >
                    {t('events.showAll')}
                </Button>
            )}
            {openEvent && (
                <EventSheet
                    event={openEvent}
                    onClose={() => setOpenEvent(null)}
                    timeZone={row.timeZone}
                />
            )}
        </>
    );
}
