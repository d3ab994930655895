import { routes } from '@tachomira/contract';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { callApi } from '../../lib/api';
import { forgetCompany } from '../../lib/session';
import { CheckRow, ConfirmSheet, Rows, toast } from '../design-system';
import { KeepingDuty } from './keeping-duty';

export function DeleteCompanySheet({ company, onClose }) {
    const { t } = useTranslation();
    const [isUnderstood, setIsUnderstood] = useState(false);

    async function remove() {
        await callApi(routes.deleteCompany, { companyId: company.id });
        forgetCompany(company.id);
        toast(t('settings.deleteCompany.done', { company: company.name }));
    }

    return (
        <ConfirmSheet
            open
            title={t('settings.deleteCompany.question', {
                company: company.name,
            })}
            message={t('settings.deleteCompany.message')}
            confirmLabel={t('settings.deleteCompany.title')}
            disabled={!isUnderstood}
            onConfirm={remove}
            onClose={onClose}
        >
            <KeepingDuty company={company} />
            <Rows>
                <CheckRow
                    title={t('settings.deleteCompany.understood')}
                    value={isUnderstood}
                    onChange={setIsUnderstood}
                />
            </Rows>
        </ConfirmSheet>
    );
}
