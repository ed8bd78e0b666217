export function clamp(value: number, min: number, max: number): number {
  return Math.min(max, Math.max(min, value));
}

export function convertDbToGain(decibels: number): number {
  return 10 ** (decibels / 20);
}
