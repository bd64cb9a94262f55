import type { NoteEvent, Voice } from '../../../dev/demo/synthesis';

interface RiffOptions {
  voice?: Voice;
  startMs?: number;
  /** The duration of each event, repeated cyclically. */
  rhythmMs?: readonly number[];
  detuneCents?: number;
}

/** Plays eventMidiNotes in order, by default in an uneven rhythm that no interpolation reproduces. */
export function arrangeRiff(
  eventMidiNotes: readonly (readonly number[])[],
  {
    voice = 'acousticGuitar',
    startMs = 400,
    rhythmMs = [450, 220, 220, 330],
    detuneCents = 0,
  }: RiffOptions = {},
) {
  const notes: NoteEvent[] = [];
  const eventTimesMs: number[] = [];
  let atMs = startMs;
  eventMidiNotes.forEach((midiNotes, index) => {
    const durationMs = rhythmMs[index % rhythmMs.length]!;
    for (const midiNote of midiNotes) {
      notes.push({
        voice,
        midiNote: midiNote + detuneCents / 100,
        atMs,
        durationMs,
        velocity: 0.7,
      });
    }
    eventTimesMs.push(atMs);
    atMs += durationMs;
  });
  return { notes, eventTimesMs, durationMs: atMs + 300 };
}
