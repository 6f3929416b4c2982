/** Change the version when the shape of a stored value changes. */
const KEY_PREFIX = 'kezek.v1.';

// A browser that blocks site data throws on any use of localStorage. The pages then keep their state in memory only.

export function readStoredValue<Value>(key: string): Value | null {
  try {
    return JSON.parse(localStorage.getItem(KEY_PREFIX + key) ?? 'null');
  } catch {
    return null;
  }
}

export function writeStoredValue(key: string, value: unknown): void {
  try {
    localStorage.setItem(KEY_PREFIX + key, JSON.stringify(value));
  } catch (error) {
    console.warn(`The value of "${key}" was not stored.`, error);
  }
}
