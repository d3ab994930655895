import { useTranslation } from 'react-i18next';
import { useOpenScreen } from '../../lib/navigation';
import { Button, EmptyState } from '../design-system';

export function NoFiles() {
    const { t } = useTranslation();
    const open = useOpenScreen();

    return (
        <EmptyState
            icon="folder"
            title={t('files.empty.title')}
            message={t('files.empty.text')}
        >
            <Button
                variant="secondary"
                icon="plus"
                onPress={() => open('Upload')}
            >
                {t('files.upload.pickTitle')}
            </Button>
        </EmptyState>
    );
}
