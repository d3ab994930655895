import { useTranslation } from 'react-i18next';
import { useCanOpen, useOpenScreen } from '../../lib/navigation';
import { Button } from '../design-system';

/** Takes a manager to the setting that would lift this infraction. */
export function InternationalLink({ infraction, onLeave }) {
    const { t } = useTranslation();
    const open = useOpenScreen();
    const canOpen = useCanOpen();
    const { driverId, liftedByInternationalGoods } = infraction;
    if (!liftedByInternationalGoods || !driverId || !canOpen('Driver'))
        return null;

    function editDriver() {
        onLeave();
        open('Driver', { driverId, sheet: 'edit' }, { merge: true });
    }

    return (
        <Button
            icon="pencil"
            onPress={editDriver}
            size="sm"
            variant="secondary"
        >
            {t('fleet.edit')}
        </Button>
    );
}
