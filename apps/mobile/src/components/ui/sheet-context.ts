import { createContext } from 'react';

/** True inside a Sheet, where inputs and lists must cooperate with its keyboard and pan handling. */
export const IsInSheetContext = createContext(false);
