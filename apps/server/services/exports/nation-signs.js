/** NationAlpha (Appendix 1, 2.100), where it is not the ISO 3166 code. */
// prettier-ignore
const SIGNS = {
    AD: 'AND', AM: 'ARM', AT: 'A', BA: 'BIH', BE: 'B', DE: 'D', EE: 'EST',
    ES: 'E', FI: 'FIN', FO: 'FR', FR: 'F', GB: 'UK', HU: 'H', IE: 'IRL',
    IT: 'I', LI: 'FL', LU: 'L', MT: 'M', NO: 'N', PT: 'P', RS: 'SRB',
    RU: 'RUS', SE: 'S', SI: 'SLO', SM: 'RSM', VA: 'V',
};

/** A country as a tachograph writes it. */
export const nationSign = (country) => SIGNS[country] ?? country ?? 'UNK';
