import {
    getCountryForTimezone,
    getTimezonesForCountry,
} from 'countries-and-timezones';
import { getLocales } from 'expo-localization';
import { useMemo } from 'react';
import { useDeviceTimeZone, useFormat } from '../design-system';

// The time zone database keeps many a country's own city, such as Amsterdam, only as an alias.
const WITH_ALIASES = { deprecated: true };

/** Where the device seems to be. Its zone tells more than its language, which is often just English. */
export function useDevicePlace() {
    const timeZone = useDeviceTimeZone();
    const known = useFormat()
        .countries()
        .map(({ value }) => value);
    const guesses = [
        getCountryForTimezone(timeZone, WITH_ALIASES)?.id,
        ...getLocales().map(({ regionCode }) => regionCode),
    ].filter((code) => /^[A-Z]{2}$/.test(code));

    return {
        timeZone,
        country:
            guesses.find((code) => known.includes(code)) ?? guesses[0] ?? '',
    };
}

/** The countries that use tachographs, and `current` if it is another. */
export function useCountryOptions(current) {
    const format = useFormat();
    const options = format.countries();
    const isListed = !current || options.some(({ value }) => value === current);
    return isListed
        ? options
        : [{ value: current, label: format.country(current) }, ...options];
}

const zonesOf = (country) =>
    getTimezonesForCountry(country, WITH_ALIASES)
        .filter(
            ({ name, countries }) =>
                name.includes('/') && countries[0] === country,
        )
        .map(({ name }) => name);

/** The zone in use and the device's come first, then UTC and those of each country. */
export function useTimeZoneOptions(current) {
    const format = useFormat();
    const deviceZone = useDeviceTimeZone();

    return useMemo(() => {
        const countryNames = new Map(
            format
                .countries()
                .flatMap(({ value, label }) =>
                    zonesOf(value).map((zone) => [zone, label]),
                ),
        );
        return [
            ...new Set([current, deviceZone, 'UTC', ...countryNames.keys()]),
        ].map((zone) => ({
            value: zone,
            label: format.zoneName(zone),
            description: countryNames.get(zone),
        }));
    }, [format, current, deviceZone]);
}
