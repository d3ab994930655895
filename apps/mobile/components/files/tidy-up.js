import { OLD_INFRACTION_DAYS, routes } from '@tachomira/contract';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
    callApi,
    errorMessage,
    refreshQueries,
    useApiQuery,
} from '../../lib/api';
import {
    Banner,
    Button,
    Card,
    CheckRow,
    Rows,
    Text,
    toast,
} from '../design-system';

/** The steps that have something to do. */
function useSteps() {
    const { t } = useTranslation();
    const old = useApiQuery(routes.countOldInfractions).data;
    const unseen = useApiQuery(routes.getUnseen).data;

    return [
        old?.count > 0 && {
            id: 'review',
            route: routes.reviewOldInfractions,
            title: t('files.tidy.infractions', old),
            subtitle: t('files.tidy.infractionsHint', {
                days: OLD_INFRACTION_DAYS,
            }),
        },
        (unseen?.drivers > 0 || unseen?.vehicles > 0) && {
            id: 'retire',
            route: routes.retireUnseen,
            title: t('files.tidy.unseen'),
            subtitle: t('files.tidy.unseenHint', unseen),
        },
    ].filter(Boolean);
}

/** Keeps an old archive from burying today's work under years of findings and deadlines. */
export function TidyUp() {
    const { t } = useTranslation();
    const steps = useSteps();
    const [declined, setDeclined] = useState({});
    const chosen = steps.filter(({ id }) => !declined[id]);
    const tidying = useMutation({
        mutationFn: () =>
            Promise.all(chosen.map(({ route }) => callApi(route))),
        onSuccess: () => toast(t('files.tidy.done')),
        onSettled: refreshQueries,
    });
    if (steps.length === 0) return null;

    return (
        <Card>
            <View>
                <Text variant="heading" level={2}>
                    {t('files.tidy.title')}
                </Text>
                <Text variant="caption">{t('files.tidy.text')}</Text>
            </View>
            <Rows>
                {steps.map(({ id, title, subtitle }) => (
                    <CheckRow
                        key={id}
                        title={title}
                        subtitle={subtitle}
                        value={!declined[id]}
                        onChange={(isChosen) =>
                            setDeclined({ ...declined, [id]: !isChosen })
                        }
                    />
                ))}
            </Rows>
            {tidying.error && (
                <Banner tone="bad">{errorMessage(tidying.error, t)}</Banner>
            )}
            <Button
                variant="secondary"
                icon="archive"
                disabled={chosen.length === 0}
                loading={tidying.isPending}
                onPress={tidying.mutate}
            >
                {t('files.tidy.action')}
            </Button>
        </Card>
    );
}
