import { listEventMidiNotes, parseTab, parseTuning } from '@riffcue/music';

import { arrangeRiff } from './riffs';
import { concatenateAudio, renderSpeech } from './speech';
import { renderNotes } from '../../../dev/demo/synthesis';
import { renderMedia } from '../ffmpeg';

const SAMPLE_RATE_HZ = 22_050;
const SPEECH_DURATION_MS = 2000;
const STRUMS_PER_CHORD = 3;

export const LESSON_CHORDS = ['G', 'D', 'Em', 'C'];
export const LESSON_TAB = [
  'e|-3-3-3-|-2-2-2-|-0-0-0-|-0-0-0-|',
  'B|-0-0-0-|-3-3-3-|-0-0-0-|-1-1-1-|',
  'G|-0-0-0-|-2-2-2-|-0-0-0-|-0-0-0-|',
  'D|-0-0-0-|-0-0-0-|-2-2-2-|-2-2-2-|',
  'A|-2-2-2-|-------|-2-2-2-|-3-3-3-|',
  'E|-3-3-3-|-------|-0-0-0-|-------|',
].join('\n');

/** Returns a video in which a teacher talks and then strums LESSON_TAB, with the times of the strums. */
export async function renderLessonVideo(tuning: string, capoFret: number) {
  const eventMidiNotes = listEventMidiNotes(
    parseTab(LESSON_TAB),
    parseTuning(tuning, 'guitar'),
    capoFret,
  );
  const riff = arrangeRiff(eventMidiNotes, { rhythmMs: [700, 300, 500] });
  const samples = concatenateAudio(
    renderSpeech(SPEECH_DURATION_MS, SAMPLE_RATE_HZ),
    renderNotes(riff.notes, riff.durationMs, SAMPLE_RATE_HZ),
  );
  const durationMs = SPEECH_DURATION_MS + riff.durationMs;
  const video = await renderMedia(
    [
      ...['-f', 'f32le', '-ar', `${SAMPLE_RATE_HZ}`, '-i', 'audio.pcm'],
      ...['-filter_complex', `color=sienna:size=72x128:duration=${durationMs}ms`],
      ...['-c:v', 'libx264', '-preset', 'superfast', '-c:a', 'aac', '-f', 'mp4'],
    ],
    { 'audio.pcm': Buffer.from(samples.buffer) },
  );
  const eventTimesMs = riff.eventTimesMs.map((atMs) => SPEECH_DURATION_MS + atMs);
  const chordTimesMs = eventTimesMs.filter((_, index) => index % STRUMS_PER_CHORD === 0);
  return { video, durationMs, eventTimesMs, chordTimesMs };
}
