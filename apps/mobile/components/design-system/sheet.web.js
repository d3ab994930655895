import { createContext, useContext, useEffect, useRef, useState } from 'react';
import { Modal, Pressable, ScrollView, View } from 'react-native';
import { hasLargeText } from './room';
import { SheetHeader } from './sheet-header';
import { useBrowserBack } from './use-browser-back';
import { useFooterEdge } from './use-footer-edge';
import { useIsOnScreen } from './use-is-on-screen';

/** Lets a sheet tell the one that it opened from to step out of a screen reader's way. */
const CoverOuterSheet = createContext(null);

/** At a desk a form is ready for typing. On a touch screen the keyboard would cover it. */
function focusFirstField(dialog) {
    if (matchMedia('(pointer: fine)').matches) {
        dialog
            ?.querySelector(
                'input:is(:not([type]), [type=text], [type=password])',
            )
            ?.focus({ preventScroll: true });
    }
}

/**
 * A dialog, at the bottom of a narrow window and in the middle of a wide one. Modal keeps the
 * focus inside, closes on Escape and returns the focus to where it was.
 */
export function Sheet({ open, onClose, footer, children, ...header }) {
    const isShown = useIsOnScreen() && open;
    const coverOuter = useContext(CoverOuterSheet);
    const [isCovered, setIsCovered] = useState(false);
    const { edge, measures } = useFooterEdge();
    const dialog = useRef(null);
    useBrowserBack(isShown && !isCovered ? onClose : null);

    useEffect(() => {
        if (!isShown || !coverOuter) return;
        coverOuter(true);
        return () => coverOuter(false);
    }, [isShown, coverOuter]);

    if (!isShown) return null;

    // Pinned, large buttons would leave no room to read in.
    const buttons = footer ? (
        <View className="gap-2 px-[18px] pb-1 pt-3">{footer}</View>
    ) : null;

    return (
        <Modal
            aria-hidden={isCovered}
            aria-label={header.title}
            onRequestClose={onClose}
            onShow={() => focusFirstField(dialog.current)}
            transparent
        >
            <View className="flex-1 items-center justify-end sm:justify-center">
                <View
                    className="border-line bg-card motion-safe:animate-rise z-10 max-h-[92%] w-full rounded-t-xl pb-4 pt-4 !outline-none sm:max-w-[520px] sm:rounded-xl sm:border"
                    ref={dialog}
                    tabIndex={-1}
                >
                    <SheetHeader {...header} onClose={onClose} />
                    <ScrollView
                        className="!-outline-offset-2"
                        tabIndex={0}
                        {...measures}
                    >
                        <View className="gap-3 px-[18px] py-1">
                            <CoverOuterSheet value={setIsCovered}>
                                {children}
                            </CoverOuterSheet>
                        </View>
                        {hasLargeText() && buttons}
                    </ScrollView>
                    {buttons && !hasLargeText() && (
                        <View className={edge}>{buttons}</View>
                    )}
                </View>
                <Pressable
                    aria-hidden
                    className="motion-safe:animate-fade absolute inset-0 cursor-default bg-black/50"
                    onPress={() => onClose()}
                    tabIndex={-1}
                />
            </View>
        </Modal>
    );
}
