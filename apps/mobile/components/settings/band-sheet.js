import { routes, severityBand } from '@tachomira/contract';
import { RULES } from '@tachomira/hours';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { useApiMutation } from '../../lib/api';
import { SheetForm, useForm } from '../../lib/form';
import { Button, Text, TextField } from '../design-system';

/** "1.30" may mean an hour and a half, so only plain digits count as minutes. */
const minutes = z
    .string()
    .trim()
    .regex(/^\d+$/, 'whole_minutes')
    .transform(Number);

const typedBand = z
    .object({ minor: minutes, serious: minutes })
    .pipe(severityBand);

const asTyped = ({ minor, serious }) => ({
    minor: `${minor}`,
    serious: `${serious}`,
});

export const bandOf = (settings, ruleCode) =>
    settings.bands[ruleCode] ?? RULES[ruleCode].bands;

export function BandSheet({ settings, ruleCode, onClose }) {
    const { t } = useTranslation();
    const save = useApiMutation(routes.updateCompany);
    const form = useForm({
        schema: typedBand,
        initialValues: asTyped(bandOf(settings, ruleCode)),
        async onSubmit(band) {
            const bands = { ...settings.bands, [ruleCode]: band };
            await save.mutateAsync({
                body: { ruleSettings: { ...settings, bands } },
            });
            onClose();
        },
    });

    return (
        <SheetForm
            form={form}
            eyebrow={t('settings.rules.bands')}
            title={t(`rules.${ruleCode}.title`)}
            onClose={onClose}
        >
            <Text tone="muted">{t('settings.rules.bandHelp')}</Text>
            <TextField
                name="minor"
                label={t('settings.rules.upTo.minor')}
                inputMode="numeric"
            />
            <TextField
                name="serious"
                label={t('settings.rules.upTo.serious')}
                inputMode="numeric"
            />
            <Button
                variant="ghost"
                onPress={() => form.setValues(asTyped(RULES[ruleCode].bands))}
            >
                {t('settings.rules.useDefault')}
            </Button>
        </SheetForm>
    );
}
