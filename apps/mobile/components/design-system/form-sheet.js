import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { askBeforeClosing } from '../../lib/ask-before-closing';
import { ConfirmSheet } from './confirm-sheet';
import { Sheet } from './sheet';

/** A Sheet that asks before it closes on something typed and not yet saved. */
export function FormSheet({ dirty, onClose, children, ...sheet }) {
    const { t } = useTranslation();
    const [isAsking, setIsAsking] = useState(false);
    const isUnsaved = sheet.open && dirty;

    useEffect(() => {
        if (isUnsaved) return askBeforeClosing();
    }, [isUnsaved]);

    return (
        <Sheet {...sheet} onClose={dirty ? () => setIsAsking(true) : onClose}>
            {children}
            <ConfirmSheet
                cancelLabel={t('common.unsaved.keep')}
                confirmLabel={t('common.unsaved.discard')}
                message={t('common.unsaved.message')}
                onClose={() => setIsAsking(false)}
                onConfirm={onClose}
                open={isAsking}
                title={t('common.unsaved.title')}
            />
        </Sheet>
    );
}
