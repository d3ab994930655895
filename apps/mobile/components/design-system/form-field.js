import { FormikContext, useFormikContext } from 'formik';
import { useContext } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from './button';

/** A field with a `name` takes its value and error from the form around it. */
export function useFormField({ name, ...props }) {
    const { t } = useTranslation();
    const form = useContext(FormikContext);
    if (!name) return props;
    const { value, error, touched } = form.getFieldMeta(name);

    return {
        value,
        error:
            touched && error
                ? t([`errors.${error}`, 'errors.invalid'])
                : undefined,
        onChange: (next) => form.setFieldValue(name, next),
        // Passing through an empty field is not a mistake until the form is sent.
        onBlur: () => value && form.setFieldTouched(name),
        onSubmit: () => form.handleSubmit(),
        ...props,
    };
}

export function SubmitButton(props) {
    const form = useFormikContext();
    return (
        <Button
            loading={form.isSubmitting}
            onPress={form.handleSubmit}
            {...props}
        />
    );
}
