import { Platform, Pressable } from 'react-native';
import { sectionOf, useOpenScreen } from '../../lib/navigation';

/** A real link in a browser, so that it can open in a new window, and a tab on a phone. */
export function TabLink({ name, path, selected, ...props }) {
    const open = useOpenScreen();
    const semantics = Platform.select({
        web: {
            role: 'link',
            href: `/${sectionOf(path)}`,
            'aria-current': selected ? 'page' : undefined,
        },
        default: { role: 'tab', 'aria-selected': selected },
    });

    function handlePress(event) {
        if (event?.metaKey || event?.ctrlKey || event?.shiftKey) return;
        event?.preventDefault();
        open(name);
    }

    return <Pressable onPress={handlePress} {...semantics} {...props} />;
}
