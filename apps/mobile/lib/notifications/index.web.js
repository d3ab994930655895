// A browser cannot schedule ahead, so these show only while the app is open in a tab.

/** Timers stand still while a computer sleeps, so the clock is checked instead. */
const CHECK_EVERY_MS = 10_000;

/** A hidden tab checks about once a minute. Any later, "due in 5 min" would be untrue. */
const LATEST_MS = 2 * 60_000;

const SHOWN_KEY = 'notifications/shown';

const groups = new Map();
let timer;

function permission() {
    const answer = window.Notification?.permission ?? 'denied';
    return answer === 'default' ? 'undetermined' : answer;
}

async function show(group, { title, body }) {
    // With one tag, several open tabs show one notification.
    const options = { body, icon: '/icon-192.png', tag: `${group}/${title}` };
    try {
        new Notification(title, options).onclick = () => window.focus();
    } catch {
        // Browsers on phones allow notifications only from a service worker.
        const worker = await navigator.serviceWorker.ready;
        await worker.showNotification(title, options);
    }
}

const isDue = ({ at, until = Number(at) + LATEST_MS }, now) =>
    at <= now && now < until;

/** The last one shown of each group is kept on disk, so that no reload or other tab repeats it. */
function showDue() {
    if (permission() !== 'granted') return;
    const now = Date.now();
    const shown = JSON.parse(localStorage.getItem(SHOWN_KEY)) ?? {};

    for (const [group, notifications] of groups) {
        const due = notifications.findLast((each) => isDue(each, now));
        if (!due || shown[group] === Number(due.at)) continue;

        shown[group] = Number(due.at);
        localStorage.setItem(SHOWN_KEY, JSON.stringify(shown));
        show(group, due);
    }
}

export const getNotificationPermission = async () => permission();

export async function askNotificationPermission() {
    await window.Notification?.requestPermission();
    return permission();
}

/**
 * Makes `[{ at, until?, title, body }]` the group's only scheduled notifications. One with `until`
 * also shows if the app is first opened after its time.
 */
export async function replaceNotifications(group, notifications) {
    // The old plan may hold one that fell due since the last check.
    showDue();
    groups.set(
        group,
        notifications
            .filter(({ at, until = at }) => until > Date.now())
            .sort((a, b) => a.at - b.at),
    );
    timer ??= setInterval(showDue, CHECK_EVERY_MS);
}

export async function clearNotifications() {
    groups.clear();
    localStorage.removeItem(SHOWN_KEY);
}
