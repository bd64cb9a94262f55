export { arrangePiece } from './arrange-piece';
export type { PerformedNote } from './parts';
