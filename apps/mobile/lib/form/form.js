import { FormikProvider, useFormikContext } from 'formik';
import { useTranslation } from 'react-i18next';
import {
    Banner,
    FormSheet,
    SubmitButton,
} from '../../components/design-system';
import { errorMessage } from '../api';

export function Form({ form, children }) {
    return <FormikProvider value={form}>{children}</FormikProvider>;
}

/** A failure that belongs to no field. */
export function FormError() {
    const { t } = useTranslation();
    const { status } = useFormikContext();
    return status ? (
        <Banner tone="bad">{errorMessage(status, t)}</Banner>
    ) : null;
}

/** A whole form in a sheet, with its button and its failure. Mount it only while it is open. */
export function SheetForm({ form, submitLabel, children, ...sheet }) {
    const { t } = useTranslation();
    const footer = (
        <>
            <FormError />
            <SubmitButton>{submitLabel ?? t('common.save')}</SubmitButton>
        </>
    );

    return (
        <Form form={form}>
            <FormSheet open dirty={form.dirty} footer={footer} {...sheet}>
                {children}
            </FormSheet>
        </Form>
    );
}
