const reanimated = jest.requireActual('react-native-reanimated');

const WORKLET_HOOK_NAMES = [
  'useAnimatedReaction',
  'useAnimatedStyle',
  'useDerivedValue',
  'useFrameCallback',
];

/** Returns the names of the plain functions that a call of worklet reaches. */
export function listPlainCallees(worklet, name: string): string[] {
  // A worklet is not hoisted, so one that is declared below its caller is captured as undefined.
  if (!worklet?.__workletHash) return [name];
  const { code, location } = worklet.__initData;
  if (location.includes('node_modules')) return [];
  // scheduleOnRN is a worklet in the library's native build only.
  const { scheduleOnRN, ...closure } = worklet.__closure;
  return Object.entries(closure)
    .filter(([calleeName]) => new RegExp(`(?<![\\w.])${calleeName}\\(`).test(code))
    .flatMap(([calleeName, callee]) => listPlainCallees(callee, calleeName));
}

function createCheckedHook(hookName: string) {
  return (...hookArguments: unknown[]) => {
    const calleeNames = hookArguments
      .filter((argument) => typeof argument === 'function')
      .flatMap((callback) => listPlainCallees(callback, 'its callback'));
    for (const name of calleeNames)
      console.error(`${hookName} calls ${name}, which is not a worklet`);
    return reanimated[hookName](...hookArguments);
  };
}

/**
 * Reanimated with hooks that log an error for a worklet that would crash the UI runtime. Jest and
 * browsers run worklets as plain functions, which hides that fault.
 */
export const checkedReanimated = {
  __esModule: true,
  ...reanimated,
  ...Object.fromEntries(WORKLET_HOOK_NAMES.map((name) => [name, createCheckedHook(name)])),
};
