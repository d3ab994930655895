import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconButton } from './button';
import { Text } from './text';

/** A long title keeps the whole width, and `action` moves under it. */
export function SheetHeader({ eyebrow, title, action, onClose }) {
    const { t } = useTranslation();

    return (
        <View className="flex-row items-start gap-1 pb-2 pl-[18px] pr-2">
            <View className="min-h-11 flex-1 flex-row flex-wrap content-center items-center gap-x-2 gap-y-1">
                <View className="max-w-full grow">
                    {eyebrow ? <Text variant="eyebrow">{eyebrow}</Text> : null}
                    <Text level={2} variant="heading">
                        {title}
                    </Text>
                </View>
                {action}
            </View>
            <IconButton
                icon="x"
                label={t('common.close')}
                onPress={onClose}
                variant="ghost"
            />
        </View>
    );
}
