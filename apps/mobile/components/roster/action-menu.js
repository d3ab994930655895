import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton, ListRow, Rows, Sheet } from '../design-system';

/** A header's "more" button. An action is the props of a ListRow; falsy ones are left out. */
export function ActionMenu({ title, actions }) {
    const { t } = useTranslation();
    const [isOpen, setIsOpen] = useState(false);

    function choose({ onPress }) {
        setIsOpen(false);
        // iOS shows one modal at a time, so this sheet goes before the next one comes.
        setTimeout(onPress);
    }

    return (
        <>
            <IconButton
                aria-expanded={isOpen}
                icon="ellipsis"
                label={t('fleet.actionsFor', { name: title })}
                onPress={() => setIsOpen(true)}
            />
            <Sheet onClose={() => setIsOpen(false)} open={isOpen} title={title}>
                <Rows>
                    {actions.filter(Boolean).map((action) => (
                        <ListRow
                            key={action.title}
                            {...action}
                            chevron={false}
                            onPress={() => choose(action)}
                        />
                    ))}
                </Rows>
            </Sheet>
        </>
    );
}
