import { expect, it } from 'vitest';

import { cn } from './class-names';

it('a later font, radius or colour token replaces an earlier one', () => {
  expect(
    cn(
      'font-sans rounded-control text-[15px] text-foreground',
      'font-semibold rounded-tile text-primary',
    ),
  ).toBe('text-[15px] font-semibold rounded-tile text-primary');
});
