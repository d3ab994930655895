import { useState } from 'react';
import { Platform, View } from 'react-native';
import { moveAmongChoices } from './arrow-keys';
import { Icon } from './icon';
import { useRoom } from './room';
import { Text } from './text';
import { Touchable } from './touchable';

const KINDS = {
    tabs: { group: 'tablist', item: 'tab', state: 'aria-selected' },
    choice: { group: 'radiogroup', item: 'radio', state: 'aria-checked' },
};

const textOf = ({ label, count }) => (count ? `${label} ${count}` : label);

/** Once a segment has moved to a second line, the two lines share the segments evenly. */
function useEvenLines(options, iconsAbove) {
    const { width } = useRoom();
    const [wrapped, setWrapped] = useState(null);
    const situation = [width, iconsAbove, ...options.map(textOf)].join();
    const inALine = Math.ceil(options.length / 2);
    // Just too wide for one more on the line, which leaves room for a long label.
    const share = `${Math.floor(100 / (inALine + 1)) + 1}%`;

    return {
        style:
            wrapped === situation
                ? Platform.select({
                      web: { flexBasis: share },
                      default: { minWidth: share },
                  })
                : undefined,
        onLayout: ({ nativeEvent: { layout } }) =>
            layout.y > 0 && setWrapped(situation),
    };
}

/** Segments that do not fit on one line, as in German or with large text, take a second. */
export function SegmentedControl({
    label,
    options,
    value,
    onChange,
    kind = 'tabs',
    iconsAbove = false,
}) {
    const evenLines = useEvenLines(options, iconsAbove);
    const roles = KINDS[kind];
    const layout = iconsAbove
        ? 'gap-0.5 rounded-[20px] px-1 py-1.5'
        : 'flex-row gap-1.5 rounded-full px-2';

    return (
        <View
            aria-label={label}
            className="bg-alt flex-row flex-wrap rounded-xl px-1"
            onKeyDown={moveAmongChoices}
            role={roles.group}
        >
            {options.map((option) => {
                const isChosen = option.value === value;
                const ink = isChosen ? 'text' : 'muted';

                return (
                    <Touchable
                        className="web:!-outline-offset-2 web:min-w-fit web:basis-0 min-h-11 min-w-11 max-w-full grow rounded-full py-1"
                        key={option.value}
                        onPress={() => onChange(option.value)}
                        role={roles.item}
                        {...evenLines}
                        {...{ [roles.state]: isChosen }}
                    >
                        <View
                            className={`grow items-center justify-center ${layout} ${isChosen ? 'bg-raised' : 'bg-alt'}`}
                        >
                            {option.icon && (
                                <Icon
                                    color={ink}
                                    name={option.icon}
                                    size={16}
                                />
                            )}
                            <Text className="shrink" tone={ink} variant="label">
                                {textOf(option)}
                            </Text>
                        </View>
                    </Touchable>
                );
            })}
        </View>
    );
}
