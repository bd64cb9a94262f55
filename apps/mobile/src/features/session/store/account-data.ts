/** Data on the device that belongs to the signed-in account. */
interface AccountData {
  /** Names what `clear` would lose, to follow "This discards", such as `your draft`; else null. */
  describeUnsaved?: () => string | string[] | null;
  /** Removes the data from memory and storage. */
  clear: () => unknown;
}

const registry = new Set<AccountData>();

/** Call at module scope. The data is cleared on sign-out and before another account signs in. */
export function registerAccountData(accountData: AccountData): void {
  registry.add(accountData);
}

export function listUnsavedData(): string[] {
  return [...registry].flatMap(({ describeUnsaved }) => describeUnsaved?.() ?? []);
}

export async function clearAccountData(): Promise<void> {
  await Promise.all([...registry].map(async ({ clear }) => clear()));
}
