import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon, OptionSheet, Text, Touchable } from '../design-system';

const ALL = 'all';
const VALUE_TEXTS = {
    filter: 'files.filters.filter',
    kind: 'files.kind',
    source: 'files.source',
};

function FilterChip({ name, values, value, onChange }) {
    const { t } = useTranslation();
    const [isOpen, setIsOpen] = useState(false);
    const title = t(`files.filters.${name}.title`);
    const labelOf = (choice) => t(`${VALUE_TEXTS[name]}.${choice}`);
    const look = value
        ? 'border-brand/30 bg-brand/10'
        : 'border-line bg-card hover:bg-alt';

    return (
        <>
            <Touchable
                aria-label={value ? `${title}: ${labelOf(value)}` : title}
                aria-expanded={isOpen}
                className={`min-h-11 max-w-full flex-row items-center gap-1.5 rounded-full border pl-4 pr-3 ${look}`}
                onPress={() => setIsOpen(true)}
            >
                <Text
                    variant="label"
                    tone={value ? 'brand' : 'text'}
                    className="shrink"
                >
                    {value ? labelOf(value) : title}
                </Text>
                <Icon
                    name="chevron-down"
                    size={16}
                    color={value ? 'brand' : 'muted'}
                />
            </Touchable>
            <OptionSheet
                open={isOpen}
                onClose={() => setIsOpen(false)}
                title={title}
                options={[
                    { value: ALL, label: t(`files.filters.${name}.all`) },
                    ...values.map((choice) => ({
                        value: choice,
                        label: labelOf(choice),
                    })),
                ]}
                value={value ?? ALL}
                onChange={(choice) =>
                    onChange(choice === ALL ? undefined : choice)
                }
            />
        </>
    );
}

export function FilterBar({ choices, filters, onChange }) {
    return (
        <View className="flex-row flex-wrap gap-2">
            {Object.entries(choices).map(([name, values]) => (
                <FilterChip
                    key={name}
                    name={name}
                    values={values}
                    value={filters[name]}
                    onChange={(value) => onChange({ [name]: value })}
                />
            ))}
        </View>
    );
}
