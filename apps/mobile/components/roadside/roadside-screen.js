import { roadsideCheck } from '@tachomira/hours';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useOwnTimeline } from '../../lib/own-timeline';
import { useNow } from '../../lib/use-now';
import {
    InLanguage,
    LanguageSwitch,
    QueryState,
    Screen,
    useDeviceTimeZone,
    useFormat,
} from '../design-system';
import { NoCardData } from '../home/card-actions';
import { RoadsideReport } from './roadside-report';
import { ShareButton } from './share-button';

function describeRead(readAt, now, { t, format }) {
    if (!readAt) return null;
    return format.isoDate(readAt) === format.isoDate(now)
        ? t('roadside.cardReadToday', { time: format.time(readAt) })
        : t('roadside.cardRead', { time: format.dateTime(readAt) });
}

/** Judged on the phone from the saved record, so it needs no connection. The own log has no say. */
function RoadsideCheck({ language, onLanguage, onBack }) {
    const { t } = useTranslation();
    const format = useFormat();
    const dayTimeZone = useDeviceTimeZone();
    const now = useNow();
    const query = useOwnTimeline();
    const timeline = query.data;
    const check = useMemo(
        () =>
            timeline?.recordedUntil &&
            roadsideCheck(timeline.activities, now, {
                ...timeline.options,
                dayTimeZone,
            }),
        [timeline, now, dayTimeZone],
    );

    return (
        <Screen
            action={
                <LanguageSwitch
                    onChange={onLanguage}
                    title={t('roadside.language')}
                    value={language}
                />
            }
            eyebrow={describeRead(timeline?.lastCardDownload, now, {
                t,
                format,
            })}
            footer={
                check && (
                    <ShareButton
                        check={check}
                        driver={timeline.driver}
                        now={now}
                    />
                )
            }
            onBack={onBack}
            title={t('roadside.title')}
        >
            <QueryState query={query}>
                {() =>
                    check ? (
                        <RoadsideReport check={check} timeline={timeline} />
                    ) : (
                        <NoCardData />
                    )
                }
            </QueryState>
        </Screen>
    );
}

export default function RoadsideScreen({ navigation }) {
    const { i18n } = useTranslation();
    const [chosen, setChosen] = useState(null);
    const language = chosen ?? i18n.language;

    return (
        <InLanguage language={language}>
            <View className="flex-1" lang={language}>
                <RoadsideCheck
                    language={language}
                    onBack={navigation.goBack}
                    onLanguage={setChosen}
                />
            </View>
        </InLanguage>
    );
}
