import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { parseTab } from './parse-tab';

const RIFF_LINES = [
  'G|--------|----9---|',
  'D|-----7--|--------|',
  'A|--5-----|-12-7---|',
  'E|--3-----|------0-|',
];
const RIFF = RIFF_LINES.join('\n');
const RIFF_EVENTS = '2:5+3:3 1:7 2:12 0:9+2:7 3:0';

function formatEvents(text) {
  return parseTab(text)
    .events.map(({ notes }) => notes.map((note) => `${note.stringIndex}:${note.text}`).join('+'))
    .join(' ');
}

function createStaff(...rows) {
  return [...'GDAE']
    .map((label, index) => `${label}|${(rows[index] ?? '').padEnd(30, '-')}|`)
    .join('\n');
}

describe('staff detection', () => {
  it.each([
    ['clean text', RIFF],
    ['CRLF and a byte order mark', `\ufeff${RIFF_LINES.join('\r\n')}`],
    ['blank lines between strings', RIFF_LINES.join('\n\n')],
    ['no labels', RIFF.replace(/^./gm, '')],
    ['no labels or opening bar', RIFF.replace(/^../gm, '')],
    ['colons after labels', RIFF.replace(/^(.)\|/gm, '$1:')],
    ['labels of unequal width', RIFF.replace('G|', 'F#|')],
    ['labels with octaves', RIFF.replace(/^(.)/gm, '$12')],
    ['numbered labels', RIFF_LINES.map((line, index) => `${index + 1} ${line}`).join('\n')],
    ['bullets', RIFF.replace(/^/gm, '• ')],
    ['a prime after a label', RIFF.replace('G|', 'g’|')],
    ['the letter I for bar lines', RIFF.replaceAll('|', 'I')],
    ['the letter O for an open string', RIFF.replace('0', 'O')],
    ['the letter o for an open string', RIFF.replace('0', 'o')],
    ['full-width digits and dashes', RIFF.replace('12', '１２').replaceAll('-', '－')],
    ['direction marks', RIFF.replace(/^.*$/gm, '\u202a$&\u202c')],
    ['code marks on the first and last row', `\`\`\`${RIFF}\`\`\``],
    ['quote marks', RIFF.replace(/^/gm, '> ')],
    ['chord names joined by dashes', `G-----D7---Am\n${RIFF}`],
    ['a trimmed first line', RIFF.replace(/\n/g, '\n    ')],
    ['the bass string on top', RIFF_LINES.toReversed().join('\n')],
    ['a duplicated empty string', RIFF_LINES.toSpliced(2, 0, 'D|--------|--------|').join('\n')],
    ['a missing dash', RIFF.replace('G|--', 'G|-')],
    ['en dashes', RIFF.replace(/-/g, '–')],
    ['one stray em dash', RIFF.replace('-5', '—5')],
    ['pairs of hyphens collapsed by a phone', RIFF.replace(/--/g, '—')],
    ['runs collapsed by a blog', RIFF.replace(/---/g, '—').replace(/--/g, '–')],
    ['Ultimate Guitar markup', `[tab]${RIFF}[/tab]`],
    ['an HTML wrapper', `<div class="tab"><pre>${RIFF}</pre></div>`],
    ['an underlined heading', `Intro\n----------\n${RIFF}`],
    ['a palm mute line', `${RIFF}\nPM-------|`],
    ['a let ring line above and a harmonic line below', `Let ring------\n${RIFF}\nAH-----|`],
    ['a chord name with an extent line', `C-----------\n${RIFF}`],
    ['a heading with a bar line', `Intro|------\n${RIFF}`],
    ['endings and fingering', `   1.-----  2.------\n${RIFF}\n    1  3    4  1`],
  ])('reads the same notes and bars from %s', (_, text) => {
    expect(formatEvents(text)).toBe(RIFF_EVENTS);
    expect(parseTab(text).bars).toHaveLength(2);
  });

  it('splits staves that have no blank line between them', () => {
    expect(formatEvents(`${RIFF}\n${RIFF}`)).toBe(`${RIFF_EVENTS} ${RIFF_EVENTS}`);
  });

  it.each([
    ['chord shapes', 'C  x-3-2-0-1-0\nG  3-2-0-0-0-3\nD  x-x-0-2-3-2\nE  0-2-2-1-0-0'],
    [
      'prose on staff lines',
      createStaff('--Thanks-for', '--reading-part-2', '--and-have', '--fun'),
    ],
    ['a list', '- tune down 1 step\n- capo 2\n- pick 3 - slowly\n- repeat 4 times'],
    ['HTML that wraps no tab', '<b>Riff</b> <script>play()</script>'],
  ])('keeps %s as typed', (_, text) => {
    expect(parseTab(text)).toEqual({
      blocks: [{ type: 'text', lines: text.split('\n') }],
      bars: [],
      events: [],
    });
  });

  it('reads drum rows as hits without frets', () => {
    const text = '  |--repeat-2x--|\nHH|x-X-|\nS |--o-|\nB |o---|\n   1 2';
    expect(formatEvents(text)).toBe('0:x+2:o 0:X+1:o');
    expect(parseTab(text).blocks).toMatchObject([{ kind: 'drums', rowLabels: ['HH', 'S', 'B'] }]);
    expect(parseTab(text).events[0].notes[0].fret).toBeNull();
  });
});

