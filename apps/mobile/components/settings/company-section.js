import { routes } from '@tachomira/contract';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { callApi } from '../../lib/api';
import { forgetCompany, useMembership } from '../../lib/session';
import {
    ConfirmSheet,
    ListRow,
    RowCard,
    SelectRow,
    useFormat,
} from '../design-system';
import { useCountryOptions, useTimeZoneOptions } from '../onboarding/places';
import { AlsoDriveSheet } from './also-drive-sheet';
import { DeleteCompanySheet } from './delete-company-sheet';
import { Note } from './parts';
import { roleName } from './role-name';
import { TextSetting } from './text-setting';
import { useCompanySetting } from './use-setting';

function EditableDetails() {
    const { t } = useTranslation();
    const [company, change] = useCompanySetting();

    return (
        <RowCard>
            <TextSetting
                icon="building-2"
                route={routes.updateCompany}
                name="name"
                label={t('settings.company.name')}
                title={t('settings.company.rename')}
                value={company.name}
            />
            <SelectRow
                icon="globe"
                title={t('settings.company.country')}
                options={useCountryOptions(company.country)}
                value={company.country}
                onChange={(country) => change({ country })}
            />
            <SelectRow
                icon="clock"
                title={t('settings.company.timeZone')}
                options={useTimeZoneOptions(company.timeZone)}
                value={company.timeZone}
                onChange={(timeZone) => change({ timeZone })}
            />
        </RowCard>
    );
}

function Details({ company }) {
    const { t } = useTranslation();
    const format = useFormat(company.timeZone);

    return (
        <RowCard>
            <ListRow
                icon="building-2"
                title={t('settings.company.name')}
                subtitle={company.name}
            />
            <ListRow
                icon="globe"
                title={t('settings.company.country')}
                subtitle={format.country(company.country)}
            />
            <ListRow
                icon="clock"
                title={t('settings.company.timeZone')}
                subtitle={format.zoneName()}
            />
        </RowCard>
    );
}

export function CompanySection() {
    const { t } = useTranslation();
    const { company, membership, isManager, driverId } = useMembership();
    const [sheet, setSheet] = useState(null);
    const close = () => setSheet(null);

    async function leave() {
        await callApi(routes.removeMember, { params: { id: membership.id } });
        forgetCompany(company.id);
    }

    return (
        <>
            {isManager ? <EditableDetails /> : <Details company={company} />}
            <Note>{t('settings.company.zoneNote')}</Note>
            <RowCard>
                <ListRow
                    icon="user"
                    title={t('settings.company.yourRole')}
                    subtitle={roleName(membership, t)}
                />
                {!driverId && (
                    <ListRow
                        icon="id-card"
                        title={t('settings.alsoDrive.title')}
                        subtitle={t('settings.alsoDrive.summary')}
                        onPress={() => setSheet('drive')}
                    />
                )}
            </RowCard>
            <RowCard>
                {!membership.soleManager && (
                    <ListRow
                        icon="log-out"
                        tone="bad"
                        title={t('settings.leave.title')}
                        onPress={() => setSheet('leave')}
                    />
                )}
                {isManager && (
                    <ListRow
                        icon="trash-2"
                        tone="bad"
                        title={t('settings.deleteCompany.title')}
                        onPress={() => setSheet('delete')}
                    />
                )}
            </RowCard>

            {sheet === 'drive' && <AlsoDriveSheet onClose={close} />}
            {sheet === 'delete' && (
                <DeleteCompanySheet company={company} onClose={close} />
            )}
            <ConfirmSheet
                open={sheet === 'leave'}
                title={t('settings.leave.question', { company: company.name })}
                message={t('settings.leave.message')}
                confirmLabel={t('settings.leave.title')}
                onConfirm={leave}
                onClose={close}
            />
        </>
    );
}
