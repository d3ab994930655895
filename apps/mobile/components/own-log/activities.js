/** The activities that a driver can log, each with its icon. */
export const ACTIVITY_ICONS = {
    driving: 'truck',
    work: 'hammer',
    available: 'square-slash',
    rest: 'bed',
};

export const activityOptions = (labelOf) =>
    Object.entries(ACTIVITY_ICONS).map(([value, icon]) => ({
        value,
        icon,
        label: labelOf(value),
    }));
