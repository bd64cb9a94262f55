import type { Tab } from './tab-types';
import { parseChordLine } from '../chords/chord-line';
import { parseChordSymbol } from '../chords/chord-symbol';
import { parseProgression } from '../chords/progression';

/** Lists the chord names over staves and over lyrics, in written order, repeats included. */
export function listTabChords(tab: Tab): string[] {
  return tab.blocks.flatMap((block) =>
    block.type === 'text'
      ? parseProgression(block.lines.filter(parseChordLine).join('\n')).chords
      : block.annotations
          .filter(({ kind }) => kind === 'chords')
          .flatMap(({ words }) =>
            words.flatMap(({ text }) => parseChordSymbol(text)?.symbol ?? []),
          ),
  );
}
