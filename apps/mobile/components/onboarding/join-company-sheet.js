import { INVITE_CODE_LENGTH, routes } from '@tachomira/contract';
import { useTranslation } from 'react-i18next';
import { callApi } from '../../lib/api';
import { SheetForm, useForm } from '../../lib/form';
import { enterCompany } from '../../lib/session';
import { CodeField } from '../auth/fields';
import { toast } from '../design-system';

export function JoinCompanySheet({ onClose }) {
    const { t } = useTranslation();
    const form = useForm({
        schema: routes.redeemInvite.body,
        initialValues: { code: '' },
        errorFields: { invite_not_found: 'code', already_member: 'code' },
        async onSubmit(body) {
            const joined = await callApi(routes.redeemInvite, { body });
            enterCompany(joined);
            onClose();
            toast(t('auth.join.done', { company: joined.company.name }));
        },
    });

    return (
        <SheetForm
            form={form}
            title={t('auth.join.title')}
            submitLabel={t('auth.join.submit')}
            onClose={onClose}
        >
            <CodeField
                label={t('auth.join.code')}
                hint={t('auth.join.hint', { length: INVITE_CODE_LENGTH })}
            />
        </SheetForm>
    );
}
