import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Text, useFormat } from '../design-system';

/** What someone wrote about an infraction or a gap, with who and when. */
export function Remark({ remark, title, action, timeZone }) {
    const { t } = useTranslation();
    const format = useFormat(timeZone);
    const author = remark.authorName || t('analysis.formerMember');

    return (
        <View className="bg-alt flex-row items-center gap-2 rounded-md px-3.5 py-2.5">
            <View className="flex-1 gap-0.5">
                <Text variant="caption">{`${author} · ${format.dateTime(remark.createdAt)}`}</Text>
                {title ? <Text variant="strong">{title}</Text> : null}
                {remark.text ? <Text selectable>{remark.text}</Text> : null}
            </View>
            {action}
        </View>
    );
}
