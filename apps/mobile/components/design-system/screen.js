import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext } from 'react';
import { useTranslation } from 'react-i18next';
import {
    KeyboardAvoidingView,
    RefreshControl,
    ScrollView,
    View,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from './button';
import { roomFor, useIsCramped } from './room';
import { Text } from './text';

const WIDTHS = {
    narrow: 'max-w-[440px]',
    normal: 'max-w-[760px]',
    full: 'max-w-[1100px]',
};

function ScreenHeader({ eyebrow, title, onBack, action, className }) {
    const { t } = useTranslation();
    const besideBack = useIsCramped() ? 'subheading' : 'heading';

    return (
        <View
            className={`flex-row flex-wrap items-center justify-end gap-x-3 gap-y-2 pb-2.5 pt-5 ${className}`}
        >
            {onBack && (
                <IconButton
                    icon="arrow-left"
                    label={t('common.back')}
                    onPress={onBack}
                />
            )}
            <View className="min-h-11 justify-center" style={roomFor(104)}>
                {eyebrow ? <Text variant="eyebrow">{eyebrow}</Text> : null}
                {title ? (
                    <Text
                        level={1}
                        numberOfLines={3}
                        variant={onBack ? besideBack : 'title'}
                    >
                        {title}
                    </Text>
                ) : null}
            </View>
            {action ? (
                <View className="max-w-full flex-row items-center gap-2">
                    {action}
                </View>
            ) : null}
        </View>
    );
}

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
                    <View className={`gap-2.5 pb-3.5 pt-2 ${column}`}>
                        {footer}
                    </View>
                ) : null}
            </View>
        </KeyboardAvoidingView>
    );
}
