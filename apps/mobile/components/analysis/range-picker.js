import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useMembership } from '../../lib/session';
import {
    Button,
    DateField,
    SegmentedControl,
    Sheet,
    Text,
    inOnePiece,
    useFormat,
} from '../design-system';
import { presetRanges, rangeProblem } from './ranges';

/** A range that needs two lines breaks at its dash. */
const keepDatesWhole = (range) => inOnePiece(range).replace('–\u00a0', '– ');

function ZoneSwitch({ isUtc, onChange }) {
    const { t } = useTranslation();
    const localName = useFormat(useMembership().company.timeZone).zoneName();
    if (isUtc === undefined || localName === 'UTC') return null;

    return (
        <View className="gap-1.5">
            <Text variant="label">{t('analysis.range.zone')}</Text>
            <SegmentedControl
                kind="choice"
                label={t('analysis.range.zone')}
                onChange={onChange}
                options={[
                    { value: false, label: localName },
                    { value: true, label: 'UTC' },
                ]}
                value={isUtc}
            />
            <Text variant="caption">{t('analysis.range.zoneHint')}</Text>
        </View>
    );
}

function RangeSheet({ range, presets, isUtc, onChange, onClose }) {
    const { t } = useTranslation();
    const [typed, setTyped] = useState(range);
    const [wasTried, setWasTried] = useState(false);
    const fault = rangeProblem(typed);

    function choose(chosen) {
        onChange(chosen);
        onClose();
    }

    const showButton = (
        <Button onPress={() => (fault ? setWasTried(true) : choose(typed))}>
            {t('analysis.range.show')}
        </Button>
    );

    return (
        <Sheet
            footer={showButton}
            onClose={onClose}
            open
            title={t('analysis.range.title')}
        >
            <View className="flex-row flex-wrap gap-2">
                {Object.entries(presets).map(([name, preset]) => (
                    <Button
                        className="xs:min-w-[48%] grow"
                        icon={
                            preset.from === typed.from && preset.to === typed.to
                                ? 'check'
                                : null
                        }
                        key={name}
                        onPress={() => choose(preset)}
                        size="sm"
                        variant="secondary"
                    >
                        {t(`analysis.range.presets.${name}`)}
                    </Button>
                ))}
            </View>
            <View className="web:flex-row web:flex-wrap gap-2">
                {['from', 'to'].map((field) => (
                    <DateField
                        className="web:min-w-40 web:flex-1"
                        error={
                            wasTried &&
                            fault?.field === field &&
                            t(`analysis.range.${fault.problem}`)
                        }
                        key={field}
                        label={t(`analysis.range.${field}`)}
                        onChange={(date) =>
                            setTyped({ ...typed, [field]: date })
                        }
                        value={typed[field]}
                    />
                ))}
            </View>
            <ZoneSwitch
                isUtc={isUtc}
                onChange={(next) => onChange({ isUtc: next })}
            />
        </Sheet>
    );
}

/** The header's date button. `onChange` gets `{ from, to }`, or `{ isUtc }` if that is given. */
export function RangePicker({ range, report, timeZone, isUtc, onChange }) {
    const { t } = useTranslation();
    const format = useFormat(timeZone);
    const [isOpen, setIsOpen] = useState(false);
    const dates = format.range(range.from, range.to);

    return (
        <>
            <Button
                aria-label={t('analysis.range.button', { dates })}
                icon="calendar"
                onPress={() => setIsOpen(true)}
                size="sm"
                variant="secondary"
            >
                {keepDatesWhole(dates)}
            </Button>
            {isOpen && (
                <RangeSheet
                    isUtc={isUtc}
                    onChange={onChange}
                    onClose={() => setIsOpen(false)}
                    presets={presetRanges(format.isoDate(new Date()), report)}
                    range={range}
                />
            )}
        </>
    );
}
