/** Returns the smallest of `values` that at least the fraction `share` of them do not exceed. */
export function getQuantile(values: number[], share: number): number {
  return Float64Array.from(values).sort()[Math.ceil(share * values.length) - 1]!;
}

export function sumValues(values: number[]): number {
  return values.reduce((sum, value) => sum + value, 0);
}
