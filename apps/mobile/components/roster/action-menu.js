import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton, ListRow, Rows, Sheet } from '../design-system';
import { swapSheet } from './swap-sheet';

/** A header's "more" button. An action is the props of a ListRow; falsy ones are left out. */
export function ActionMenu({ title, actions }) {
    const { t } = useTranslation();
    const [isOpen, setIsOpen] = useState(false);
    const close = () => setIsOpen(false);

    return (
        <>
            <IconButton
                aria-expanded={isOpen}
                icon="ellipsis"
                label={t('fleet.actionsFor', { name: title })}
                onPress={() => setIsOpen(true)}
            />
            <Sheet onClose={close} open={isOpen} title={title}>
                <Rows>
                    {actions.filter(Boolean).map((action) => (
                        <ListRow
                            key={action.title}
                            {...action}
                            chevron={false}
                            onPress={() => swapSheet(close, action.onPress)}
                        />
                    ))}
                </Rows>
            </Sheet>
        </>
    );
}
