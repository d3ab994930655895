import AsyncStorage from '@react-native-async-storage/async-storage';

export const readJson = async (key) =>
    JSON.parse(await AsyncStorage.getItem(key));

export const writeJson = (key, value) =>
    AsyncStorage.setItem(key, JSON.stringify(value));

export const removeJson = (key) => AsyncStorage.removeItem(key);

/** The values of every key that starts with `prefix`. */
export async function readAllJson(prefix) {
    const keys = await AsyncStorage.getAllKeys();
    const pairs = await AsyncStorage.multiGet(
        keys.filter((key) => key.startsWith(prefix)),
    );
    return pairs.map(([, text]) => JSON.parse(text)).filter(Boolean);
}
