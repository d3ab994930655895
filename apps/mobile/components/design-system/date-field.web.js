import { useId } from 'react';
import { Field, INPUT_TEXT, inputBox } from './field';
import { useFormField } from './form-field';

/** A calendar date, 'YYYY-MM-DD' or '', typed or chosen with the browser's picker. */
export function DateField(props) {
    const { label, hint, error, value, onChange, onBlur, min, max, className } =
        useFormField(props);
    const noteId = useId();

    return (
        <Field
            className={className}
            error={error}
            hint={hint}
            label={label}
            noteId={noteId}
        >
            <input
                aria-describedby={error || hint ? noteId : undefined}
                aria-invalid={Boolean(error)}
                aria-label={label}
                className={`w-full ${inputBox(error)} ${INPUT_TEXT}`}
                max={max}
                min={min}
                onBlur={() => onBlur?.()}
                onChange={(event) => onChange(event.target.value)}
                type="date"
                value={value ?? ''}
            />
        </Field>
    );
}
