const USUAL_SIZE = 16;

const scale =
    parseFloat(getComputedStyle(document.documentElement).fontSize) /
    USUAL_SIZE;

/** The browser's own font size setting, which react-native-web does not report. */
export const textScale = () => scale;
