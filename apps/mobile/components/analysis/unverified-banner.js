import { useTranslation } from 'react-i18next';
import { useOpenScreen } from '../../lib/navigation';
import { Banner } from '../design-system';

/** Says why the marked days cannot be trusted, and leads to the files behind them. */
export function UnverifiedBanner({ files }) {
    const { t } = useTranslation();
    const open = useOpenScreen();
    const count = files.length;
    if (count === 0) return null;

    const isInvalid = files.some(({ signature }) => signature === 'invalid');
    const showFiles = () =>
        count === 1
            ? open('File', { fileId: files[0].id })
            : open('Files', { filter: 'untrusted' });

    return (
        <Banner
            action={{
                label: t('analysis.unverified.details'),
                onPress: showFiles,
            }}
            icon="shield-alert"
            title={t('analysis.unverified.title', { count })}
            tone="soon"
        >
            {isInvalid
                ? t('analysis.unverified.invalid')
                : t('analysis.unverified.unverifiable')}
        </Banner>
    );
}
