import DateTimePicker from '@react-native-community/datetimepicker';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, View } from 'react-native';
import { IconButton } from './button';
import { Field, PickerButton } from './field';
import { useFormField } from './form-field';
import { useFormat } from './use-format';

// The picker works in the device's zone. Noon exists on every day, unlike midnight.
const atNoon = (date) => (date ? new Date(`${date}T12:00:00`) : undefined);

/** A calendar date, 'YYYY-MM-DD' or '', chosen with the system's picker. */
export function DateField(props) {
    const {
        label,
        hint,
        error,
        value,
        onChange,
        min,
        max,
        optional = false,
        className,
    } = useFormField(props);
    const { t, i18n } = useTranslation();
    const format = useFormat();
    const [isOpen, setIsOpen] = useState(false);
    const isInline = Platform.OS === 'ios';

    // The inline calendar also reports each turn of its year wheel, so it stays open.
    function pick(_event, date) {
        setIsOpen(isInline);
        onChange(format.isoDate(date));
    }

    return (
        <Field className={className} error={error} hint={hint} label={label}>
            <View className="flex-row items-center gap-1">
                <PickerButton
                    error={error}
                    icon="calendar"
                    label={label}
                    onPress={() => setIsOpen(!isOpen)}
                    placeholder={t('common.choose')}
                    text={value && format.fullDate(value)}
                />
                {optional && value ? (
                    <IconButton
                        icon="x"
                        label={t('common.clear')}
                        onPress={() => onChange('')}
                        variant="ghost"
                    />
                ) : null}
            </View>
            {isOpen && (
                <DateTimePicker
                    display={isInline ? 'inline' : 'default'}
                    locale={i18n.language}
                    maximumDate={atNoon(max)}
                    minimumDate={atNoon(min)}
                    onDismiss={() => setIsOpen(false)}
                    onValueChange={pick}
                    value={atNoon(value) ?? new Date()}
                />
            )}
        </Field>
    );
}
