import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import { i18n } from '../i18n';

const CHANNEL_ID = 'reminders';

// A break alert matters just as much while the app is open in its holder.
Notifications.setNotificationHandler({
    handleNotification: async () => ({
        shouldShowBanner: true,
        shouldShowList: true,
        shouldPlaySound: true,
        shouldSetBadge: false,
    }),
});

/** Android shows neither its permission prompt nor a notification until there is a channel. */
async function ensureChannel() {
    if (Platform.OS !== 'android') return;
    await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
        name: i18n.t('settings.notifications.channel'),
        importance: Notifications.AndroidImportance.HIGH,
    });
}

let work = Promise.resolve();

/** Two replacements that overlapped would leave some of each. */
function inTurn(job) {
    const done = work.then(job);
    work = done.catch(() => {});
    return done;
}

function toPermission({ granted, canAskAgain }) {
    if (granted) return 'granted';
    return canAskAgain ? 'undetermined' : 'denied';
}

export const getNotificationPermission = async () =>
    toPermission(await Notifications.getPermissionsAsync());

export async function askNotificationPermission() {
    await ensureChannel();
    return toPermission(await Notifications.requestPermissionsAsync());
}

/** Makes `[{ at, title, body }]` the group's only scheduled notifications. iOS keeps 64 in all. */
export const replaceNotifications = (group, notifications) =>
    inTurn(async () => {
        const prefix = `${group}/`;
        for (const {
            identifier,
        } of await Notifications.getAllScheduledNotificationsAsync()) {
            if (identifier.startsWith(prefix)) {
                await Notifications.cancelScheduledNotificationAsync(
                    identifier,
                );
            }
        }

        await ensureChannel();
        for (const [index, { at, title, body }] of notifications.entries()) {
            if (at <= Date.now()) continue;
            await Notifications.scheduleNotificationAsync({
                identifier: prefix + index,
                content: { title, body, sound: true },
                trigger: {
                    type: Notifications.SchedulableTriggerInputTypes.DATE,
                    date: at,
                    channelId: CHANNEL_ID,
                },
            });
        }
    });

/** Those already on show go too: they name drivers, and the next user may share this phone. */
export const clearNotifications = () =>
    inTurn(async () => {
        await Notifications.cancelAllScheduledNotificationsAsync();
        await Notifications.dismissAllNotificationsAsync();
    });
