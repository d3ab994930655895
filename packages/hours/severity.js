import { RULES } from './rule-table.js';

const EU_CATEGORIES = ['MI', 'SI', 'VSI', 'MSI'];

// Directive 2006/22, Annex III, and Regulation 2016/403, Annex I. By rule and
// limit: the measured minutes at which SI, VSI and MSI begin.
const EU_THRESHOLDS = {
    continuous_driving: { 270: [300, 360] },
    daily_driving: { 540: [600, 660, 810], 600: [660, 720, 900] },
    weekly_driving: { 3360: [3600, 3900, 4200] },
    fortnightly_driving: { 5400: [6000, 6300, 6750] },
    daily_rest: { 660: [599, 509], 540: [479, 419] },
    daily_rest_crew: { 540: [479, 419] },
    weekly_rest_late: { 8640: [8820, 9360] },
    weekly_rest_short: { 1440: [1319, 1199] },
    weekly_rest_two_weeks: { 1440: [1319, 1199], 2700: [2519, 2159] },
    weekly_working_time: { 3600: [3900, 4200] },
    work_breaks: { 30: [20, 10], 45: [30, 20] },
    night_work: { 600: [660, 780] },
};

const SEVERITY_OF_EU_CATEGORY = {
    MI: 'minor',
    SI: 'serious',
    VSI: 'very_serious',
    MSI: 'very_serious',
};

export const isInEuTable = (ruleCode) => ruleCode in EU_THRESHOLDS;

function euCategoryOf({ ruleCode, measuredMinutes, limitMinutes }) {
    const thresholds = EU_THRESHOLDS[ruleCode]?.[limitMinutes];
    if (!thresholds) return null;
    const reached = thresholds.filter((threshold) =>
        RULES[ruleCode].kind === 'maximum'
            ? measuredMinutes >= threshold
            : measuredMinutes <= threshold,
    );
    return EU_CATEGORIES[reached.length];
}

function severityInBands({ ruleCode, measuredMinutes, limitMinutes }, bands) {
    const { minor, serious } = bands?.[ruleCode] ?? RULES[ruleCode].bands;
    const off = Math.abs(measuredMinutes - limitMinutes);
    if (off <= minor) return 'minor';
    return off <= serious ? 'serious' : 'very_serious';
}

/** Both grades. Under the EU preset, a rule with no EU row keeps its bands. */
export function grade(finding, { severityPreset, bands }) {
    const euCategory = finding.euCategory ?? euCategoryOf(finding);
    const severity =
        severityPreset === 'eu' && euCategory
            ? SEVERITY_OF_EU_CATEGORY[euCategory]
            : severityInBands(finding, bands);
    return { severity, euCategory };
}
