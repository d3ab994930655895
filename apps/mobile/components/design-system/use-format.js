import { createFormat } from '@tachomira/locales';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useDeviceTimeZone } from './device-time-zone';

/** Dates and durations in the current language, in `timeZone` or else the device's. */
export function useFormat(timeZone) {
    const { t, i18n } = useTranslation();
    const deviceZone = useDeviceTimeZone();
    const { language } = i18n;
    const zone = timeZone ?? deviceZone;

    return useMemo(
        () => createFormat({ language, timeZone: zone, t, now: new Date() }),
        [language, zone, t],
    );
}
