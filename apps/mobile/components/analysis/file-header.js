import { routes } from '@tachomira/contract';
import { useTranslation } from 'react-i18next';
import { useApiQuery } from '../../lib/api';
import { useOpenScreen } from '../../lib/navigation';
import { Banner, ListRow, RowCard, SelectRow } from '../design-system';
import { AssignFile } from '../files/assign-file';

const DRIVER_SLOT = '';

/** The one warning with which nothing is missing from the days shown. */
const HARMLESS = 'stray_bytes';

/** Names the file that is analysed, and what it lacks. For a vehicle's, it also picks whose activity shows. */
export function FileHeader({ fileId, cardNumber, onChange }) {
    const { t } = useTranslation();
    const open = useOpenScreen();
    const { data: file } = useApiQuery(routes.getFile, {
        params: { id: fileId },
    });
    if (!file) return null;

    const isVehicle = file.kind === 'vehicle';
    const losses = file.warnings
        .filter((code) => code !== HARMLESS)
        .map((code) => t(`errors.warnings.${code}`));
    const drivers = file.cards.map((card) => ({
        value: card.cardNumber,
        label: card.holderName || card.cardNumber,
        description: card.cardNumber,
    }));

    return (
        <>
            <RowCard>
                <ListRow
                    icon={isVehicle ? 'truck' : 'id-card'}
                    onPress={() => open('File', { fileId })}
                    subtitle={t('analysis.file.alone', { name: file.name })}
                    title={
                        file.holderName ||
                        file.plate ||
                        file.vin ||
                        file.cardNumber
                    }
                />
                {isVehicle && drivers.length > 0 && (
                    <SelectRow
                        icon="user"
                        onChange={(chosen) =>
                            onChange({ cardNumber: chosen || undefined })
                        }
                        options={[
                            {
                                value: DRIVER_SLOT,
                                label: t('analysis.file.driverSlot'),
                            },
                            ...drivers,
                        ]}
                        title={t('analysis.file.driver')}
                        value={cardNumber ?? DRIVER_SLOT}
                    />
                )}
            </RowCard>
            <AssignFile file={file} />
            {losses.length > 0 && (
                <Banner tone="soon">{losses.join(' ')}</Banner>
            )}
        </>
    );
}
