import { useTranslation } from 'react-i18next';
import { useOpenScreen } from '../../lib/navigation';
import { Button, EmptyState } from '../design-system';

export function EmptyRoster({ kind: { area, icon }, filter, isSearch }) {
    const { t } = useTranslation();
    const open = useOpenScreen();

    if (isSearch) {
        return (
            <EmptyState
                icon="search"
                message={t(`${area}.noMatch.text`)}
                title={t(`${area}.noMatch.title`)}
                tone="neutral"
            />
        );
    }
    if (filter !== 'all') {
        return (
            <EmptyState
                icon="circle-check"
                title={t(`fleet.none.${filter}`)}
                tone="ok"
            />
        );
    }
    return (
        <EmptyState
            icon={icon}
            message={t(`${area}.empty.text`)}
            title={t(`${area}.empty.title`)}
        >
            <Button
                icon="upload"
                onPress={() => open('Upload')}
                variant="secondary"
            >
                {t('fleet.uploadFiles')}
            </Button>
        </EmptyState>
    );
}
