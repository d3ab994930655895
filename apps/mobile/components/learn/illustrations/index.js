import { View } from 'react-native';
import Svg from 'react-native-svg';
import { useColors } from '../../design-system';
import { CoffeeStop, NightInBed } from './rest-scenes';
import { Checkpoint, Ferry, OpenRoad } from './road-scenes';
import { DriverCard, FilledGap, Tachograph } from './tachograph-scenes';

const SCENES = {
    'driving-limits': OpenRoad,
    breaks: CoffeeStop,
    rest: NightInBed,
    card: DriverCard,
    modes: Tachograph,
    'manual-entries': FilledGap,
    'ferry-and-crew': Ferry,
    roadside: Checkpoint,
};

/** A scene is 320 by 140, with its subject in the part that a thumbnail shows. */
const VARIANTS = {
    hero: { viewBox: '0 0 320 140', frame: 'h-40 rounded-xl wide:h-48' },
    thumbnail: { viewBox: '80 10 160 120', frame: 'h-12 w-16 rounded-sm p-1' },
};

export function Illustration({ lessonId, variant = 'hero' }) {
    const colors = useColors();
    const Scene = SCENES[lessonId];
    const { viewBox, frame } = VARIANTS[variant];

    return (
        <View aria-hidden className={`bg-brand/10 overflow-hidden ${frame}`}>
            <Svg width="100%" height="100%" viewBox={viewBox}>
                <Scene colors={colors} />
            </Svg>
        </View>
    );
}
