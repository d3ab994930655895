import { routes } from '@tachomira/contract';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { callApi } from '../../lib/api';
import { endSession, useMembership } from '../../lib/session';
import { discardUploadsOf } from '../../lib/upload-queue';
import { Banner, ConfirmSheet, toast } from '../design-system';
import { UnsentFiles } from './unsent-files';

/** What can become of a company whose last manager goes. */
const WAYS_OUT = {
    handOver: ({ company, heir }) =>
        callApi(routes.handOverCompany, {
            companyId: company.id,
            body: { membershipId: heir.id },
        }),
    erase: ({ company }) =>
        callApi(routes.deleteCompany, { companyId: company.id }),
    leave: () => {},
};

/** `plans` has a `{ company, way, heir }` for each company that the user alone manages. */
export function DeleteAccountSheet({ plans = [], onClose }) {
    const { t } = useTranslation();
    const { user } = useMembership();
    // A second try, after a lost connection, goes on where the first one stopped.
    const settled = useRef(new Set());

    async function remove() {
        for (const plan of plans) {
            if (settled.current.has(plan.company.id)) continue;
            await WAYS_OUT[plan.way](plan);
            settled.current.add(plan.company.id);
        }
        await callApi(routes.deleteAccount);
        await discardUploadsOf(user.id);
        endSession();
        toast(t('settings.deleteAccount.done'));
    }

    return (
        <ConfirmSheet
            open
            title={t('settings.deleteAccount.question')}
            message={t('settings.deleteAccount.warning')}
            confirmLabel={t('settings.deleteAccount.title')}
            onConfirm={remove}
            onClose={onClose}
        >
            <UnsentFiles fate="reader.queue.discardWarning" />
            {plans.map(({ company, way, heir }) => (
                <Banner
                    key={company.id}
                    icon="building-2"
                    tone={way === 'handOver' ? 'neutral' : 'soon'}
                >
                    {t(`settings.deleteAccount.${way}.outcome`, {
                        company: company.name,
                        name: heir?.displayName,
                    })}
                </Banner>
            ))}
        </ConfirmSheet>
    );
}
