import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext } from 'react';
import {
    KeyboardAvoidingView,
    RefreshControl,
    ScrollView,
    View,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ScreenHeader } from './screen-header';
import { useFooterEdge } from './use-footer-edge';

const WIDTHS = {
    narrow: 'max-w-[440px]',
    normal: 'max-w-[760px]',
    full: 'max-w-[1100px]',
};

/** A page: header, a body clear of the system bars and the keyboard, and a pinned footer. */
export function Screen({
    width = 'normal',
    scroll = true,
    footer,
    onRefresh,
    refreshing = false,
    children,
    ...header
}) {
    const insets = useSafeAreaInsets();
    const { edge, measures } = useFooterEdge();
    const isAboveTabs = useContext(BottomTabBarHeightContext) > 0;
    const column = `w-full self-center px-3.5 wide:px-5 ${WIDTHS[width]}`;
    const safeArea = {
        paddingTop: insets.top,
        paddingRight: insets.right,
        paddingBottom: isAboveTabs ? 0 : insets.bottom,
        paddingLeft: insets.left,
    };

    return (
        <KeyboardAvoidingView behavior="padding" style={{ flex: 1 }}>
            <View className="bg-page flex-1" style={safeArea}>
                {(header.title || header.onBack) && (
                    <ScreenHeader className={column} {...header} />
                )}
                {scroll ? (
                    <ScrollView
                        className="web:!-outline-offset-2"
                        contentContainerClassName="grow"
                        keyboardShouldPersistTaps="handled"
                        refreshControl={
                            onRefresh && (
                                <RefreshControl
                                    onRefresh={onRefresh}
                                    refreshing={refreshing}
                                />
                            )
                        }
                        tabIndex={0}
                        {...measures}
                    >
                        <View className={`grow gap-2.5 pb-3.5 ${column}`}>
                            {children}
                        </View>
                    </ScrollView>
                ) : (
                    <View className={`flex-1 gap-2.5 ${column}`}>
                        {children}
                    </View>
                )}
                {footer ? (
                    <View className={`gap-2.5 pb-3.5 pt-2.5 ${edge} ${column}`}>
                        {footer}
                    </View>
                ) : null}
            </View>
        </KeyboardAvoidingView>
    );
}
