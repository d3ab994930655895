/** Hands what the app's other tabs say to `onMessage`, and returns the function that tells them something. */
export function connectTabs(onMessage) {
    const channel = new BroadcastChannel('upload-queue');
    channel.onmessage = ({ data }) => onMessage(data);

    return (message) => channel.postMessage(message);
}
