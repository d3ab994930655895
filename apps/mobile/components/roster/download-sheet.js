import { describeDeadline } from '@tachomira/locales';
import { useTranslation } from 'react-i18next';
import { useOpenScreen } from '../../lib/navigation';
import { Button, ButtonRow, Sheet, Text } from '../design-system';
import { useCompanyFormat } from '../files/use-company-format';

/** Explains a download that is wanted, and leads to the ways of bringing the file in. */
export function DownloadSheet({ deadline, onClose, children, ...header }) {
    const { t } = useTranslation();
    const format = useCompanyFormat();
    const open = useOpenScreen();

    function leaveFor(screen) {
        onClose();
        open(screen);
    }

    const buttons = (
        <ButtonRow>
            {deadline?.kind === 'card_download' && (
                <Button
                    icon="usb"
                    onPress={() => leaveFor('ReadCard')}
                    variant="secondary"
                >
                    {t('files.readCard')}
                </Button>
            )}
            <Button icon="upload" onPress={() => leaveFor('Upload')}>
                {t('files.upload.title')}
            </Button>
        </ButtonRow>
    );

    return (
        <Sheet footer={buttons} onClose={onClose} open {...header}>
            {deadline && (
                <Text variant="strong">
                    {describeDeadline(deadline, { t, format })}
                </Text>
            )}
            {children}
        </Sheet>
    );
}
