import { routes } from '@tachomira/contract';
import { useTranslation } from 'react-i18next';
import { SheetForm, useForm } from '../../lib/form';
import { TextField } from '../design-system';

export function NameSheet({ title, name = '', onSave, onClose }) {
    const { t } = useTranslation();
    const form = useForm({
        schema: routes.createRemoteSource.body,
        initialValues: { name },
        async onSubmit(body) {
            await onSave(body);
            onClose();
        },
    });

    return (
        <SheetForm form={form} title={title} onClose={onClose}>
            <TextField
                name="name"
                label={t('remote.name')}
                hint={t('remote.nameHint')}
            />
        </SheetForm>
    );
}
