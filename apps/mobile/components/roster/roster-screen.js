import { useTranslation } from 'react-i18next';
import { useMembership } from '../../lib/session';
import { Button, IconButton, Screen, useIsCramped } from '../design-system';
import { useInspectionAction } from '../exports/use-inspection-action';

function Action({ title, ...button }) {
    return useIsCramped() ? (
        <IconButton label={title} {...button} />
    ) : (
        <Button size="sm" {...button}>
            {title}
        </Button>
    );
}

/** The screen around the list. The way to an inspection stays under it, or in the header where the rows need the room. */
export function RosterScreen({ area, hasRecords, onAdd, children }) {
    const { t } = useTranslation();
    const { company } = useMembership();
    const isCramped = useIsCramped();
    const { icon, title, onPress } = useInspectionAction();
    const inspection = hasRecords && (
        <Action
            icon={icon}
            onPress={onPress}
            title={title}
            variant="secondary"
        />
    );

    return (
        <Screen
            action={
                <>
                    {isCramped && inspection}
                    <Action
                        icon="plus"
                        onPress={onAdd}
                        title={t(`${area}.add`)}
                        variant="primary"
                    />
                </>
            }
            eyebrow={!isCramped && company.name}
            footer={!isCramped && inspection}
            scroll={false}
            title={t(`common.tabs.${area}`)}
        >
            {children}
        </Screen>
    );
}
