import { routes } from '@tachomira/contract';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { errorMessage, useApiMutation } from '../../lib/api';
import {
    Banner,
    Button,
    ButtonRow,
    ConfirmSheet,
    CopyValue,
    Sheet,
    Text,
} from '../design-system';
import { useCompanyFormat } from '../files/use-company-format';
import { ShareInvite } from './share-invite';

export function InviteSheet({ driver, onClose }) {
    const { t } = useTranslation();
    const format = useCompanyFormat();
    const renewal = useApiMutation(routes.renewDriverInvite);
    const [isAsking, setIsAsking] = useState(false);
    const { id, fullName: name, inviteCode, inviteExpiresAt } = driver;
    const request = { params: { id } };
    const sheet = {
        open: true,
        eyebrow: name,
        title: t('fleet.invite.title'),
        onClose,
    };

    if (driver.userId) {
        return (
            <Sheet {...sheet}>
                <Banner tone="ok">{t('fleet.invite.joined', { name })}</Banner>
            </Sheet>
        );
    }
    if (!inviteCode) {
        const create = (
            <Button
                loading={renewal.isPending}
                onPress={() => renewal.mutate(request)}
            >
                {t('fleet.invite.create')}
            </Button>
        );
        return (
            <Sheet {...sheet} footer={create}>
                <Text>{t('fleet.invite.none')}</Text>
                {renewal.error && (
                    <Banner tone="bad">{errorMessage(renewal.error, t)}</Banner>
                )}
            </Sheet>
        );
    }

    const buttons = (
        <ButtonRow>
            <Button
                icon="refresh-cw"
                onPress={() => setIsAsking(true)}
                variant="secondary"
            >
                {t('fleet.invite.replace')}
            </Button>
            <ShareInvite code={inviteCode} expiresAt={inviteExpiresAt} />
        </ButtonRow>
    );

    return (
        <Sheet {...sheet} footer={buttons}>
            <CopyValue
                label={t('fleet.invite.validUntil', {
                    date: format.date(inviteExpiresAt),
                })}
                large
                value={inviteCode}
            />
            <Text tone="muted">{t('fleet.invite.how')}</Text>
            <ConfirmSheet
                confirmLabel={t('fleet.invite.replace')}
                destructive={false}
                message={t('fleet.invite.replaceText', { code: inviteCode })}
                onClose={() => setIsAsking(false)}
                onConfirm={() => renewal.mutateAsync(request)}
                open={isAsking}
                title={t('fleet.invite.replaceTitle')}
            />
        </Sheet>
    );
}
