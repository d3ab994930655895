import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon, ListRow, RowCard, Text, TONES } from '../design-system';

function Step({ number, isDone, ...row }) {
    const { t } = useTranslation();
    const mark = (
        <View
            accessible
            aria-label={t(isDone ? 'reader.steps.done' : 'reader.steps.open', {
                number,
            })}
            className={`size-8 items-center justify-center rounded-full ${TONES[isDone ? 'ok' : 'brand'].tint}`}
            role="img"
        >
            {isDone ? (
                <Icon color="ok" name="check" size={18} />
            ) : (
                <Text tone="brand" variant="strong">
                    {number}
                </Text>
            )}
        </View>
    );

    return <ListRow leading={mark} {...row} />;
}

function describeReader(reader, t) {
    if (!reader) {
        return t('reader.steps.connectHint');
    }

    return reader.hasPermission
        ? reader.name || t('reader.steps.connected')
        : t('reader.steps.permissionHint');
}

/** Each step ticks itself off as the phone sees it done. */
export function ReadSteps({ reader, generation, isRead }) {
    const { t } = useTranslation();
    const hasCard = Boolean(generation || reader?.hasCard);
    const cardHint = hasCard
        ? 'reader.steps.inserted'
        : 'reader.steps.insertHint';
    // The reader is not polled during a read, which may have begun with the grant.
    const connected = generation ? { ...reader, hasPermission: true } : reader;

    return (
        <RowCard>
            <Step
                isDone={Boolean(connected)}
                number={1}
                subtitle={describeReader(connected, t)}
                title={t('reader.steps.connect')}
            />
            <Step
                isDone={hasCard}
                number={2}
                subtitle={t(
                    generation ? `reader.generations.${generation}` : cardHint,
                )}
                title={t('reader.steps.insert')}
            />
            <Step
                isDone={isRead}
                number={3}
                subtitle={t('reader.steps.startHint')}
                title={t('reader.start')}
            />
        </RowCard>
    );
}
