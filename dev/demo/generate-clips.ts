/** Renders the demo clips: `npm run generate:clips -w dev [-- <piece name>...]`. */
import { Readable } from 'node:stream';

import { createCanvas } from '@napi-rs/canvas';
import { execa } from 'execa';

import { arrangePiece } from './arrangement';
import { getClipPath } from './clip-path';
import { DEMO_PIECES, type DemoPiece } from './pieces';
import { drawStage } from './scenes/stage';
import { renderNotes } from './synthesis';

const FRAME_RATE = 30;
const SAMPLE_RATE_HZ = 48_000;
const FADE_OUT_SECONDS = 0.04;

async function generateClip(piece: DemoPiece): Promise<void> {
  const { notes, durationMs } = arrangePiece(piece);
  const canvas = piece.camera.isLandscape ? createCanvas(960, 540) : createCanvas(540, 960);
  const context = canvas.getContext('2d');

  function* renderFrames(): Generator<Buffer> {
    for (let frameIndex = 0; frameIndex < (durationMs * FRAME_RATE) / 1000; frameIndex++) {
      context.reset();
      drawStage({ context, piece, notes, timeMs: (frameIndex * 1000) / FRAME_RATE }, durationMs);
      yield Buffer.from(canvas.data());
    }
  }

  const ffmpegArguments = [
    '-y -v error',
    `-f rawvideo -pix_fmt rgba -s ${canvas.width}x${canvas.height} -r ${FRAME_RATE} -i pipe:0`,
    `-f f32le -ar ${SAMPLE_RATE_HZ} -ac 1 -i pipe:3`,
    '-vf scale=out_color_matrix=bt709,format=yuv420p',
    '-colorspace bt709 -color_primaries bt709 -color_trc bt709',
    // Without B-frames the server copies the video stream, which keeps the first start short.
    '-c:v libx264 -preset medium -crf 23 -aq-mode 3 -bf 0 -g 90 -maxrate 300k -bufsize 600k',
    `-af afade=t=out:st=${durationMs / 1000 - FADE_OUT_SECONDS}:d=${FADE_OUT_SECONDS}`,
    '-c:a aac -b:a 96k -movflags +faststart',
  ].flatMap((line) => line.split(' '));
  const samples = renderNotes(notes, durationMs, SAMPLE_RATE_HZ);

  await execa(process.env.FFMPEG_PATH ?? 'ffmpeg', [...ffmpegArguments, getClipPath(piece)], {
    input: Readable.from(renderFrames()),
    stdio: ['pipe', 'inherit', 'inherit', new Uint8Array(samples.buffer)],
  });
}

const pieceNames = process.argv.slice(2);
for (const piece of DEMO_PIECES) {
  if (pieceNames.length > 0 && !pieceNames.includes(piece.name)) continue;
  await generateClip(piece);
  console.log(getClipPath(piece));
}
