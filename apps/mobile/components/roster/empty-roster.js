import { useTranslation } from 'react-i18next';
import { useOpenScreen } from '../../lib/navigation';
import { Button, EmptyState } from '../design-system';
import { AssignAll } from '../files/assign-all';
import { useUnassignedCount } from '../files/use-files';

function NobodyYet({ area, icon, onAssigned }) {
    const { t } = useTranslation();
    const open = useOpenScreen();

    return (
        <>
            <AssignAll count={useUnassignedCount()} onDone={onAssigned} />
            <EmptyState
                icon={icon}
                message={t(`${area}.empty.text`)}
                title={t(`${area}.empty.title`)}
            >
                <Button
                    icon="upload"
                    onPress={() => open('Upload')}
                    variant="secondary"
                >
                    {t('fleet.uploadFiles')}
                </Button>
            </EmptyState>
        </>
    );
}

export function EmptyRoster({ kind: { area, icon }, roster }) {
    const { t } = useTranslation();

    if (roster.isEmpty)
        return (
            <NobodyYet
                area={area}
                icon={icon}
                onAssigned={roster.onFilledFromFiles}
            />
        );
    if (roster.isSearch) {
        return (
            <EmptyState
                icon="search"
                message={t(`${area}.noMatch.text`)}
                title={t(`${area}.noMatch.title`)}
                tone="neutral"
            />
        );
    }
    return (
        <EmptyState
            icon="circle-check"
            title={t(`fleet.none.${roster.filter}`)}
            tone="ok"
        />
    );
}
