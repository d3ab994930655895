import { routes } from '@tachomira/contract';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useApiMutation } from '../../lib/api';
import { useMembership } from '../../lib/session';
import {
    Button,
    CheckRow,
    ConfirmSheet,
    Rows,
    Text,
    toast,
} from '../design-system';
import { InfractionRow } from './infraction-row';

function ReviewSheet({ infractions, timeZone, onClose }) {
    const { t } = useTranslation();
    const review = useApiMutation(routes.reviewInfractions);
    const allIds = infractions.map(({ id }) => id);
    const [ids, setIds] = useState(allIds);

    const tick = (id, isTicked) =>
        setIds(isTicked ? [...ids, id] : ids.filter((other) => other !== id));

    async function markReviewed() {
        await review.mutateAsync({ body: { ids } });
        toast(t('analysis.review.marked', { count: ids.length }));
    }

    return (
        <ConfirmSheet
            confirmLabel={t('analysis.review.markMany', { count: ids.length })}
            destructive={false}
            disabled={ids.length === 0}
            onClose={onClose}
            onConfirm={markReviewed}
            open
            title={t('analysis.review.title')}
        >
            <Rows>
                <CheckRow
                    onChange={(isTicked) => setIds(isTicked ? allIds : [])}
                    title={t('analysis.review.all')}
                    value={ids.length === allIds.length}
                />
                {infractions.map((infraction) => (
                    <InfractionRow
                        as={CheckRow}
                        infraction={infraction}
                        key={infraction.id}
                        onChange={(isTicked) => tick(infraction.id, isTicked)}
                        timeZone={timeZone}
                        value={ids.includes(infraction.id)}
                    />
                ))}
            </Rows>
        </ConfirmSheet>
    );
}

/** Tells a manager how many of `infractions` are open, and lets them mark many at once. */
export function ReviewBar({ infractions, timeZone }) {
    const { t } = useTranslation();
    const { isManager } = useMembership();
    const [isChoosing, setIsChoosing] = useState(false);
    const open = infractions.filter(
        ({ onRecord, reviewedAt }) => onRecord && !reviewedAt,
    );
    if (!isManager || open.length === 0) return null;

    return (
        <View className="flex-row flex-wrap items-center justify-between gap-2 pl-3.5">
            <Text tone="muted" variant="label">
                {t('analysis.review.open', { count: open.length })}
            </Text>
            <Button
                icon="check-check"
                onPress={() => setIsChoosing(true)}
                size="sm"
                variant="secondary"
            >
                {t('analysis.review.start')}
            </Button>
            {isChoosing && (
                <ReviewSheet
                    infractions={open}
                    onClose={() => setIsChoosing(false)}
                    timeZone={timeZone}
                />
            )}
        </View>
    );
}
