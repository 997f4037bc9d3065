import AsyncStorage from '@react-native-async-storage/async-storage';

/**
 * One JSON value in the device's storage. Storage can be full, blocked or damaged, and the app
 * must go on monitoring without it, so a failed read gives null and a failed write is dropped.
 */
export function storedValue(name) {
  const key = `solar-monitor.${name}`;
  const ignore = () => null;
  const writeText = (json) => AsyncStorage.setItem(key, json).catch(ignore);
  return {
    read: () => AsyncStorage.getItem(key).then(JSON.parse).catch(ignore),
    write: (value) => writeText(JSON.stringify(value)),
    writeText,
    remove: () => AsyncStorage.removeItem(key).catch(ignore),
  };
}
