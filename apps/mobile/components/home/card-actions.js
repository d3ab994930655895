import { useTranslation } from 'react-i18next';
import { useOpenScreen } from '../../lib/navigation';
import { Banner, Button, ButtonRow, EmptyState } from '../design-system';

const ACTIONS = {
    Roadside: { icon: 'shield-check', label: 'home.roadside' },
    ReadCard: { icon: 'usb', label: 'home.readCard' },
    Upload: { icon: 'upload', label: 'home.upload' },
};

export function OpenButton({ screen, ...button }) {
    const { t } = useTranslation();
    const open = useOpenScreen();
    const { icon, label } = ACTIONS[screen];

    return (
        <Button icon={icon} onPress={() => open(screen)} {...button}>
            {t(label)}
        </Button>
    );
}

export function AddDataButtons() {
    return (
        <ButtonRow>
            <OpenButton screen="ReadCard" variant="secondary" />
            <OpenButton screen="Upload" variant="secondary" />
        </ButtonRow>
    );
}

export function OutOfDate() {
    const { t } = useTranslation();
    const open = useOpenScreen();

    return (
        <Banner
            action={{
                label: t('home.stale.read'),
                onPress: () => open('ReadCard'),
            }}
            icon="id-card"
            title={t('home.stale.title')}
            tone="soon"
        >
            {t('home.stale.message')}
        </Banner>
    );
}

export function NoCardData({ message }) {
    const { t } = useTranslation();

    return (
        <EmptyState
            icon="id-card"
            message={message ?? t('home.empty.message')}
            title={t('home.empty.title')}
        >
            <OpenButton screen="ReadCard" size="lg" />
            <OpenButton screen="Upload" variant="secondary" />
        </EmptyState>
    );
}
