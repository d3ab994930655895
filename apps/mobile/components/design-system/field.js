import { View } from 'react-native';
import { needsSystemFont } from './alphabets';
import { Icon } from './icon';
import { Text } from './text';
import { Touchable } from './touchable';

// Safari zooms in on an input whose text is under 16 px.
export const inputText = (value) =>
    `${needsSystemFont(value) ? 'font-system' : 'font-body'} text-input text-text`;

export const inputBox = (error) =>
    `min-h-12 rounded-sm border bg-card px-3.5 py-2.5 web:!-outline-offset-1 ${error ? 'border-bad' : 'border-edge'}`;

/** A control under its label, with its error, or else its hint, below. */
export function Field({
    label,
    hint,
    error,
    noteId,
    className = '',
    children,
}) {
    return (
        <View className={`gap-1.5 ${className}`}>
            <Text variant="label">{label}</Text>
            {children}
            {error ? (
                <View
                    aria-live="polite"
                    className="flex-row items-center gap-1.5"
                    role="alert"
                >
                    <Icon color="bad" name="circle-alert" size={14} />
                    <Text
                        className="flex-1"
                        id={noteId}
                        tone="bad"
                        variant="caption"
                    >
                        {error}
                    </Text>
                </View>
            ) : null}
            {hint && !error ? (
                <Text id={noteId} variant="caption">
                    {hint}
                </Text>
            ) : null}
        </View>
    );
}

const takeFocus = (button) => button?.focus();

/** Looks like an input and opens a picker. */
export function PickerButton({
    label,
    text,
    placeholder,
    icon,
    error,
    autoFocus,
    onPress,
}) {
    return (
        <Touchable
            aria-label={`${label}: ${text || placeholder}`}
            className={`grow flex-row items-center gap-2 ${inputBox(error)}`}
            onPress={onPress}
            ref={autoFocus ? takeFocus : undefined}
        >
            <Text className="flex-1" tone={text ? 'text' : 'muted'}>
                {text || placeholder}
            </Text>
            <Icon name={icon} size={18} />
        </Touchable>
    );
}
