import { setStringAsync } from 'expo-clipboard';
import { useTranslation } from 'react-i18next';
import { Platform, Share } from 'react-native';
import { SERVER_URL } from '../../lib/config';
import { useMembership } from '../../lib/session';
import { Button, toast } from '../design-system';
import { useCompanyFormat } from '../files/use-company-format';

const canShare = Platform.OS !== 'web' || 'share' in navigator;

/** Hands a whole invitation to the share sheet, or to the clipboard in a browser that has none. */
export function ShareInvite({ driver }) {
    const { t } = useTranslation();
    const format = useCompanyFormat();
    const message = t('fleet.invite.message', {
        company: useMembership().company.name,
        url: SERVER_URL || globalThis.location?.origin,
        code: driver.inviteCode,
        date: format.fullDate(driver.inviteExpiresAt),
    });

    async function copy() {
        if (await setStringAsync(message)) toast(t('common.copied'));
    }

    async function share() {
        try {
            await Share.share({ message });
        } catch (error) {
            const wasClosed = error.name === 'AbortError';
            if (!wasClosed) await copy();
        }
    }

    return canShare ? (
        <Button icon="share" onPress={share}>
            {t('fleet.invite.share')}
        </Button>
    ) : (
        <Button icon="copy" onPress={copy}>
            {t('fleet.invite.copy')}
        </Button>
    );
}
