import { FormikProvider, useFormikContext } from 'formik';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
    Banner,
    ConfirmSheet,
    Sheet,
    SubmitButton,
} from '../../components/design-system';

export function Form({ form, children }) {
    return <FormikProvider value={form}>{children}</FormikProvider>;
}

/** A failure that belongs to no field. */
export function FormError() {
    const { status } = useFormikContext();
    return status ? <Banner tone="bad">{status}</Banner> : null;
}

/** A form in a sheet, which asks before dropping what was typed. Mount it only while it is open. */
export function FormSheet({ form, submitLabel, onClose, children, ...sheet }) {
    const { t } = useTranslation();
    const [isAsking, setIsAsking] = useState(false);

    return (
        <Form form={form}>
            <Sheet
                open
                onClose={() => (form.dirty ? setIsAsking(true) : onClose())}
                footer={
                    <SubmitButton>
                        {submitLabel ?? t('common.save')}
                    </SubmitButton>
                }
                {...sheet}
            >
                {children}
                <FormError />
                <ConfirmSheet
                    open={isAsking}
                    title={t('common.discard.title')}
                    confirmLabel={t('common.discard.confirm')}
                    cancelLabel={t('common.discard.cancel')}
                    onConfirm={onClose}
                    onClose={() => setIsAsking(false)}
                />
            </Sheet>
        </Form>
    );
}
