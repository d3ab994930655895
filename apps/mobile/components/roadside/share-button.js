import { createFormat } from '@tachomira/locales';
import { useTranslation } from 'react-i18next';
import { shareText } from '../../lib/save-file';
import { Button, toast, useDeviceTimeZone } from '../design-system';
import { writeSummary } from './summary';

export function ShareButton({ driver, check, now }) {
    const { t, i18n } = useTranslation();
    const timeZone = useDeviceTimeZone();

    function share() {
        // Given no present, the format writes the year in every date, as a document should.
        const format = createFormat({ language: i18n.language, timeZone, t });
        const title = t('roadside.title');

        shareText({
            name: `${title} ${check.recent.to}.txt`,
            title,
            text: writeSummary({ driver, check, now }, { t, format }),
        }).catch(() => toast(t('roadside.shareFailed'), { tone: 'bad' }));
    }

    return (
        <Button icon="share" onPress={share} size="lg">
            {t('roadside.share')}
        </Button>
    );
}
