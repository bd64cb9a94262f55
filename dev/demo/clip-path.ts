import { fileURLToPath } from 'node:url';

import type { DemoPiece } from './pieces';

export function getClipPath(piece: DemoPiece): string {
  return fileURLToPath(new URL(`clips/${piece.name}.mp4`, import.meta.url));
}
