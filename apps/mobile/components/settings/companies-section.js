import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { switchCompany, useMembership } from '../../lib/session';
import { ListRow, RowCard } from '../design-system';
import { CreateCompanySheet } from '../onboarding/create-company-sheet';
import { JoinCompanySheet } from '../onboarding/join-company-sheet';
import { Note, OptionCard } from './parts';
import { roleName } from './role-name';

export function CompaniesSection() {
    const { t } = useTranslation();
    const { company, memberships } = useMembership();
    const [sheet, setSheet] = useState(null);
    const close = () => setSheet(null);

    return (
        <>
            <OptionCard
                label={t('settings.companies.title')}
                options={memberships.map((membership) => ({
                    value: membership.companyId,
                    label: membership.company.name,
                    description: roleName(membership, t),
                    icon: 'building-2',
                }))}
                value={company.id}
                onChange={switchCompany}
            />
            <Note>{t('settings.companies.note')}</Note>
            <RowCard>
                <ListRow
                    icon="key-round"
                    title={t('auth.join.title')}
                    onPress={() => setSheet('join')}
                />
                <ListRow
                    icon="plus"
                    title={t('auth.create.title')}
                    onPress={() => setSheet('create')}
                />
            </RowCard>
            {sheet === 'join' && <JoinCompanySheet onClose={close} />}
            {sheet === 'create' && <CreateCompanySheet onClose={close} />}
        </>
    );
}
