import { useTranslation } from 'react-i18next';
import { useSavedLog } from '../../lib/own-log';
import { toast } from '../design-system';

/** Replaces the log on screen at once, and says so if the phone could not keep it. */
export function useSaveLog() {
    const { t } = useTranslation();
    const { save } = useSavedLog();

    return (entries) =>
        save(entries).catch(() =>
            toast(t('home.log.notSaved'), { tone: 'bad' }),
        );
}
