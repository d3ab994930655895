import { Platform, View } from 'react-native';
import { moveAmongChoices } from './arrow-keys';
import { Rows } from './card';
import { Icon } from './icon';
import { ListRow } from './list-row';

/** The whole row is the switch, which makes it an easy target in a moving cab. */
export function SwitchRow({ value, onChange, ...row }) {
    return (
        <ListRow
            {...row}
            aria-checked={Boolean(value)}
            onPress={() => onChange(!value)}
            role="switch"
            trailing={
                <View
                    className={`w-12 rounded-full p-[3px] ${value ? 'bg-brand items-end' : 'bg-edge items-start'}`}
                >
                    <View className="bg-card size-[22px] rounded-full" />
                </View>
            }
        />
    );
}

export function CheckRow({ value, onChange, ...row }) {
    return (
        <ListRow
            {...row}
            aria-checked={Boolean(value)}
            chevron={false}
            leading={
                <View
                    className={`rounded-xs size-5 items-center justify-center border ${value ? 'border-brand bg-brand' : 'border-edge bg-card'}`}
                >
                    {value && (
                        <Icon
                            color="inverse"
                            name="check"
                            size={14}
                            strokeWidth={3}
                        />
                    )}
                </View>
            }
            onPress={() => onChange(!value)}
            role="checkbox"
        />
    );
}

export function OptionList({ label, options, value, onChange }) {
    const tabStop =
        options.find((option) => option.value === value) ?? options[0];

    return (
        <Rows aria-label={label} onKeyDown={moveAmongChoices} role="radiogroup">
            {options.map((option) => (
                <ListRow
                    aria-checked={option.value === value}
                    chevron={false}
                    icon={option.icon}
                    key={option.value}
                    onPress={() => onChange(option.value)}
                    role="radio"
                    subtitle={option.description}
                    tabIndex={
                        Platform.OS === 'web' && option !== tabStop ? -1 : 0
                    }
                    title={option.label}
                    trailing={
                        option.value === value ? (
                            <Icon color="brand" name="circle-check" />
                        ) : (
                            <Icon color="edge" name="circle" />
                        )
                    }
                />
            ))}
        </Rows>
    );
}
