import {
    cardExpiryNotice,
    dateOf,
    deadlineFor,
    toMinutes,
} from '@tachomira/hours';
import { useTranslation } from 'react-i18next';
import {
    Badge,
    DeadlineBadge,
    ListRow,
    RowCard,
    useFormat,
} from '../design-system';
import { DailyRestRow, WeeklyRestRow } from './rest-rows';

/** What falls due: the rests by the phone's clock, and the card by the company's calendar. */
export function DueCard({ timeline, outlook }) {
    const { t } = useTranslation();
    const format = useFormat();
    const {
        driver,
        lastCardDownload,
        options: { timeZone },
    } = timeline;
    const { now } = outlook;
    const download = deadlineFor(
        'card_download',
        lastCardDownload && toMinutes(lastCardDownload),
        now,
        timeZone,
    );
    const expiry = cardExpiryNotice(driver.cardExpiry, dateOf(now, timeZone));
    const hasExpired = expiry?.state === 'overdue';
    const isStale = outlook.freshness === 'stale';
    const rests = [
        <DailyRestRow key="daily" outlook={outlook} />,
        <WeeklyRestRow key="weekly" outlook={outlook} />,
    ];

    return (
        <RowCard>
            {!isStale && rests}
            <ListRow
                icon="id-card"
                subtitle={
                    download.dueAt
                        ? t('home.card.due', {
                              date: format.date(download.dueAt),
                          })
                        : t('home.card.never')
                }
                title={t('home.card.download')}
                trailing={
                    <DeadlineBadge deadline={download} timeZone={timeZone} />
                }
            />
            {expiry && (
                <ListRow
                    icon="calendar"
                    subtitle={t(
                        hasExpired ? 'home.card.expired' : 'home.card.expires',
                        { date: format.date(expiry.dueAt) },
                    )}
                    title={t('home.card.expiry')}
                    trailing={
                        hasExpired ? (
                            <Badge icon="circle-alert" tone="bad">
                                {t('home.card.hasExpired')}
                            </Badge>
                        ) : (
                            <DeadlineBadge
                                deadline={expiry}
                                timeZone={timeZone}
                            />
                        )
                    }
                />
            )}
            {isStale && rests}
        </RowCard>
    );
}
