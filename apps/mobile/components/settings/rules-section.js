import { DAY, RULES, RULE_CODES, isInEuTable } from '@tachomira/hours';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
    ListRow,
    RowCard,
    SelectRow,
    SwitchRow,
    useFormat,
} from '../design-system';
import { BandSheet, bandOf } from './band-sheet';
import { Note, OptionCard } from './parts';
import { useCompanySetting } from './use-setting';

const PRESETS = ['bands', 'eu'];
const NIGHT_STEP = 30;
const TIMES_OF_DAY = Array.from(
    { length: DAY / NIGHT_STEP },
    (_, step) => step * NIGHT_STEP,
);

function WorkingTime({ settings: { workingTime, night }, onChange }) {
    const { t } = useTranslation();
    // In UTC, a minute of the day reads as that time of day.
    const format = useFormat('UTC');

    const edge = (name, other) => ({
        title: t(`settings.rules.night.${name}`),
        options: TIMES_OF_DAY.filter((time) => time !== other).map((time) => ({
            value: time,
            label: format.time(time),
        })),
        value: night[name],
        onChange: (time) => onChange({ night: { ...night, [name]: time } }),
    });

    return (
        <RowCard title={t('settings.rules.workingTime')}>
            <SwitchRow
                icon="hammer"
                title={t('settings.rules.checkWorkingTime')}
                subtitle={t('settings.rules.workingTimeNote')}
                value={workingTime}
                onChange={(value) => onChange({ workingTime: value })}
            />
            {workingTime && (
                <SelectRow icon="moon" {...edge('start', night.end)} />
            )}
            {workingTime && (
                <SelectRow icon="sunrise" {...edge('end', night.start)} />
            )}
        </RowCard>
    );
}

function Bands({ settings }) {
    const { t } = useTranslation();
    const format = useFormat();
    const [editing, setEditing] = useState(null);

    const usesBands = (code) =>
        (settings.workingTime || RULES[code].topic !== 'working_time') &&
        (settings.severityPreset === 'bands' || !isInEuTable(code));

    function renderRow(code) {
        const { minor, serious } = bandOf(settings, code);
        return (
            <ListRow
                key={code}
                title={t(`rules.${code}.title`)}
                subtitle={t('settings.rules.band', {
                    minor: format.duration(minor),
                    serious: format.duration(serious),
                })}
                onPress={() => setEditing(code)}
            />
        );
    }

    return (
        <>
            <RowCard title={t('settings.rules.bands')}>
                {RULE_CODES.filter(usesBands).map(renderRow)}
            </RowCard>
            {editing && (
                <BandSheet
                    settings={settings}
                    ruleCode={editing}
                    onClose={() => setEditing(null)}
                />
            )}
        </>
    );
}

export function RulesSection() {
    const { t } = useTranslation();
    const [{ ruleSettings: settings }, changeCompany] = useCompanySetting();
    const change = (changes) =>
        changeCompany({ ruleSettings: { ...settings, ...changes } });

    return (
        <>
            <WorkingTime settings={settings} onChange={change} />
            <OptionCard
                title={t('settings.rules.severity')}
                options={PRESETS.map((preset) => ({
                    value: preset,
                    label: t(`settings.rules.presets.${preset}.title`),
                    description: t(`settings.rules.presets.${preset}.summary`),
                }))}
                value={settings.severityPreset}
                onChange={(severityPreset) => change({ severityPreset })}
            />
            <Note>{t('settings.rules.note')}</Note>
            <Bands settings={settings} />
        </>
    );
}
