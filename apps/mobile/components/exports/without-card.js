import { useTranslation } from 'react-i18next';
import { errorMessage } from '../../lib/api';
import { useIsOnline } from '../../lib/connection';
import { useOpenScreen } from '../../lib/navigation';
import {
    Banner,
    joinFacts,
    joinLines,
    ListRow,
    ProgressBar,
} from '../design-system';
import { useWords } from '../vehicle-analysis/use-words';
import { FirstRows } from './first-rows';
import { StepCard, StepStatus } from './step-card';
import { useUnexplained } from './use-unexplained';

function VehicleRow({ vehicle, scope: { from, to } }) {
    const { t, distance } = useWords();
    const open = useOpenScreen();
    const { vehicleId, plate } = vehicle;

    const lines = ['trips', 'cards', 'jumps'].map((kind) => {
        const { count, km } = vehicle[kind];
        const what = t(`exports.withoutCard.${kind}`, { count });
        return count > 0 && joinFacts(what, km > 0 && distance(km));
    });

    return (
        <ListRow
            icon="truck"
            onPress={() =>
                open('Vehicle', { vehicleId, from, to, tab: 'explain' })
            }
            subtitle={joinLines(...lines)}
            title={plate}
        />
    );
}

/** It gives a verdict only once every vehicle has been checked. */
function CheckStatus({ check, lastPage }) {
    const { t } = useTranslation();
    const isComplete = lastPage?.remaining === 0;
    // Offline, the screen's own banner dates a saved result.
    const isSaved = !useIsOnline() && isComplete;
    const count = check.items.length;

    if (check.error && !check.isFetching && !isSaved) {
        const retry = { label: t('common.retry'), onPress: check.refetch };
        return (
            <Banner action={retry} tone="bad">
                {errorMessage(check.error, t)}
            </Banner>
        );
    }
    if (check.isFetching || !isComplete) {
        const label = t('exports.withoutCard.checking');
        return (
            <>
                <StepStatus isBusy>{label}</StepStatus>
                {lastPage?.remaining > 0 && (
                    <ProgressBar
                        label={label}
                        value={1 - lastPage.remaining / lastPage.total}
                    />
                )}
            </>
        );
    }
    if (lastPage.total === 0)
        return <StepStatus>{t('exports.withoutCard.noFiles')}</StepStatus>;

    return (
        <StepStatus isReady={count === 0}>
            {count === 0
                ? t('exports.withoutCard.none')
                : t('exports.withoutCard.open', { count })}
        </StepStatus>
    );
}

export function WithoutCard({ scope }) {
    const { t } = useTranslation();
    const { check, lastPage, found } = useUnexplained(scope);

    return (
        <StepCard
            icon="truck"
            text={t('exports.withoutCard.text')}
            title={t('exports.withoutCard.title')}
        >
            <CheckStatus check={check} lastPage={lastPage} />
            <FirstRows
                advice={t('exports.withoutCard.text')}
                list={found}
                renderRow={(vehicle) => (
                    <VehicleRow
                        key={vehicle.vehicleId}
                        scope={scope}
                        vehicle={vehicle}
                    />
                )}
                title={t('exports.withoutCard.title')}
                total={check.items.length}
            />
        </StepCard>
    );
}
