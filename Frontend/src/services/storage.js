import AsyncStorage from '@react-native-async-storage/async-storage';

// The number is the storage format's version.
const KEY_PREFIX = 'glowworm/1/';

async function loadEntry(name) {
  return [name, JSON.parse(await AsyncStorage.getItem(KEY_PREFIX + name))];
}

/** Resolves to the saved values by name. One unreadable entry does not cost the others. */
export async function loadValues(names) {
  const entries = await Promise.all(names.map((name) => loadEntry(name).catch(() => [name, null])));
  return Object.fromEntries(entries.filter(([, value]) => value !== null));
}

/** Saving `undefined` removes the entry. */
export function saveValue(name, value) {
  return value === undefined
    ? AsyncStorage.removeItem(KEY_PREFIX + name)
    : AsyncStorage.setItem(KEY_PREFIX + name, JSON.stringify(value));
}
