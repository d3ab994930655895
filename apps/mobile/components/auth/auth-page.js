import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { changeLanguage } from '../../lib/i18n';
import {
    IconButton,
    LanguageSwitch,
    Logo,
    Screen,
    Text,
    useIsWide,
} from '../design-system';
import { Pitch } from './pitch';

function LanguageButton() {
    const { t, i18n } = useTranslation();

    return (
        <LanguageSwitch
            title={t('settings.language.title')}
            value={i18n.language}
            onChange={changeLanguage}
        />
    );
}

/** The frame of every screen that comes before Home. Where there is no pitch, `picture` heads it. */
export function AuthPage({
    title,
    message,
    onBack,
    action = <LanguageButton />,
    picture,
    children,
}) {
    const { t } = useTranslation();
    const isWide = useIsWide();

    return (
        <View className="flex-1 flex-row">
            {isWide && <Pitch />}
            <Screen width="narrow">
                <View className="flex-row flex-wrap items-center justify-between gap-2 px-1.5 pt-5">
                    <View>
                        {onBack && (
                            <IconButton
                                icon="arrow-left"
                                label={t('common.back')}
                                onPress={onBack}
                            />
                        )}
                        {!onBack && !isWide && <Logo />}
                    </View>
                    {action}
                </View>
                <View className="wide:justify-center wide:pb-24 grow gap-4 px-1.5 pb-6 pt-8">
                    {!isWide && picture}
                    <View className="gap-1.5 pb-2">
                        <Text variant="title" level={1}>
                            {title}
                        </Text>
                        <Text tone="muted">{message}</Text>
                    </View>
                    {children}
                </View>
            </Screen>
        </View>
    );
}
