/** Unlike Reanimated's `clamp`, this loads without React Native. */
export function clamp(value: number, minimum: number, maximum: number): number {
  'worklet';
  return Math.min(maximum, Math.max(minimum, value));
}
