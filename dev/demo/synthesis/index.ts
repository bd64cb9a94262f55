export type { DrumVoice, NoteEvent, StringVoice, Voice } from './note-event';
export { renderNotes } from './render-notes';
export { createNoiseGenerator } from './signal';
