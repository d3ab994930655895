import { routes } from '@tachomira/contract';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useApiList } from '../../lib/api';
import { useOpenScreen } from '../../lib/navigation';
import {
    Button,
    Card,
    ListRow,
    QueryState,
    Rows,
    SearchableList,
    Text,
} from '../design-system';
import { useCompanyFormat } from '../files/use-company-format';
import { InviteSheet } from '../fleet/invite-sheet';
import { ManagerInvites } from './manager-invites';
import { Note } from './parts';

function DriverInvite({ driver }) {
    const { t } = useTranslation();
    const format = useCompanyFormat();
    const [isOpen, setIsOpen] = useState(false);
    const { fullName, inviteCode, inviteExpiresAt } = driver;

    const code = inviteCode && (
        <>
            <Text tone="text" variant="mono">
                {inviteCode}
            </Text>
            {' · '}
            {t('settings.invites.validUntil', {
                date: format.date(inviteExpiresAt),
            })}
        </>
    );

    return (
        <>
            <ListRow
                title={fullName}
                subtitle={code || t('settings.invites.noCode')}
                onPress={() => setIsOpen(true)}
            />
            {isOpen && (
                <InviteSheet driver={driver} onClose={() => setIsOpen(false)} />
            )}
        </>
    );
}

const renderDrivers = (drivers) => (
    <Rows>
        {drivers.map((driver) => (
            <DriverInvite key={driver.id} driver={driver} />
        ))}
    </Rows>
);

function DriverInvites() {
    const { t } = useTranslation();
    const open = useOpenScreen();

    return (
        <Card title={t('settings.people.driver')}>
            <Text tone="muted">{t('settings.invites.driversNote')}</Text>
            <SearchableList
                route={routes.listDrivers}
                query={{ sort: 'name' }}
                isWanted={({ userId }) => !userId}
            >
                {renderDrivers}
            </SearchableList>
            <Button
                variant="secondary"
                icon="users"
                className="wide:self-start"
                onPress={() => open('Fleet')}
            >
                {t('settings.invites.openFleet')}
            </Button>
        </Card>
    );
}

export function InvitesSection() {
    const { t } = useTranslation();
    const invites = useApiList(routes.listManagerInvites);

    return (
        <QueryState query={invites}>
            {() => (
                <>
                    <ManagerInvites invites={invites} />
                    <Note>{t('settings.invites.note')}</Note>
                    <DriverInvites />
                </>
            )}
        </QueryState>
    );
}
