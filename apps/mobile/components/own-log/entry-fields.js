import { HOUR } from '@tachomira/hours';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { OptionList, Text, Touchable, useFormat } from '../design-system';
import { useMoment } from '../home/use-moment';
import { activityOptions } from './activities';

const STEPS = [-HOUR, -5, 5, HOUR];

export function ActivityChoice({ value, onChange }) {
    const { t } = useTranslation();

    return (
        <OptionList
            label={t('home.log.gap.what')}
            onChange={onChange}
            options={activityOptions((type) => t(`analysis.activity.${type}`))}
            value={value}
        />
    );
}

function StepButton({ step, disabled, onPress }) {
    const { t } = useTranslation();
    const duration = useFormat().duration(Math.abs(step));

    return (
        <Touchable
            aria-label={t(step < 0 ? 'home.log.earlier' : 'home.log.later', {
                duration,
            })}
            className={`border-line bg-card min-h-11 grow items-center justify-center rounded-full border px-1.5 ${disabled ? 'opacity-50' : ''}`}
            disabled={disabled}
            onPress={onPress}
        >
            <Text variant="label">{`${step < 0 ? '−' : '+'}${duration}`}</Text>
        </Touchable>
    );
}

/** Moves a time between `min` and `max`. Unlike a clock face, it needs no date across midnight. */
export function TimeStepper({ label, value, min, max, onChange }) {
    const moment = useMoment();
    const after = (step) => Math.min(max, Math.max(min, value + step));

    return (
        <View
            aria-label={label}
            className="bg-alt gap-2.5 rounded-lg p-3"
            role="group"
        >
            <View
                accessible
                aria-live="polite"
                className="flex-row flex-wrap items-center justify-between gap-x-3 px-1"
            >
                <Text variant="strong">{label}</Text>
                <Text variant="figure">{moment(value)}</Text>
            </View>
            <View className="flex-row flex-wrap gap-1.5">
                {STEPS.map((step) => (
                    <StepButton
                        disabled={after(step) === value}
                        key={step}
                        onPress={() => onChange(after(step))}
                        step={step}
                    />
                ))}
            </View>
        </View>
    );
}
