import { routes } from '@tachomira/contract';
import { useTranslation } from 'react-i18next';
import { callApi } from '../../lib/api';
import { SheetForm, useForm } from '../../lib/form';
import { enterCompany } from '../../lib/session';
import { SelectField, TextField, useFormat } from '../design-system';
import { useCountryOptions, useDevicePlace } from './places';

export function CreateCompanySheet({ initialValues, onClose }) {
    const { t } = useTranslation();
    const format = useFormat();
    const place = useDevicePlace();
    const form = useForm({
        schema: routes.createCompany.body,
        initialValues: { name: '', ...place, ...initialValues },
        async onSubmit(body) {
            enterCompany(await callApi(routes.createCompany, { body }));
            onClose();
        },
    });

    return (
        <SheetForm
            form={form}
            title={t('auth.create.title')}
            submitLabel={t('auth.create.submit')}
            onClose={onClose}
        >
            <TextField
                name="name"
                label={t('settings.company.name')}
                autoComplete="organization"
                autoCapitalize="words"
            />
            <SelectField
                name="country"
                label={t('settings.company.country')}
                hint={t('auth.create.zoneHint', { zone: format.zoneName() })}
                options={useCountryOptions(place.country)}
            />
        </SheetForm>
    );
}
