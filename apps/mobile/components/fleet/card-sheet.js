import { useTranslation } from 'react-i18next';
import { Banner, FactRow, ListRow, Rows, Text } from '../design-system';
import { useCompanyFormat } from '../files/use-company-format';
import { DownloadSheet, dueText, expiryDeadline } from '../roster';

function ExpiryBanner({ notice }) {
    const { t } = useTranslation();
    const format = useCompanyFormat();
    const expiry = expiryDeadline(notice);
    const hasExpired = expiry.state === 'overdue';

    return (
        <Banner
            icon="calendar"
            title={dueText(expiry, { t, format })}
            tone={hasExpired ? 'bad' : 'soon'}
        >
            {t(hasExpired ? 'fleet.card.expired' : 'fleet.card.renew')}
        </Banner>
    );
}

export function CardSheet({ driver, onInvite, onClose }) {
    const { t } = useTranslation();
    const format = useCompanyFormat();
    const { cardNumber, cardExpiry, lastCardDownload } = driver;

    return (
        <DownloadSheet
            deadline={driver.deadlines[0]}
            eyebrow={driver.fullName}
            onClose={onClose}
            title={t('fleet.card.title')}
        >
            {driver.cardExpiryNotice && (
                <ExpiryBanner notice={driver.cardExpiryNotice} />
            )}
            <Text tone="muted">{t('fleet.card.duty')}</Text>
            <Rows>
                {cardNumber && (
                    <FactRow
                        isCode
                        label={t('files.facts.cardNumber')}
                        value={cardNumber}
                    />
                )}
                {lastCardDownload && (
                    <FactRow
                        label={t('fleet.lastDownload')}
                        value={format.dateTime(lastCardDownload)}
                    />
                )}
                {cardExpiry && (
                    <FactRow
                        label={t('fleet.card.validUntil')}
                        value={format.fullDate(cardExpiry)}
                    />
                )}
                {onInvite && (
                    <ListRow
                        icon="user-plus"
                        onPress={onInvite}
                        subtitle={t('fleet.invite.notJoined')}
                        title={t('fleet.invite.title')}
                    />
                )}
            </Rows>
        </DownloadSheet>
    );
}
