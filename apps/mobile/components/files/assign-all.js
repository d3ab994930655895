import { routes } from '@tachomira/contract';
import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { callApi, errorMessage, refreshQueries } from '../../lib/api';
import { useSession } from '../../lib/session';
import { Banner, Button, Card, Text, toast } from '../design-system';

/** The server works a few seconds at a time, so a large archive takes several calls. */
async function assignWaitingFiles() {
    const { companyId } = useSession.getState();
    const created = { drivers: 0, vehicles: 0 };
    let round;
    do {
        round = await callApi(routes.assignWaitingFiles, { companyId });
        created.drivers += round.drivers;
        created.vehicles += round.vehicles;
        await refreshQueries();
    } while (round.remaining > 0 && round.files > 0);

    return created;
}

/** One tap that gives every waiting file its driver or vehicle. */
export function AssignAll({ count, onDone }) {
    const { t } = useTranslation();
    const assignment = useMutation({
        mutationFn: assignWaitingFiles,
        onSuccess(created) {
            toast(t('files.assignAll.done', created));
            onDone?.();
        },
    });
    if (count === 0) return null;

    return (
        <Card tone="brand">
            <View>
                <Text variant="strong" level={2}>
                    {t('files.assignAll.title', { count })}
                </Text>
                <Text variant="caption">{t('files.assignAll.text')}</Text>
            </View>
            {assignment.error && (
                <Banner tone="bad">{errorMessage(assignment.error, t)}</Banner>
            )}
            <Button loading={assignment.isPending} onPress={assignment.mutate}>
                {t('files.assignAll.action')}
            </Button>
        </Card>
    );
}
