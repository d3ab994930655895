import { useTranslation } from 'react-i18next';
import { useMembership } from '../../lib/session';
import { Button, IconButton, Screen, useIsCramped } from '../design-system';

function Action({ title, ...button }) {
    return useIsCramped() ? (
        <IconButton label={title} {...button} />
    ) : (
        <Button size="sm" {...button}>
            {title}
        </Button>
    );
}

/** The screen around the list. `sideAction` stays under it, or in the header where the rows need the room. */
export function RosterScreen({ area, sideAction, onAdd, children }) {
    const { t } = useTranslation();
    const { company } = useMembership();
    const isCramped = useIsCramped();
    const side = sideAction && (
        <Action
            icon={sideAction.icon}
            onPress={sideAction.onPress}
            title={sideAction.title}
            variant="secondary"
        />
    );

    return (
        <Screen
            action={
                <>
                    {isCramped && side}
                    <Action
                        icon="plus"
                        onPress={onAdd}
                        title={t(`${area}.add`)}
                        variant="primary"
                    />
                </>
            }
            eyebrow={!isCramped && company.name}
            footer={!isCramped && side}
            scroll={false}
            title={t(`common.tabs.${area}`)}
        >
            {children}
        </Screen>
    );
}