describe('notes', () => {
  it.each([
    ['-1012-', [10, 12]],
    ['-57-', [5, 7]],
    ['-120-', [12, 0]],
    ['-22-', [22]],
    ['-0220-', [0, 2, 2, 0]],
    ['-7b9r7-5', [7, 5]],
    ['-7B9R7-5', [7, 5]],
    ['-7b5-', [7, 5]],
  ])('reads the frets of %s', (row, expected) => {
    expect(parseTab(createStaff(row)).events.map(({ notes }) => notes[0].fret)).toEqual(expected);
  });

  it('joins a one-digit fret under either digit of a two-digit fret', () => {
    expect(formatEvents(createStaff('-10--10', '-8----9'))).toBe('0:10+1:8 0:10+1:9');
  });

  it.each([
    ['-5h7', { fret: 7, techniques: ['hammerOn'] }],
    ['-7p-5', { fret: 5, techniques: ['pullOff'] }],
    ['-5/7', { fret: 7, techniques: ['slideUp'] }],
    ['-9---/7', { fret: 7, techniques: ['slideUp'] }],
    ['-7s5', { fret: 5, techniques: ['slideDown'] }],
    ['-7\\', { fret: 7, techniques: ['slideOutDown'] }],
    ['-7b(9)r7~~', { fret: 7, bendSemitones: 2, techniques: ['bend', 'release', 'vibrato'] }],
    ['-7b1/2', { fret: 7, bendSemitones: 1, techniques: ['bend'] }],
    ['-7bfull', { fret: 7, bendSemitones: 2, techniques: ['bend'] }],
    ['-7^', { fret: 7, techniques: ['bend'] }],
    ['-5sl7', { fret: 7, techniques: ['slideUp'] }],
    ['-AH12', { fret: 12, techniques: ['harmonic'] }],
    ['-X', { fret: null, techniques: ['mute'] }],
    ['-×', { fret: null, techniques: ['mute'] }],
    ['-<12>', { fret: 12, techniques: ['harmonic'] }],
    ['-(5)', { fret: 5, techniques: ['ghost'] }],
    ['-t12', { fret: 12, techniques: ['tap'] }],
  ])('reads the technique of %s', (row, expected) => {
    expect(parseTab(createStaff(row)).events.at(-1)!.notes[0]).toMatchObject(expected);
  });
});

