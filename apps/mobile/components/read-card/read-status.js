import { READER_ERRORS } from '@tachomira/card-reader';
import { useKeepAwake } from 'expo-keep-awake';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, Platform, View } from 'react-native';
import { errorMessage } from '../../lib/api';
import { Card, Icon, ProgressBar, Text } from '../design-system';

const USB_ERRORS = [READER_ERRORS.noReader, READER_ERRORS.permissionDenied];

/** Keeps one height in every phase, so that the steps below never move. */
function Stage({ icon = 'id-card', color = 'brand', children }) {
    return (
        <Card className="min-h-[266px] justify-center">
            <View className="items-center gap-1 px-1.5 py-2.5">
                <View className="mb-2">
                    <Icon
                        color={color}
                        name={icon}
                        size={80}
                        strokeWidth={1.2}
                    />
                </View>
                {children}
            </View>
        </Card>
    );
}

function Message({ title, lines, role, ...stage }) {
    const news = role && [title, ...lines].join('. ');

    // VoiceOver has no live regions.
    useEffect(() => {
        if (news && Platform.OS === 'ios') {
            AccessibilityInfo.announceForAccessibility(news);
        }
    }, [news]);

    return (
        <Stage {...stage}>
            <View
                aria-live="polite"
                className="max-w-[380px] gap-1.5"
                role={role}
            >
                <Text className="text-center" level={2} variant="heading">
                    {title}
                </Text>
                {lines.map((line) => (
                    <Text className="text-center" key={line} tone="muted">
                        {line}
                    </Text>
                ))}
            </View>
        </Stage>
    );
}

function Progress({ share, title, caption }) {
    const { t, i18n } = useTranslation();

    // A browser may refuse the lock, and then there is none to give back.
    useKeepAwake(undefined, { suppressDeactivateWarnings: true });

    return (
        <Stage>
            <Text variant="display">
                {share.toLocaleString(i18n.language, { style: 'percent' })}
            </Text>
            <Text className="text-center" role="status" variant="strong">
                {title}
            </Text>
            <Text className="text-center" variant="caption">
                {caption}
            </Text>
            <ProgressBar
                className="mt-4"
                label={t('reader.title')}
                value={share}
            />
        </Stage>
    );
}

function describeProgress({ phase, block }, t) {
    const caption = t('reader.progress.leaveCard');

    if (phase === 'saving') {
        return { share: 1, title: t('reader.progress.saving'), caption };
    }
    if (!block) {
        return { share: 0, title: t('reader.progress.starting'), caption };
    }

    const { name, index, total } = block;

    return {
        share: (index - 1) / total,
        title: t([`reader.blocks.${name}`, 'reader.blocks.details']),
        caption: t('reader.progress.block', { index, total }),
    };
}

function Failure({ error }) {
    const { t } = useTranslation();
    const text = (part, defaultValue) =>
        t(
            [error.reason, error.code].map(
                (name) => `reader.errors.${name}.${part}`,
            ),
            { defaultValue },
        );

    return (
        <Message
            color="bad"
            icon={USB_ERRORS.includes(error.code) ? 'usb' : 'id-card'}
            lines={[text('advice', errorMessage(error, t))]}
            role="alert"
            title={text('title', t('reader.failed'))}
        />
    );
}

function introTitle({ hasCard, isNext }) {
    if (isNext) return 'reader.intro.next';
    return hasCard ? 'reader.intro.ready' : 'reader.intro.title';
}

export function ReadStatus({ state, ...slot }) {
    const { t } = useTranslation();

    switch (state.phase) {
        case 'idle':
            return (
                <Message
                    lines={[t('reader.intro.text')]}
                    title={t(introTitle(slot))}
                />
            );
        case 'failed':
            return <Failure error={state.error} />;
        case 'done':
            return (
                <Message
                    color="ok"
                    icon="circle-check"
                    lines={state.warnings.map((code) =>
                        t(`reader.warnings.${code}`),
                    )}
                    role="status"
                    title={t('reader.done.title')}
                />
            );
        default:
            return <Progress {...describeProgress(state, t)} />;
    }
}
