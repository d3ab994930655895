import { routes } from '@tachomira/contract';
import { useTranslation } from 'react-i18next';
import { errorMessage, useApiMutation } from '../../lib/api';
import { useMembership } from '../../lib/session';
import { toast } from '../design-system';

/** For switches and pickers: the record shows a change at once, and takes it back if saving fails. */
function useSetting(route, record) {
    const { t } = useTranslation();
    const { company } = useMembership();
    const change = useApiMutation(route, {
        // Changes in one scope are sent in the order they were made.
        scope: { id: route.path },
        onError: (error) => toast(errorMessage(error, t), { tone: 'bad' }),
    });

    return [
        change.isPending ? { ...record, ...change.variables.body } : record,
        // A change that waits its turn must not follow the user into another company.
        (body) => change.mutate({ body, companyId: company.id }),
    ];
}

export const useUserSetting = () =>
    useSetting(routes.updateMe, useMembership().user);

export const useCompanySetting = () =>
    useSetting(routes.updateCompany, useMembership().company);
