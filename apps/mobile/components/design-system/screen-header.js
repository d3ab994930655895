import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconButton } from './button';
import { hasLargeText, useIsCramped, useRoom } from './room';
import { Text } from './text';

const BACK_WIDTH = 56;
const LETTER_WIDTH = 11.5;
const FEWEST_LETTERS = 8;

const longestWord = (text) =>
    Math.max(
        FEWEST_LETTERS,
        ...text.split(/[\s-]/).map(({ length }) => length),
    );

/** A long surname sends `action` to the next line before it would break. */
export function ScreenHeader({ eyebrow, title, onBack, action, className }) {
    const { t } = useTranslation();
    const besideBack = useIsCramped() ? 'subheading' : 'heading';
    const titleWidth =
        useRoom().scale * LETTER_WIDTH * longestWord(title ?? '');

    return (
        <View
            className={`flex-row flex-wrap items-center justify-end gap-x-3 gap-y-2 pb-2.5 pt-5 ${className}`}
        >
            <View
                className="shrink grow flex-row items-center gap-3"
                style={{ flexBasis: titleWidth + (onBack ? BACK_WIDTH : 0) }}
            >
                {onBack && (
                    <IconButton
                        icon="arrow-left"
                        label={t('common.back')}
                        onPress={onBack}
                    />
                )}
                <View className="min-h-11 flex-1 justify-center">
                    {eyebrow ? (
                        <Text
                            numberOfLines={hasLargeText() ? 4 : 2}
                            variant="eyebrow"
                        >
                            {eyebrow}
                        </Text>
                    ) : null}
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
            </View>
            {action ? (
                <View className="max-w-full flex-row items-center gap-2">
                    {action}
                </View>
            ) : null}
        </View>
    );
}
