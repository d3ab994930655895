import { routes } from '@tachomira/contract';
import { useTranslation } from 'react-i18next';
import { useApiMutation } from '../../lib/api';
import { SheetForm, useForm } from '../../lib/form';
import { DateField, Text, TextField, toast, useFormat } from '../design-system';
import { changedFields } from '../roster';

const CODE_INPUT = {
    autoCapitalize: 'characters',
    autoComplete: 'off',
    autoCorrect: false,
};

function CalibrationField({ vehicle }) {
    const { t } = useTranslation();
    const format = useFormat();
    const inFiles = vehicle?.fileCalibration;

    return (
        <DateField
            hint={
                inFiles
                    ? t('vehicles.form.calibrationInFiles', {
                          date: format.fullDate(inFiles),
                      })
                    : t('vehicles.form.calibrationHint')
            }
            label={t('vehicles.lastCalibration')}
            max={format.isoDate(new Date())}
            name="lastCalibration"
            optional
        />
    );
}

function VehicleForm({ vehicle, onSubmit, ...sheet }) {
    const { t } = useTranslation();
    const form = useForm({
        schema: routes.createVehicle.body,
        initialValues: {
            plate: vehicle?.plate ?? '',
            vin: vehicle?.vin ?? '',
            tachoSerial: vehicle?.tachoSerial ?? '',
            lastCalibration: vehicle?.lastCalibration ?? '',
        },
        onSubmit: (body) => onSubmit(changedFields(body, form.initialValues)),
    });

    return (
        <SheetForm form={form} {...sheet}>
            <TextField
                autoFocus={!vehicle}
                label={t('vehicles.plate')}
                name="plate"
                {...CODE_INPUT}
            />
            <TextField
                hint={t('vehicles.form.vinHint')}
                label={t('vehicles.vin')}
                name="vin"
                {...CODE_INPUT}
            />
            <TextField
                hint={t('vehicles.form.serialHint')}
                label={t('vehicles.serial')}
                name="tachoSerial"
                {...CODE_INPUT}
            />
            <CalibrationField vehicle={vehicle} />
        </SheetForm>
    );
}

function useSave({ id }, onSaved) {
    const { t } = useTranslation();
    const update = useApiMutation(routes.updateVehicle);

    return async (body) => {
        await update.mutateAsync({ params: { id }, body });
        toast(t('fleet.saved'));
        onSaved();
    };
}

export function AddVehicleSheet({ onAdded, onClose }) {
    const { t } = useTranslation();
    const create = useApiMutation(routes.createVehicle);

    async function add(body) {
        const vehicle = await create.mutateAsync({ body });
        onClose();
        onAdded(vehicle);
    }

    return (
        <VehicleForm
            onClose={onClose}
            onSubmit={add}
            submitLabel={t('vehicles.add')}
            title={t('vehicles.add')}
        />
    );
}

export function EditVehicleSheet({ vehicle, onClose }) {
    const { t } = useTranslation();
    const save = useSave(vehicle, onClose);

    return (
        <VehicleForm
            onClose={onClose}
            onSubmit={save}
            title={t('vehicles.edit')}
            vehicle={vehicle}
        />
    );
}

export function CalibrationSheet({ vehicle, onClose }) {
    const { t } = useTranslation();
    const form = useForm({
        schema: routes.updateVehicle.body,
        initialValues: { lastCalibration: vehicle.lastCalibration ?? '' },
        onSubmit: useSave(vehicle, onClose),
    });

    return (
        <SheetForm
            eyebrow={vehicle.plate}
            form={form}
            onClose={onClose}
            title={t('vehicles.calibration.title')}
        >
            <Text tone="muted">{t('vehicles.calibration.duty')}</Text>
            <CalibrationField vehicle={vehicle} />
        </SheetForm>
    );
}
