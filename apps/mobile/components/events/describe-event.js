const ICONS = {
    tampering: 'shield-alert',
    overspeed: 'gauge',
    event: 'info',
    fault: 'wrench',
};

function describeLength(seconds, { t, format }) {
    if (seconds === null) return t('events.notEnded');
    if (seconds === 0) return null;
    return seconds < 60
        ? t('events.seconds', { seconds })
        : format.duration(Math.round(seconds / 60));
}

/** An event in plain words. What it does not have is null. */
export function describeEvent(event, { t, format }) {
    const code = event.code.toString(16).toUpperCase().padStart(2, '0');
    const speed = (kmh) =>
        kmh === null ? null : t('events.speed', { speed: kmh });

    return {
        code,
        icon: ICONS[event.group],
        title: t([`events.codes.x${code}`, `events.types.${event.type}.title`]),
        text: t(`events.types.${event.type}.text`),
        lasted: describeLength(event.durationSeconds, { t, format }),
        topSpeed: speed(event.maxKmh),
        averageSpeed: speed(event.averageKmh),
    };
}
