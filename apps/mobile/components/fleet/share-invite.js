import { setStringAsync } from 'expo-clipboard';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, Share } from 'react-native';
import { SERVER_URL } from '../../lib/config';
import { useMembership } from '../../lib/session';
import { Button } from '../design-system';
import { useCompanyFormat } from '../files/use-company-format';

const canShare = Platform.OS !== 'web' || 'share' in navigator;

/** Hands a whole invitation to the share sheet, or to the clipboard in a browser that has none. */
export function ShareInvite({ code, expiresAt }) {
    const { t } = useTranslation();
    const format = useCompanyFormat();
    const [copied, setCopied] = useState(null);
    const message = t('fleet.invite.message', {
        company: useMembership().company.name,
        url: SERVER_URL || globalThis.location?.origin,
        code,
        date: format.fullDate(expiresAt),
    });

    async function copy() {
        if (await setStringAsync(message)) setCopied(message);
    }

    async function share() {
        try {
            await Share.share({ message });
        } catch (error) {
            const wasClosed = error.name === 'AbortError';
            if (!wasClosed) await copy();
        }
    }

    const isCopied = copied === message;
    if (canShare && !isCopied) {
        return (
            <Button icon="share" onPress={share}>
                {t('fleet.invite.share')}
            </Button>
        );
    }
    return (
        <Button icon={isCopied ? 'check' : 'copy'} onPress={copy}>
            {isCopied ? t('common.copied') : t('fleet.invite.copy')}
        </Button>
    );
}
