import { useContext } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconButton } from './button';
import { inputText } from './field';
import { Icon } from './icon';
import { TextInputContext } from './text-input-context';
import { useColors } from './theme';

export function SearchField({
    value,
    onChangeText,
    placeholder,
    label = placeholder,
}) {
    const { t } = useTranslation();
    const colors = useColors();
    const Input = useContext(TextInputContext);

    return (
        <View className="justify-center">
            <Input
                aria-label={label}
                autoCapitalize="none"
                autoCorrect={false}
                className={`border-line bg-card web:!-outline-offset-1 web:text-ellipsis min-h-11 rounded-sm border py-2 pl-10 ${value ? 'pr-11' : 'pr-3'} ${inputText(value)}`}
                enterKeyHint="search"
                onChangeText={onChangeText}
                placeholder={placeholder}
                placeholderTextColor={colors.muted}
                role="searchbox"
                value={value}
            />
            <View className="pointer-events-none absolute left-3">
                <Icon name="search" size={18} />
            </View>
            {value ? (
                <IconButton
                    className="absolute right-0"
                    icon="x"
                    label={t('common.clear')}
                    onPress={() => onChangeText('')}
                    variant="ghost"
                />
            ) : null}
        </View>
    );
}
