export const toMinutes = (hours: number): number => Math.round(hours * 60);

/** To two places, which `toMinutes` turns back into the same minutes. */
export const toHours = (minutes: number): number => Math.round((minutes * 100) / 60) / 100;
