import { useTranslation } from 'react-i18next';
import { FactRow, Rows, Sheet } from '../design-system';
import { useCompanyFormat } from '../files/use-company-format';

export function DetailsSheet({ vehicle, onClose }) {
    const { t } = useTranslation();
    const format = useCompanyFormat();
    const unknown = t('vehicles.unknown');
    const dated = (at) => (at ? format.fullDate(at) : unknown);
    const { tachoSerial } = vehicle;

    return (
        <Sheet
            eyebrow={vehicle.plate}
            onClose={onClose}
            open
            title={t('vehicles.details')}
        >
            <Rows>
                <FactRow isCode label={t('vehicles.vin')} value={vehicle.vin} />
                <FactRow
                    isCode={Boolean(tachoSerial)}
                    label={t('vehicles.serial')}
                    value={tachoSerial ?? unknown}
                />
                <FactRow
                    label={t('vehicles.lastCalibration')}
                    value={dated(vehicle.lastCalibration)}
                />
                <FactRow
                    label={t('fleet.lastDownload')}
                    value={dated(vehicle.lastVuDownload)}
                />
            </Rows>
        </Sheet>
    );
}
