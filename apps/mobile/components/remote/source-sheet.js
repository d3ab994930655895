import { routes } from '@tachomira/contract';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useApiMutation } from '../../lib/api';
import {
    Banner,
    Button,
    ButtonRow,
    ConfirmSheet,
    Sheet,
} from '../design-system';
import { Note } from '../settings/parts';
import { ConnectionDetails } from './connection-details';
import { Failures } from './failures';
import { NameSheet } from './name-sheet';
import { useLastDelivery } from './source-state';

export function SourceSheet({ source, onClose }) {
    const { t } = useTranslation();
    const lastDelivery = useLastDelivery(source);
    const [action, setAction] = useState(null);
    const rename = useApiMutation(routes.renameRemoteSource);
    const revoke = useApiMutation(routes.revokeRemoteSource);
    const params = { id: source.id };

    const buttons = (
        <ButtonRow>
            <Button
                variant="secondary"
                icon="pencil"
                onPress={() => setAction('rename')}
            >
                {t('remote.rename')}
            </Button>
            <Button variant="danger" onPress={() => setAction('revoke')}>
                {t('remote.revoke.action')}
            </Button>
        </ButtonRow>
    );

    return (
        <Sheet
            open
            eyebrow={lastDelivery}
            title={source.name}
            footer={buttons}
            onClose={onClose}
        >
            {source.silent && (
                <Banner tone="soon" icon="clock">
                    {t('remote.silentAdvice')}
                </Banner>
            )}
            <Failures failures={source.failures} />
            <ConnectionDetails source={source} />
            <Note>{t('remote.lostSecret')}</Note>
            {action === 'rename' && (
                <NameSheet
                    title={t('remote.rename')}
                    name={source.name}
                    onSave={(body) => rename.mutateAsync({ params, body })}
                    onClose={() => setAction(null)}
                />
            )}
            <ConfirmSheet
                open={action === 'revoke'}
                title={t('remote.revoke.question', { name: source.name })}
                message={t('remote.revoke.message')}
                confirmLabel={t('remote.revoke.confirm')}
                onConfirm={() => revoke.mutateAsync({ params })}
                onClose={() => setAction(null)}
            />
        </Sheet>
    );
}
