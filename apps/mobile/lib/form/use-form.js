import { fieldErrors } from '@tachomira/contract';
import { getIn, setIn, useFormik } from 'formik';
import { ApiError } from '../api';
import { reportError } from '../crash-reports';

/** Errors stay codes until they are drawn, so that they follow a change of language. */
const byField = (codes) =>
    codes.reduce((errors, [field, code]) => setIn(errors, field, code), {});

/**
 * Formik, checked by the schema that the server uses. `onSubmit` gets the tidied values.
 * `errorFields` puts an error code under a field: `{ email_taken: 'email' }`.
 * `toInput` maps what is typed to what the schema takes.
 */
export function useForm({
    schema,
    onSubmit,
    errorFields = {},
    toInput = (values) => values,
    ...options
}) {
    function showFailure(error, values, form) {
        if (!(error instanceof ApiError)) reportError(error);

        const field = errorFields[error.code];
        const codes = Object.entries(
            field ? { [field]: error.code } : (error.fields ?? {}),
        ).filter(([name]) => name && getIn(values, name) !== undefined);

        if (codes.length) form.setErrors(byField(codes));
        else form.setStatus(error);
    }

    return useFormik({
        // Leaving a field must not wipe what the server said about it.
        validateOnBlur: false,
        validate(values) {
            const { error } = schema.safeParse(toInput(values));
            return byField(Object.entries(fieldErrors(error?.issues ?? [])));
        },
        async onSubmit(values, form) {
            form.setStatus(undefined);
            try {
                await onSubmit(schema.parse(toInput(values)), form);
            } catch (error) {
                showFailure(error, values, form);
            }
        },
        ...options,
    });
}
