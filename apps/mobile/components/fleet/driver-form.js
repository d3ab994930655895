import { routes } from '@tachomira/contract';
import { useTranslation } from 'react-i18next';
import { useApiMutation } from '../../lib/api';
import { SheetForm, useForm } from '../../lib/form';
import { Rows, SwitchRow, TextField, toast } from '../design-system';
import { changedFields, swapSheet } from '../roster';
import { Namesakes } from './namesakes';

function DriverForm({ driver, onSubmit, onNamesake, ...sheet }) {
    const { t } = useTranslation();
    const form = useForm({
        schema: routes.createDriver.body,
        initialValues: {
            fullName: driver?.fullName ?? '',
            cardNumber: driver?.cardNumber ?? '',
            internationalGoods: driver?.internationalGoods ?? false,
        },
        onSubmit: (body) => onSubmit(changedFields(body, form.initialValues)),
    });

    return (
        <SheetForm form={form} {...sheet}>
            <TextField
                autoCapitalize="words"
                autoComplete="off"
                autoFocus={!driver}
                label={t('fleet.form.name')}
                name="fullName"
            />
            {onNamesake && (
                <Namesakes name={form.values.fullName} onChoose={onNamesake} />
            )}
            <TextField
                autoCapitalize="characters"
                autoComplete="off"
                autoCorrect={false}
                hint={t('fleet.form.cardHint')}
                label={t('fleet.form.cardNumber')}
                name="cardNumber"
            />
            <Rows>
                <SwitchRow
                    onChange={(isOn) =>
                        form.setFieldValue('internationalGoods', isOn)
                    }
                    subtitle={t('fleet.form.internationalHint')}
                    title={t('fleet.form.international')}
                    value={form.values.internationalGoods}
                />
            </Rows>
        </SheetForm>
    );
}

/** `onAdded` gets the driver, and the params with which to open their detail. */
export function AddDriverSheet({ onAdded, onClose }) {
    const { t } = useTranslation();
    const create = useApiMutation(routes.createDriver);

    const invite = (driver) =>
        swapSheet(onClose, () => onAdded(driver, { sheet: 'invite' }));

    return (
        <DriverForm
            onClose={onClose}
            onNamesake={invite}
            onSubmit={async (body) =>
                invite(await create.mutateAsync({ body }))
            }
            submitLabel={t('fleet.invite.create')}
            title={t('fleet.add')}
        />
    );
}

export function EditDriverSheet({ driver, onClose }) {
    const { t } = useTranslation();
    const update = useApiMutation(routes.updateDriver);

    async function save(body) {
        await update.mutateAsync({ params: { id: driver.id }, body });
        toast(t('fleet.saved'));
        onClose();
    }

    return (
        <DriverForm
            driver={driver}
            onClose={onClose}
            onSubmit={save}
            title={t('fleet.edit')}
        />
    );
}
