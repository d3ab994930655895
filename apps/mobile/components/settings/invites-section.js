import { routes } from '@tachomira/contract';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { errorMessage, useApiList, useApiMutation } from '../../lib/api';
import { useOpenScreen } from '../../lib/navigation';
import {
    Banner,
    Button,
    Card,
    ConfirmSheet,
    CopyValue,
    IconButton,
    QueryState,
    SearchableList,
    Text,
    useFormat,
} from '../design-system';
import { Note } from './parts';

function DriverInvites() {
    const { t } = useTranslation();
    const open = useOpenScreen();

    const renderCodes = (drivers) =>
        drivers.map(({ id, fullName, inviteCode }) => (
            <CopyValue key={id} label={fullName} value={inviteCode} />
        ));

    return (
        <Card title={t('settings.invites.drivers')}>
            <Text tone="muted">{t('settings.invites.driversNote')}</Text>
            <SearchableList
                route={routes.listDrivers}
                query={{ sort: 'name' }}
                isWanted={({ inviteCode }) => inviteCode}
            >
                {renderCodes}
            </SearchableList>
            <Button
                variant="secondary"
                icon="users"
                className="wide:self-start"
                onPress={() => open('Fleet')}
            >
                {t('settings.invites.openFleet')}{' '}
            </Button>
        </Card>
    );
}

function ManagerInvites() {
    const { t } = useTranslation();
    const format = useFormat();
    const invites = useApiList(routes.listManagerInvites);
    const create = useApiMutation(routes.createManagerInvite);
    const withdraw = useApiMutation(routes.deleteManagerInvite);
    const [withdrawing, setWithdrawing] = useState(null);

    const renderCode = (invite) => (
        <View key={invite.id} className="flex-row items-center gap-2">
            <View className="flex-1">
                <CopyValue
                    label={t('settings.invites.validUntil', {
                        date: format.date(invite.expiresAt),
                    })}
                    value={invite.code}
                />
            </View>
            <IconButton
                icon="trash-2"
                variant="ghost"
                label={t('settings.invites.withdraw')}
                onPress={() => setWithdrawing(invite)}
            />
        </View>
    );

    return (
        <Card title={t('settings.invites.managers')}>
            <Text tone="muted">{t('settings.invites.managersNote')}</Text>
            <QueryState query={invites}>
                {() => invites.items.map(renderCode)}
            </QueryState>
            {create.error && (
                <Banner tone="bad">{errorMessage(create.error, t)}</Banner>
            )}
            <Button
                variant="secondary"
                icon="user-plus"
                className="wide:self-start"
                loading={create.isPending}
                onPress={() => create.mutate()}
            >
                {t('settings.invites.inviteManager')}
            </Button>
            <ConfirmSheet
                open={Boolean(withdrawing)}
                title={t('settings.invites.withdrawQuestion', {
                    code: withdrawing?.code,
                })}
                message={t('settings.invites.withdrawMessage')}
                confirmLabel={t('settings.invites.withdraw')}
                onConfirm={() =>
                    withdraw.mutateAsync({ params: { id: withdrawing.id } })
                }
                onClose={() => setWithdrawing(null)}
            />
        </Card>
    );
}

export function InvitesSection() {
    const { t } = useTranslation();

    return (
        <>
            <ManagerInvites />
            <DriverInvites />
            <Note>{t('settings.invites.note')}</Note>
        </>
    );
}
