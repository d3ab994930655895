import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { errorMessage } from '../../lib/api';
import { Banner } from './banner';
import { Button, ButtonRow } from './button';
import { Sheet } from './sheet';
import { Text } from './text';

/** Asks before `onConfirm` runs. It closes when that succeeds, and says why when it does not. */
export function ConfirmSheet({
    open,
    onClose,
    title,
    message,
    confirmLabel,
    cancelLabel,
    onConfirm,
    destructive = true,
    disabled = false,
    children,
}) {
    const { t } = useTranslation();
    const [isWorking, setIsWorking] = useState(false);
    const [failure, setFailure] = useState(null);

    function close() {
        setFailure(null);
        onClose();
    }

    async function confirm() {
        setIsWorking(true);
        try {
            await onConfirm();
            close();
        } catch (error) {
            setFailure(error);
        } finally {
            setIsWorking(false);
        }
    }

    const buttons = (
        <>
            {failure && <Banner tone="bad">{errorMessage(failure, t)}</Banner>}
            <ButtonRow>
                <Button onPress={close} variant="secondary">
                    {cancelLabel ?? t('common.cancel')}
                </Button>
                <Button
                    disabled={disabled}
                    loading={isWorking}
                    onPress={confirm}
                    variant={destructive ? 'destructive' : 'primary'}
                >
                    {confirmLabel}
                </Button>
            </ButtonRow>
        </>
    );

    return (
        <Sheet footer={buttons} onClose={close} open={open} title={title}>
            {message ? <Text>{message}</Text> : null}
            {children}
        </Sheet>
    );
}
