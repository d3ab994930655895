import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { Icon, Logo, Text } from '../design-system';
import { DayDisc } from './day-disc';

const POINTS = {
    timeLeft: 'timer',
    infractions: 'shield-check',
    deadlines: 'calendar-days',
};

/** Says what the app is for, beside the form on a wide screen. */
export function Pitch() {
    const { t } = useTranslation();

    return (
        <View className="border-line bg-card w-[44%] border-r">
            <ScrollView contentContainerClassName="grow p-7">
                <Logo />
                <View className="w-full max-w-[380px] grow justify-center gap-4 self-center py-6">
                    <DayDisc />
                    <Text variant="title" className="pb-1 pt-4">
                        {t('auth.pitch.title')}
                    </Text>
                    {Object.entries(POINTS).map(([point, icon]) => (
                        <View
                            key={point}
                            className="flex-row items-center gap-3"
                        >
                            <Icon name={icon} color="brand" />
                            <Text tone="muted" className="flex-1">
                                {t(`auth.pitch.${point}`)}
                            </Text>
                        </View>
                    ))}
                </View>
            </ScrollView>
        </View>
    );
}
