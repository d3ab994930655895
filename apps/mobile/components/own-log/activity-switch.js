import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { SegmentedControl, useRoom } from '../design-system';
import { activityOptions } from './activities';

const TWO_LINES_FROM = 80;

/** The four activities on one line. Where that is tight, their icons move above the words. */
export function ActivitySwitch({ value, onChange }) {
    const { t, i18n } = useTranslation();
    const { width } = useRoom();
    const room = `${i18n.language} ${width}`;
    const [tightRoom, setTightRoom] = useState(null);

    function checkFit({ nativeEvent: { layout } }) {
        if (layout.height >= TWO_LINES_FROM) setTightRoom(room);
    }

    return (
        <View className="mx-3.5 mb-3.5 mt-2.5" onLayout={checkFit}>
            <SegmentedControl
                iconsAbove={tightRoom === room}
                kind="choice"
                label={t('home.log.doing')}
                onChange={onChange}
                options={activityOptions((type) => t(`home.log.taps.${type}`))}
                value={value}
            />
        </View>
    );
}
