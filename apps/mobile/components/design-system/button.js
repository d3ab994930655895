import { Children } from 'react';
import { ActivityIndicator, View } from 'react-native';
import { Icon } from './icon';
import { Text } from './text';
import { useColors } from './theme';
import { Touchable } from './touchable';

const VARIANTS = {
    primary: {
        box: 'border-transparent bg-brand hover:bg-brand/90',
        ink: 'inverse',
    },
    secondary: { box: 'border-line bg-card hover:bg-alt', ink: 'text' },
    ghost: { box: 'border-transparent hover:bg-alt', ink: 'brand' },
    danger: { box: 'border-line bg-card hover:bg-alt', ink: 'bad' },
    destructive: {
        box: 'border-transparent bg-bad hover:bg-bad/90',
        ink: 'inverse',
    },
};

const SIZES = {
    sm: { box: 'min-h-11 px-4', text: 'label', icon: 16 },
    md: { box: 'min-h-12 px-[18px]', text: 'strong', icon: 18 },
    lg: { box: 'min-h-[52px] px-6', text: 'action', icon: 20 },
};

export function Button({
    variant = 'primary',
    size = 'md',
    icon,
    loading = false,
    disabled = false,
    className = '',
    children,
    ...props
}) {
    const colors = useColors();
    const { box, ink } = VARIANTS[variant];
    const sizes = SIZES[size];

    return (
        <Touchable
            aria-busy={loading}
            className={`max-w-full flex-row items-center justify-center gap-2 rounded-full border py-1.5 ${sizes.box} ${box} ${disabled ? 'opacity-50' : ''} ${className}`}
            disabled={disabled || loading}
            {...props}
        >
            {loading && <ActivityIndicator aria-hidden color={colors[ink]} />}
            {icon && !loading && (
                <Icon color={ink} name={icon} size={sizes.icon} />
            )}
            <Text
                className="shrink text-center"
                tone={ink}
                variant={sizes.text}
            >
                {children}
            </Text>
        </Touchable>
    );
}

export function IconButton({
    icon,
    label,
    variant = 'secondary',
    disabled = false,
    className = '',
    ...props
}) {
    const { box, ink } = VARIANTS[variant];

    return (
        <Touchable
            aria-label={label}
            className={`size-11 items-center justify-center rounded-full border ${box} ${disabled ? 'opacity-50' : ''} ${className}`}
            disabled={disabled}
            {...props}
        >
            <Icon color={variant === 'ghost' ? 'muted' : ink} name={icon} />
        </Touchable>
    );
}

/** Buttons side by side, which move to a line each when their words need the room. */
export function ButtonRow({ className = '', children }) {
    return (
        <View className={`flex-row flex-wrap gap-2 ${className}`}>
            {Children.toArray(children).map((button) => (
                <View
                    className="web:min-w-fit web:basis-[48%] min-w-[48%] max-w-full grow"
                    key={button.key}
                >
                    {button}
                </View>
            ))}
        </View>
    );
}
