export function clamp(value: number, min: number, max: number): number {
  return Math.min(max, Math.max(min, value));
}

/** `series(3)` is 0, 1, 2, and `series(3, 70, 10)` is 70, 80, 90. */
export function series(count: number, first = 0, step = 1): number[] {
  return Array.from({ length: count }, (_, index) => first + index * step);
}

export function sum(values: number[]): number {
  return values.reduce((total, value) => total + value, 0);
}
