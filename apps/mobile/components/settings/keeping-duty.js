import { useTranslation } from 'react-i18next';
import { useOpenScreen } from '../../lib/navigation';
import { useMembership } from '../../lib/session';
import { presetRanges } from '../analysis/ranges';
import { Banner, useFormat } from '../design-system';

/** Warns before a company is erased. For the company that is open, it leads to the export. */
export function KeepingDuty({ company }) {
    const { t } = useTranslation();
    const format = useFormat(company.timeZone);
    const open = useOpenScreen();
    const isOpen = useMembership().company?.id === company.id;

    const exportYear = {
        label: t('settings.deleteCompany.export'),
        onPress: () =>
            open('Inspection', presetRanges(format.isoDate(new Date())).year),
    };

    return (
        <Banner tone="soon" icon="archive" action={isOpen && exportYear}>
            {t('settings.deleteCompany.duty')}
        </Banner>
    );
}
