import { View } from 'react-native';
import { useIsWide, useRoom } from './room';
import { usePaneKeys } from './use-pane-keys';

/** The usual outline would lie under the pane's own screen. */
const FOCUS_RING =
    'web:after:pointer-events-none web:after:absolute web:after:inset-0 web:after:border-brand web:focus-visible:after:border-2 web:!outline-none';

/** A list with its detail beside it. A phone has room for one of the two. */
export function SplitView({ list, detail }) {
    const isWide = useIsWide();
    const { scale } = useRoom();
    const paneKeys = usePaneKeys();
    const listWidth = { minWidth: 390 * scale, maxWidth: 450 * scale };

    return (
        <View className="bg-page flex-1 flex-row">
            {(isWide || !detail) && (
                <View
                    className={`border-line ${FOCUS_RING} ${isWide ? 'w-[42%] border-r' : 'flex-1'}`}
                    style={isWide ? listWidth : undefined}
                    {...paneKeys.list}
                >
                    {list}
                </View>
            )}
            {(isWide || Boolean(detail)) && (
                <View className={`flex-1 ${FOCUS_RING}`} {...paneKeys.detail}>
                    {detail}
                </View>
            )}
        </View>
    );
}
