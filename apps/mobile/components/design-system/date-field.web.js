import { useId } from 'react';
import { View } from 'react-native';
import { Field, inputBox, inputText } from './field';
import { useFormField } from './form-field';
import { useFormat } from './use-format';

// Without a latest date, browsers accept years of six digits.
const LATEST = '9999-12-31';

/**
 * A calendar date, 'YYYY-MM-DD' or '', typed or chosen with the browser's picker. Some browsers
 * write the month first, so the date is shown in our words whenever it is not being edited.
 */
export function DateField(props) {
    const {
        label,
        hint,
        error,
        value,
        onChange,
        onBlur,
        onSubmit,
        min,
        max = LATEST,
        className,
    } = useFormField(props);
    const format = useFormat();
    const noteId = useId();

    return (
        <Field
            className={className}
            error={error}
            hint={hint}
            label={label}
            noteId={noteId}
        >
            <View className="justify-center">
                <input
                    aria-describedby={error || hint ? noteId : undefined}
                    aria-invalid={Boolean(error)}
                    aria-label={label}
                    className={`peer w-full ${inputBox(error)} ${inputText()}`}
                    max={max}
                    min={min}
                    onBlur={() => onBlur?.()}
                    onChange={(event) => onChange(event.target.value)}
                    onKeyDown={({ key }) => key === 'Enter' && onSubmit?.()}
                    type="date"
                    value={value ?? ''}
                />
                {value ? (
                    <span
                        aria-hidden
                        className={`bg-card pointer-events-none absolute left-3.5 right-10 truncate peer-focus-within:hidden ${inputText()}`}
                    >
                        {format.fullDate(value)}
                    </span>
                ) : null}
            </View>
        </Field>
    );
}
