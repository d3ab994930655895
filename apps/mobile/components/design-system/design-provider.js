import { Geist_600SemiBold } from '@expo-google-fonts/geist/600SemiBold';
import { HankenGrotesk_400Regular } from '@expo-google-fonts/hanken-grotesk/400Regular';
import { HankenGrotesk_600SemiBold } from '@expo-google-fonts/hanken-grotesk/600SemiBold';
import { JetBrainsMono_500Medium } from '@expo-google-fonts/jetbrains-mono/500Medium';
import { FONTS } from '@tachomira/theme';
import { useFonts } from 'expo-font';
import { StatusBar } from 'expo-status-bar';
import { useEffect } from 'react';
import { Platform, View } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import '../../global.css';
import { DeviceTimeZoneProvider } from './device-time-zone';
import { keepFocus } from './keep-focus';
import { ToastHost } from './toast';

const FONT_FILES = {
    [FONTS.title]: Geist_600SemiBold,
    [FONTS.body]: HankenGrotesk_400Regular,
    [FONTS.strong]: HankenGrotesk_600SemiBold,
    [FONTS.mono]: JetBrainsMono_500Medium,
};

export function DesignProvider({ children }) {
    const [fontsLoaded, fontError] = useFonts(FONT_FILES);
    useEffect(keepFocus, []);

    // A browser redraws text when its font arrives. A phone does not, so it waits.
    if (Platform.OS !== 'web' && !fontsLoaded && !fontError) return null;

    return (
        <SafeAreaProvider>
            <DeviceTimeZoneProvider>
                <View className="bg-page flex-1">
                    <StatusBar style="auto" />
                    {children}
                    <ToastHost />
                </View>
            </DeviceTimeZoneProvider>
        </SafeAreaProvider>
    );
}
