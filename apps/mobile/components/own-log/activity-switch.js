import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { SegmentedControl } from '../design-system';
import { activityOptions } from './activities';

const TWO_LINES_FROM = 80;

/** The four activities on one line. Where that is tight, their icons move above the words. */
export function ActivitySwitch({ value, onChange }) {
    const { t } = useTranslation();
    const [isTight, setIsTight] = useState(false);

    function checkFit({ nativeEvent: { layout } }) {
        if (layout.height >= TWO_LINES_FROM) setIsTight(true);
    }

    return (
        <View className="mx-3.5 mb-3.5 mt-2.5" onLayout={checkFit}>
            <SegmentedControl
                iconsAbove={isTight}
                kind="choice"
                label={t('home.log.doing')}
                onChange={onChange}
                options={activityOptions((type) => t(`home.log.taps.${type}`))}
                value={value}
            />
        </View>
    );
}
