import { type ClassValue, clsx } from 'clsx';
import { extendTailwindMerge } from 'tailwind-merge';

import { radii } from './theme';

const mergeTailwindClasses = extendTailwindMerge({
  override: { classGroups: { 'font-weight': [] } },
  extend: { theme: { borderRadius: Object.keys(radii) } },
});

/** Joins class names; of two that set the same property, the later one wins. */
export function cn(...classValues: ClassValue[]): string {
  return mergeTailwindClasses(clsx(classValues));
}
