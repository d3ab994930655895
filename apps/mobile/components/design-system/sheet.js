import BottomSheet, {
    BottomSheetBackdrop,
    BottomSheetScrollView,
    BottomSheetTextInput,
} from '@gorhom/bottom-sheet';
import { RADII } from '@tachomira/theme';
import { cssInterop } from 'nativewind';
import { useRef } from 'react';
import { Modal, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SheetHeader } from './sheet-header';
import { TextInputContext } from './text-input-context';
import { useColors } from './theme';
import { ToastHost } from './toast';
import { useIsOnScreen } from './use-is-on-screen';

const TOP_GAP = 24;

cssInterop(BottomSheetTextInput, { className: 'style' });

function Backdrop(props) {
    return (
        <BottomSheetBackdrop
            {...props}
            accessible={false}
            appearsOnIndex={0}
            disappearsOnIndex={-1}
        />
    );
}

/**
 * A bottom sheet. It sits in a Modal rather than a portal, so its content keeps the screen's
 * contexts, Android's Back closes it, and screen readers stay inside it.
 */
export function Sheet({ open, onClose, footer, children, ...header }) {
    const colors = useColors();
    const insets = useSafeAreaInsets();
    const sheet = useRef(null);
    const isOnScreen = useIsOnScreen();
    if (!open || !isOnScreen) return null;

    // The owner may keep the sheet open, to ask about unsaved text; it then slides back.
    function handleDragClose() {
        onClose();
        sheet.current?.expand();
    }

    return (
        <Modal
            navigationBarTranslucent
            onRequestClose={() => onClose()}
            statusBarTranslucent
            transparent
        >
            <GestureHandlerRootView>
                <BottomSheet
                    accessible={false}
                    backdropComponent={Backdrop}
                    backgroundStyle={{
                        backgroundColor: colors.card,
                        borderRadius: RADII.xl,
                    }}
                    enablePanDownToClose
                    handleIndicatorStyle={{
                        backgroundColor: colors.line,
                        width: 40,
                    }}
                    keyboardBlurBehavior="restore"
                    onClose={handleDragClose}
                    ref={sheet}
                    topInset={insets.top + TOP_GAP}
                >
                    <BottomSheetScrollView keyboardShouldPersistTaps="handled">
                        <SheetHeader {...header} onClose={onClose} />
                        <TextInputContext value={BottomSheetTextInput}>
                            <View
                                className="gap-3 px-[18px] pb-5"
                                style={{ marginBottom: insets.bottom }}
                            >
                                {children}
                                {footer}
                            </View>
                        </TextInputContext>
                    </BottomSheetScrollView>
                </BottomSheet>
                <ToastHost />
            </GestureHandlerRootView>
        </Modal>
    );
}
