import { FormikContext, useFormikContext } from 'formik';
import { useContext, useEffect, useRef } from 'react';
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

/** The ref of an input that takes the focus, and so comes into view, if it is a refused form's first fault. */
export function useFocusOnFault(name) {
    const {
        errors = {},
        isSubmitting,
        submitCount,
    } = useContext(FormikContext) ?? {};
    const input = useRef(null);
    const answered = useRef(submitCount);
    const isFirstFault = Boolean(name) && Object.keys(errors)[0] === name;

    useEffect(() => {
        if (isSubmitting || answered.current === submitCount) return;
        answered.current = submitCount;
        if (isFirstFault) input.current.focus();
    }, [isFirstFault, isSubmitting, submitCount]);

    return input;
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
