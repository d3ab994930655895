import { routes } from '@tachomira/contract';
import { RULES } from '@tachomira/hours';
import { useTranslation } from 'react-i18next';
import { useApiMutation } from '../../lib/api';
import { FormSheet, useForm } from '../../lib/form';
import { Button, Text, TextField, toast } from '../design-system';

const GRADES = ['minor', 'serious'];

const mapGrades = (band, convert) =>
    Object.fromEntries(GRADES.map((grade) => [grade, convert(band[grade])]));

/** "1.30" may mean an hour and a half, so only plain digits count as minutes. */
const toMinutes = (text) => (/^\s*\d+\s*$/.test(text) ? Number(text) : NaN);

export const bandOf = (settings, ruleCode) =>
    settings.bands[ruleCode] ?? RULES[ruleCode].bands;

export function BandSheet({ settings, ruleCode, onClose }) {
    const { t } = useTranslation();
    const save = useApiMutation(routes.updateCompany);
    const path = `ruleSettings.bands.${ruleCode}`;
    const withBand = (band) => ({
        ruleSettings: {
            ...settings,
            bands: { ...settings.bands, [ruleCode]: band },
        },
    });

    const form = useForm({
        schema: routes.updateCompany.body,
        initialValues: withBand(mapGrades(bandOf(settings, ruleCode), String)),
        toInput: ({ ruleSettings }) =>
            withBand(mapGrades(ruleSettings.bands[ruleCode], toMinutes)),
        async onSubmit(body) {
            await save.mutateAsync({ body });
            onClose();
            toast(t('common.saved'));
        },
    });

    return (
        <FormSheet
            form={form}
            eyebrow={t('settings.rules.bands')}
            title={t(`rules.${ruleCode}.title`)}
            onClose={onClose}
        >
            <Text tone="muted">{t('settings.rules.bandHelp')}</Text>
            {GRADES.map((grade) => (
                <TextField
                    key={grade}
                    name={`${path}.${grade}`}
                    label={t(`settings.rules.upTo.${grade}`)}
                    inputMode="numeric"
                />
            ))}
            <Button
                variant="ghost"
                onPress={() =>
                    form.setFieldValue(
                        path,
                        mapGrades(RULES[ruleCode].bands, String),
                    )
                }
            >
                {t('settings.rules.useDefault')}
            </Button>
        </FormSheet>
    );
}
