import { useTranslation } from 'react-i18next';
import { Screen } from '../design-system';
import { UploadQueueBanner } from '../upload-queue/upload-queue-banner';

export default function HomeScreen() {
    const { t } = useTranslation();

    return (
        <Screen title={t('home.title')}>
            <UploadQueueBanner />
        </Screen>
    );
}
