import { useNavigation, useRoute } from '@react-navigation/native';
import { useIsWide } from '../design-system';

/**
 * The chosen row of a tab that is a SplitView, kept in the route's `param`. The same component is
 * also pushed under the name `screen`, from a phone's list or from a link, so that Back returns there.
 */
export function useSelection(screen, param) {
    const navigation = useNavigation();
    const route = useRoute();
    const isWide = useIsWide();
    const isPushed = route.name === screen;
    const id = route.params?.[param];
    const clear = () => navigation.setParams({ [param]: undefined });

    function select(nextId, params) {
        const address = { ...params, [param]: nextId };
        if (isWide || id) navigation.setParams(address);
        else navigation.navigate(screen, address);
    }

    /** For a record that is gone: also leaves the screens underneath that show it. */
    function forget() {
        if (!isPushed) return clear();
        const { routes } = navigation.getState();
        const first = routes.findIndex(({ params }) => params?.[param] === id);
        navigation.pop(routes.length - first);
    }

    const backToList = isWide ? undefined : clear;

    return {
        id,
        select,
        forget,
        onBack: isPushed ? navigation.goBack : backToList,
    };
}
