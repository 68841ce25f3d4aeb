const PREFIX = 'pecule-dev:';

/** Reads the JSON that a developer or a browser test stored under `pecule-dev:<name>`. */
export const readSetting = <Value>(name: string, defaultValue: Value): Value =>
  JSON.parse(localStorage.getItem(PREFIX + name) ?? 'null') ?? defaultValue;

export const writeSetting = (name: string, value: unknown): void =>
  localStorage.setItem(PREFIX + name, JSON.stringify(value));

/** Counts the occurrences of a device action that a browser cannot perform. */
export const recordEvent = (name: string): void => writeSetting(name, readSetting(name, 0) + 1);
