import { routes } from '@tachomira/contract';
import { dayBounds, toIso } from '@tachomira/hours';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useApiMutation } from '../../lib/api';
import { useMembership } from '../../lib/session';
import { ConfirmSheet, DateField, IconButton, toast } from '../design-system';
import { useCompanyFormat } from './use-company-format';

/** A card file holds no time of its own download, so a manager may know better than our guess. */
export function CorrectDownload({
    file: { id, downloadedAt, newestRecordAt },
}) {
    const { t } = useTranslation();
    const { company } = useMembership();
    const format = useCompanyFormat();
    const correction = useApiMutation(routes.correctDownload);
    const [day, setDay] = useState(null);

    const recordedDay = format.isoDate(downloadedAt);
    const firstDay = format.isoDate(newestRecordAt);
    const today = format.isoDate(new Date());
    const isPossible = day >= firstDay && day <= today;

    async function save() {
        // The day's earliest possible moment, which is never still to come.
        const moment =
            day === firstDay
                ? newestRecordAt
                : toIso(dayBounds(day, company.timeZone).start);
        await correction.mutateAsync({
            params: { id },
            body: { downloadedAt: moment },
        });
        toast(t('files.correction.done'));
    }

    return (
        <>
            <IconButton
                icon="pencil"
                variant="ghost"
                className="-mr-2.5"
                label={t('files.correction.title')}
                onPress={() => setDay(recordedDay)}
            />
            <ConfirmSheet
                open={day !== null}
                onClose={() => setDay(null)}
                title={t('files.correction.title')}
                confirmLabel={t('common.save')}
                destructive={false}
                disabled={!isPossible || day === recordedDay}
                onConfirm={save}
            >
                <DateField
                    label={t('files.correction.label')}
                    hint={t('files.correction.hint')}
                    error={
                        isPossible
                            ? undefined
                            : t('files.correction.outOfRange', {
                                  first: format.fullDate(firstDay),
                              })
                    }
                    min={firstDay}
                    max={today}
                    value={day ?? recordedDay}
                    onChange={setDay}
                />
            </ConfirmSheet>
        </>
    );
}
