import { routes } from '@tachomira/contract';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { callApi, errorMessage, refreshQueries } from '../../lib/api';
import { useOpenScreen } from '../../lib/navigation';
import { useSession } from '../../lib/session';
import { Banner, Button, ProgressBar, toast } from '../design-system';

/** The server works a few seconds at a time, so a large fleet takes several calls. */
async function issueAll(body, onProgress) {
    const { companyId } = useSession.getState();
    const ids = [];
    let round;
    do {
        round = await callApi(routes.issueStatements, { body, companyId });
        ids.push(...round.ids);
        if (round.remaining > 0)
            onProgress(ids.length / (ids.length + round.remaining));
    } while (round.remaining > 0);
    return ids;
}

/** Issues the scope's driver a statement, or else each of the fleet's `drivers` who needs one. */
export function IssueButton({ scope, drivers }) {
    const { t } = useTranslation();
    const open = useOpenScreen();
    const [progress, setProgress] = useState(null);
    const { mutate, isPending, error } = useMutation({
        mutationFn: () => issueAll(scope, setProgress),
        onSuccess(ids) {
            if (scope.driverId) open('Statement', { statementId: ids[0] });
            else toast(t('statements.issue.done', { count: ids.length }));
        },
        onSettled: () => refreshQueries().then(() => setProgress(null)),
    });
    if (!scope.driverId && drivers === 0) return null;

    return (
        <>
            {error && <Banner tone="bad">{errorMessage(error, t)}</Banner>}
            {progress !== null && (
                <ProgressBar
                    label={t('statements.issue.progress')}
                    value={progress}
                />
            )}
            <Button
                icon="plus"
                loading={isPending}
                onPress={() => mutate()}
                variant="secondary"
            >
                {scope.driverId
                    ? t('statements.issue.single')
                    : t('statements.issue.action', { count: drivers })}
            </Button>
        </>
    );
}
