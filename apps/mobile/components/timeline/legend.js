import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Svg from 'react-native-svg';
import { Text } from '../design-system';
import { Hatch } from './hatch';

const SWATCHES = {
    driving: <View className="bg-driving h-[11px] w-[9px]" />,
    work: <View className="bg-work h-[7px] w-[9px]" />,
    available: <View className="bg-available h-[5px] w-[9px]" />,
    rest: <View className="bg-rest h-[3px] w-[9px]" />,
    unknown: (
        <Svg height={11} width={11}>
            <Hatch />
        </Svg>
    ),
};

export function TimelineLegend({ types = Object.keys(SWATCHES) }) {
    const { t } = useTranslation();

    return (
        <View
            aria-hidden
            className="max-w-full flex-row flex-wrap gap-x-3 gap-y-1"
        >
            {types.map((type) => (
                <View className="flex-row items-center gap-1" key={type}>
                    <View className="h-[11px] justify-end">
                        {SWATCHES[type]}
                    </View>
                    <Text variant="note">{t(`analysis.activity.${type}`)}</Text>
                </View>
            ))}
        </View>
    );
}
