import { setStringAsync } from 'expo-clipboard';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconButton } from './button';
import { Text } from './text';
import { toast } from './toast';

/** A code or address that has to be passed on exactly. */
export function CopyValue({ label, value, large = false }) {
    const { t } = useTranslation();
    const [copied, setCopied] = useState(null);

    async function copy() {
        if (await setStringAsync(value)) {
            setCopied(value);
            toast(t('common.copied'));
        }
    }

    return (
        <View className="bg-alt flex-row items-center gap-2 rounded-md py-2 pl-3.5 pr-2">
            <View className="flex-1 gap-0.5">
                <Text variant="eyebrow">{label}</Text>
                <Text selectable variant={large ? 'figure' : 'code'}>
                    {value}
                </Text>
            </View>
            <IconButton
                icon={copied === value ? 'check' : 'copy'}
                label={t('common.copyValue', { label })}
                onPress={copy}
            />
        </View>
    );
}
