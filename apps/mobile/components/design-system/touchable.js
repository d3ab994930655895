import { Pressable } from 'react-native';

const SPACE_BAR_ROLES = new Set(['checkbox', 'radio', 'switch', 'tab']);

/** The base of everything that can be pressed: it dims under the finger and obeys the keyboard. */
export function Touchable({
    role = 'button',
    className = '',
    disabled = false,
    onPress,
    ...props
}) {
    // A browser gives the space bar to buttons only.
    function pressOnSpace(event) {
        if (event.key !== ' ' || disabled) return;
        event.preventDefault();
        onPress();
    }

    return (
        <Pressable
            className={`active:opacity-70 ${className}`}
            disabled={disabled}
            onKeyDown={SPACE_BAR_ROLES.has(role) ? pressOnSpace : undefined}
            onPress={() => onPress?.()}
            role={role}
            {...props}
        />
    );
}
