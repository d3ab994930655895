import { routes } from '@tachomira/contract';
import { useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { callApi, errorMessage, useApiMutation } from '../../lib/api';
import { useOpenScreen } from '../../lib/navigation';
import { useSession } from '../../lib/session';
import {
    Banner,
    Button,
    ConfirmSheet,
    ProgressBar,
    toast,
    useFormat,
} from '../design-system';

/** Refreshing everything would check the fleet's vehicles again, and wait for that. */
const ABOUT_STATEMENTS = {
    predicate: ({ queryKey: [path] }) =>
        path.startsWith(routes.listStatements.path),
};

/** The server works a few seconds at a time, so a large fleet takes several calls. */
async function issueAll(body, onProgress) {
    const { companyId } = useSession.getState();
    let count = 0;
    let round;
    do {
        round = await callApi(routes.issueStatements, { body, companyId });
        count += round.ids.length;
        if (round.remaining > 0) onProgress(count / (count + round.remaining));
    } while (round.remaining > 0);
    return count;
}

export function IssueToDriver({ scope }) {
    const { t } = useTranslation();
    const open = useOpenScreen();
    const { mutate, isPending, error } = useApiMutation(
        routes.issueStatements,
        {
            onSuccess: ({ ids: [statementId] }) =>
                open('Statement', { statementId }),
        },
    );

    return (
        <>
            {error && <Banner tone="bad">{errorMessage(error, t)}</Banner>}
            <Button
                icon="plus"
                loading={isPending}
                onPress={() => mutate({ body: scope })}
                variant="secondary"
            >
                {t('statements.issue.single')}
            </Button>
        </>
    );
}

/** It asks first, since `count` drivers get one at once and each would be withdrawn on its own. */
export function IssueToFleet({ scope, count }) {
    const { t } = useTranslation();
    const format = useFormat();
    const queryClient = useQueryClient();
    const [isAsking, setIsAsking] = useState(false);
    const [progress, setProgress] = useState(null);

    async function issue() {
        try {
            const issued = await issueAll(scope, setProgress);
            toast(t('statements.issue.done', { count: issued }));
        } finally {
            await queryClient.invalidateQueries(ABOUT_STATEMENTS);
            setProgress(null);
        }
    }

    return (
        <>
            <Button
                icon="plus"
                onPress={() => setIsAsking(true)}
                variant="secondary"
            >
                {t('statements.issue.action', { count })}
            </Button>
            <ConfirmSheet
                confirmLabel={t('statements.issue.confirm')}
                destructive={false}
                message={t('statements.issue.message', {
                    dates: format.range(scope.from, scope.to),
                })}
                onClose={() => setIsAsking(false)}
                onConfirm={issue}
                open={isAsking}
                title={t('statements.issue.action', { count })}
            >
                {progress !== null && (
                    <ProgressBar
                        label={t('statements.issue.progress')}
                        value={progress}
                    />
                )}
            </ConfirmSheet>
        </>
    );
}
