import type { Tab } from './tab-types';
import { parseChordSymbol } from '../chords/chord-symbol';
import { parseChordLine, parseProgression } from '../chords/progression';

/** Lists the chord names over staves and over lyrics, in written order, repeats included. */
export function listTabChords(tab: Tab): string[] {
  return tab.blocks.flatMap((block) =>
    block.type === 'text'
      ? block.lines.filter(parseChordLine).flatMap((line) => parseProgression(line).chords)
      : block.annotations
          .filter(({ kind }) => kind === 'chords')
          .flatMap(({ words }) =>
            words.flatMap(({ text }) => parseChordSymbol(text)?.symbol ?? []),
          ),
  );
}
