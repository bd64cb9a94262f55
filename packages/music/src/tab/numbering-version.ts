/**
 * Selects the rules that decide which events a text has, and so what a stored eventIndex counts.
 * Version 2 always repairs rows, and adds the marks inside rows and the extended bend forms. The
 * events of an existing version must never change.
 */
export type NumberingVersion = 1 | 2;

export const CURRENT_NUMBERING_VERSION: NumberingVersion = 2;
