import { useIsFocused } from '@react-navigation/native';
import { View } from 'react-native';

const COVERED = { visibility: 'hidden' };

/**
 * A covered screen is out of sight and out of the keyboard's reach, but keeps its layout. Under
 * `display: none`, a list would measure every row as empty and draw them all.
 */
function Scene({ children }) {
    return (
        <View className="flex-1" style={useIsFocused() ? undefined : COVERED}>
            {children}
        </View>
    );
}

export const sceneLayout = ({ children }) => <Scene>{children}</Scene>;

/** The presentation under which the stack leaves the screens below in place. */
export const STACK_PRESENTATION = 'transparentModal';
