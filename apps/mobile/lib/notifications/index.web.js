// A browser cannot schedule ahead, so these show only while the app is open in a tab.

/** Timers stand still while a computer sleeps, so the clock is checked instead. */
const CHECK_EVERY_MS = 10_000;

const groups = new Map();
let timer;

function permission() {
    const answer = window.Notification?.permission ?? 'denied';
    return answer === 'default' ? 'undetermined' : answer;
}

async function show(group, { title, body }) {
    // With one tag, several open tabs show one notification.
    const options = { body, tag: `${group}/${title}` };
    try {
        new Notification(title, options);
    } catch {
        // Browsers on phones allow notifications only from a service worker.
        const worker = await navigator.serviceWorker.ready;
        await worker.showNotification(title, options);
    }
}

function showDue() {
    const now = Date.now();
    for (const [group, waiting] of groups) {
        const latest = waiting.findLast(({ at }) => at <= now);
        if (latest && permission() === 'granted') show(group, latest);
        groups.set(
            group,
            waiting.filter(({ at }) => at > now),
        );
    }
}

export const getNotificationPermission = async () => permission();

export async function askNotificationPermission() {
    await window.Notification?.requestPermission();
    return permission();
}

/** Makes `[{ at, title, body }]` the group's only scheduled notifications. */
export async function replaceNotifications(group, notifications) {
    showDue();
    const coming = notifications.filter(({ at }) => at > Date.now());
    groups.set(
        group,
        coming.sort((a, b) => a.at - b.at),
    );
    timer ??= setInterval(showDue, CHECK_EVERY_MS);
}

export async function clearNotifications() {
    groups.clear();
}
