import AsyncStorage from "@react-native-async-storage/async-storage";

/** Returns the JSON value that `writeStoredValue` saved under `key`, or null if there is none. */
export async function readStoredValue<Value>(key: string): Promise<Value | null> {
  const json = await AsyncStorage.getItem(key);
  return json === null ? null : (JSON.parse(json) as Value);
}

/** Saves `value` under `key` as JSON. Null removes the key. */
export function writeStoredValue(key: string, value: unknown): Promise<void> {
  return value === null
    ? AsyncStorage.removeItem(key)
    : AsyncStorage.setItem(key, JSON.stringify(value));
}

export async function clearStoredValues(): Promise<void> {
  // `AsyncStorage.clear` rejects on iOS if nothing was ever stored.
  const keys = await AsyncStorage.getAllKeys();
  await Promise.all(keys.map((key) => AsyncStorage.removeItem(key)));
}
