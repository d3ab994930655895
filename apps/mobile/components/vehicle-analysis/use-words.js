import { useTranslation } from 'react-i18next';
import { joinFacts, useFormat } from '../design-system';

/** `t` and `format`, with the phrases that a vehicle's screens share. An unknown distance is null. */
export function useWords(timeZone) {
    const { t } = useTranslation();
    const format = useFormat(timeZone);
    const distance = (km) =>
        km === null ? null : t('vehicleAnalysis.km', { km: format.number(km) });
    const driven = ({ minutes, km }) =>
        joinFacts(
            minutes > 0 && format.duration(minutes),
            km > 0 && distance(km),
        );
    const holder = ({ name, cardNumber }) =>
        name || cardNumber || t('vehicleAnalysis.drivers.unnamed');

    function questionTitle(question) {
        if (question.kind === 'card') return holder(question);
        if (question.kind === 'driving') return driven(question);
        return t(`vehicleAnalysis.kinds.${question.kind}.title`, {
            distance: distance(question.km),
        });
    }

    return { t, format, distance, driven, holder, questionTitle };
}