describe('bars', () => {
  it.each([/[|\\~]/g, /[|\\~-]/g])('reads tab in which Markdown escaped %s', (symbolPattern) => {
    const text = 'G|-7\\5-|-2~-|\nD|-----|----|\nA|-----|-3--|\nE|-----|----|';
    const expected = parseTab(text);
    const { events, bars } = parseTab(text.replace(symbolPattern, '\\$&'));
    expect(events).toHaveLength(3);
    expect({ events, bars }).toEqual({ events: expected.events, bars: expected.bars });
  });

  it('reads repeat dots and a count in the closing bar line', () => {
    const tab = parseTab('G|----||------3|\nD|-2--||o-4--o||\nA|----||o----o||\nE|----||------||');
    expect(tab.events).toHaveLength(2);
    expect(tab.bars).toMatchObject([
      { hasRepeatStart: false, hasRepeatEnd: false, repeatCount: null },
      { hasRepeatStart: true, hasRepeatEnd: true, repeatCount: 3 },
    ]);
  });

  it.each([' x4', 'x4', '  (4x)', ' play 4 times'])(
    'reads %j after a row as a repeat count',
    (comment) => {
      expect(formatEvents(RIFF + comment)).toBe(RIFF_EVENTS);
      expect(parseTab(RIFF + comment).bars[1]).toMatchObject({
        hasRepeatEnd: true,
        repeatCount: 4,
      });
    },
  );
});

it('attaches chord names and lyrics to their columns and keeps other text', () => {
  const tab = parseTab(`[Verse]\n    G       Am\n${RIFF}\n    Hel-lo  you\n\nLet it ring`);
  const [firstColumn, secondColumn] = [tab.events[0].column, tab.events[2].column];
  expect(tab.blocks).toMatchObject([
    { lines: ['[Verse]'] },
    {
      annotations: [
        {
          kind: 'chords',
          words: [
            { text: 'G', column: firstColumn },
            { text: 'Am', column: secondColumn },
          ],
        },
        {
          placement: 'below',
          words: [
            { text: 'Hel-lo', column: firstColumn },
            { text: 'you', column: secondColumn },
          ],
        },
      ],
    },
    { lines: ['Let it ring'] },
  ]);
});

describe('properties', () => {
  it('reads back any written staff of 4 to 8 strings, also with collapsed hyphens', () => {
    const staves = fc.integer({ min: 4, max: 8 }).chain((stringCount) => {
      const frets = fc.array(fc.option(fc.nat(24), { freq: 2 }), {
        minLength: stringCount,
        maxLength: stringCount,
      });
      return fc.array(
        frets.filter((event) => event.some((fret) => fret !== null)),
        { minLength: 2 },
      );
    });
    fc.assert(
      fc.property(staves, fc.boolean(), (events, isCollapsed) => {
        const text = events[0]
          .map(
            (_, index) =>
              `|--${events.map((frets) => `${frets[index] ?? ''}`.padEnd(4, '-')).join('')}|`,
          )
          .join('\n');
        const expected = events.map((frets) =>
          frets.flatMap((fret, index) => (fret === null ? [] : `${index}:${fret}`)).join('+'),
        );
        expect(formatEvents(isCollapsed ? text.replace(/--/g, '—') : text)).toBe(
          expected.join(' '),
        );
      }),
      { seed: 1, numRuns: 300 },
    );
  });

  it('returns ordered events inside their bars for any text', () => {
    const fragments = fc.constantFrom(
      ...'----0129|hpb/x~(*: —\t',
      '---',
      '|-',
      'e|',
      'HH|',
      'Am',
      '🎸',
    );
    const lines = fc.array(
      fc.string({ unit: fragments, maxLength: 20 }).map((line) => `--${line}--`),
    );
    fc.assert(
      fc.property(lines, (textLines) => {
        const { events, bars } = parseTab(textLines.join('\n'));
        events.forEach(({ column, barIndex, notes }, index) => {
          expect(column).toBeGreaterThan(events[index - 1]?.column ?? -1);
          expect(column).toBeGreaterThanOrEqual(bars[barIndex].startColumn);
          expect(column).toBeLessThan(bars[barIndex].endColumn);
          expect(new Set(notes.map((note) => note.stringIndex)).size).toBe(notes.length);
        });
      }),
      { seed: 1, numRuns: 1000 },
    );
  });
});
