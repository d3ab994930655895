import { useContext, useId, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconButton } from './button';
import { Field, inputBox, inputText } from './field';
import { useFocusOnFault, useFormField } from './form-field';
import { TextInputContext } from './text-input-context';
import { useColors } from './theme';

export function TextField(fieldProps) {
    const {
        label,
        hint,
        error,
        value,
        onChange,
        onSubmit,
        secure = false,
        multiline = false,
        className,
        ...props
    } = useFormField(fieldProps);
    const { t } = useTranslation();
    const colors = useColors();
    const Input = useContext(TextInputContext);
    const input = useFocusOnFault(fieldProps.name);
    const noteId = useId();
    const [isRevealed, setIsRevealed] = useState(false);

    return (
        <Field
            className={className}
            error={error}
            hint={hint}
            label={label}
            noteId={noteId}
        >
            <View className="justify-center">
                <Input
                    aria-describedby={error || hint ? noteId : undefined}
                    aria-invalid={Boolean(error)}
                    aria-label={label}
                    className={`${inputBox(error)} ${inputText(value)} ${secure ? 'pr-12' : ''} ${multiline ? 'h-24' : ''}`}
                    multiline={multiline}
                    onChangeText={onChange}
                    onSubmitEditing={multiline ? undefined : onSubmit}
                    placeholderTextColor={colors.muted}
                    ref={input}
                    secureTextEntry={secure && !isRevealed}
                    textAlignVertical={multiline ? 'top' : 'center'}
                    value={value ?? ''}
                    {...(secure && {
                        autoCapitalize: 'none',
                        autoCorrect: false,
                    })}
                    {...props}
                />
                {secure && (
                    <IconButton
                        className="absolute right-0.5"
                        icon={isRevealed ? 'eye-off' : 'eye'}
                        label={isRevealed ? t('common.hide') : t('common.show')}
                        onPress={() => setIsRevealed(!isRevealed)}
                        variant="ghost"
                    />
                )}
            </View>
        </Field>
    );
}
