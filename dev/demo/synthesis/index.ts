export {
  convertMidiToHz,
  type DrumVoice,
  type NoteEvent,
  type StringVoice,
  type Voice,
} from './note-event';
export { renderNotes } from './render-notes';
export { addSignal, createLowPassFilter, createNoiseGenerator } from './signal';
