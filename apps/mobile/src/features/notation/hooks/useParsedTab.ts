import { parseTab, type Tab } from '@riffcue/music';
import { useMemo } from 'react';

export function useParsedTab(tabText: string | null): Tab {
  return useMemo(() => parseTab(tabText ?? ''), [tabText]);
}
