import { useLinkProps } from '@react-navigation/native';
import { Platform, Pressable } from 'react-native';
import { TABS, openAction } from '../../lib/navigation';

/** A real link in a browser, so that it can open in a new window, and a tab on a phone. */
export function TabLink({ name, selected, ...props }) {
    const link = useLinkProps({
        screen: TABS,
        params: { screen: name },
        action: openAction(name),
    });
    const state = Platform.select({
        web: { 'aria-current': selected ? 'page' : undefined },
        default: { role: 'tab', 'aria-selected': selected },
    });
    return <Pressable {...link} {...state} {...props} />;
}
