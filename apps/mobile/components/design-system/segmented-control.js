import { View } from 'react-native';
import { Icon } from './icon';
import { Text } from './text';
import { Touchable } from './touchable';

const KINDS = {
    tabs: { group: 'tablist', item: 'tab', state: 'aria-selected' },
    choice: { group: 'radiogroup', item: 'radio', state: 'aria-checked' },
};

/** Segments that do not fit on one line, as in German or with large text, take a second. */
export function SegmentedControl({
    label,
    options,
    value,
    onChange,
    kind = 'tabs',
    iconsAbove = false,
}) {
    const roles = KINDS[kind];
    const layout = iconsAbove
        ? 'gap-0.5 rounded-[20px] px-1 py-1.5'
        : 'flex-row gap-1.5 rounded-full px-2';

    return (
        <View
            aria-label={label}
            className="bg-alt flex-row flex-wrap rounded-xl px-1"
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
                                {option.count
                                    ? `${option.label} ${option.count}`
                                    : option.label}
                            </Text>
                        </View>
                    </Touchable>
                );
            })}
        </View>
    );
}
