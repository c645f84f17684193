import AsyncStorage from '@react-native-async-storage/async-storage';

// The number is the storage format's version.
const KEY_PREFIX = 'glowworm/1/';

/** Resolves to an object with the saved value of each of `names` that has one. */
export async function loadValues(names) {
  const pairs = await AsyncStorage.multiGet(names.map((name) => KEY_PREFIX + name));
  const entries = pairs
    .filter(([, json]) => json !== null)
    .map(([key, json]) => [key.slice(KEY_PREFIX.length), JSON.parse(json)]);
  return Object.fromEntries(entries);
}

/** Saving `undefined` removes the entry. */
export function saveValue(name, value) {
  return value === undefined
    ? AsyncStorage.removeItem(KEY_PREFIX + name)
    : AsyncStorage.setItem(KEY_PREFIX + name, JSON.stringify(value));
}
