// The body of a transport-cc message (draft-holmer-rmcat-transport-wide-cc-extensions-01),
// which rtp.js exposes only as bytes.
import { wrapSequenceNumber } from './sequence-number';

export const TRANSPORT_FEEDBACK_FORMAT: number = 15;

const HEADER_SIZE_BYTES = 8;
const TICKS_PER_MS = 4;
const TICKS_PER_REFERENCE_UNIT = 256;
const SYMBOLS_PER_CHUNK = 7;
const TWO_BIT_VECTOR_CHUNK = 0xc000;
const NOT_RECEIVED = 0;
const SMALL_DELTA = 1;
const LARGE_DELTA = 2;
const MAX_STATUS_COUNT = 4096;

export interface PacketArrival {
  sequenceNumber: number;
  /** On the receiver's clock. */
  arrivalTimeMs: number;
}

/** arrivalTimesMs[i] belongs to baseSequenceNumber + i, and is undefined for a lost packet. */
export function encodeTransportFeedback(
  baseSequenceNumber: number,
  arrivalTimesMs: (number | undefined)[],
  feedbackCount: number,
): Buffer {
  const chunkCount = Math.ceil(arrivalTimesMs.length / SYMBOLS_PER_CHUNK);
  let deltaOffset = HEADER_SIZE_BYTES + 2 * chunkCount;
  const body = Buffer.alloc(deltaOffset + 2 * arrivalTimesMs.length);
  const firstArrivalMs = arrivalTimesMs.find((timeMs) => timeMs !== undefined) ?? 0;
  const referenceTime = Math.floor((firstArrivalMs * TICKS_PER_MS) / TICKS_PER_REFERENCE_UNIT);
  body.writeUInt16BE(wrapSequenceNumber(baseSequenceNumber), 0);
  body.writeUInt16BE(arrivalTimesMs.length, 2);
  body.writeUIntBE(referenceTime & 0xffffff, 4, 3);
  body.writeUInt8(feedbackCount & 0xff, 7);

  let ticks = referenceTime * TICKS_PER_REFERENCE_UNIT;
  for (const [index, timeMs] of arrivalTimesMs.entries()) {
    let symbol = NOT_RECEIVED;
    if (timeMs !== undefined) {
      const delta = Math.min(0x7fff, Math.max(-0x8000, Math.round(timeMs * TICKS_PER_MS) - ticks));
      ticks += delta;
      symbol = delta >= 0 && delta <= 0xff ? SMALL_DELTA : LARGE_DELTA;
      deltaOffset =
        symbol === SMALL_DELTA
          ? body.writeUInt8(delta, deltaOffset)
          : body.writeInt16BE(delta, deltaOffset);
    }
    const chunkOffset = HEADER_SIZE_BYTES + 2 * Math.floor(index / SYMBOLS_PER_CHUNK);
    const bits = TWO_BIT_VECTOR_CHUNK | (symbol << (12 - 2 * (index % SYMBOLS_PER_CHUNK)));
    body.writeUInt16BE(body.readUInt16BE(chunkOffset) | bits, chunkOffset);
  }
  return body.subarray(0, deltaOffset);
}

function decodeChunk(chunk: number): number[] {
  if (!(chunk & 0x8000)) return new Array<number>(chunk & 0x1fff).fill((chunk >> 13) & 3);
  const bitCount = chunk & 0x4000 ? 2 : 1;
  return Array.from(
    { length: 14 / bitCount },
    (_, index) => (chunk >> (14 - bitCount * (index + 1))) & (2 ** bitCount - 1),
  );
}

/** Returns the received packets in sequence order. Throws a RangeError on a malformed body. */
export function decodeTransportFeedback(body: Buffer): PacketArrival[] {
  const baseSequenceNumber = body.readUInt16BE(0);
  const statusCount = body.readUInt16BE(2);
  if (statusCount > MAX_STATUS_COUNT) {
    throw new RangeError(`statusCount (${statusCount}) exceeds ${MAX_STATUS_COUNT}`);
  }
  const symbols: number[] = [];
  let offset = HEADER_SIZE_BYTES;
  for (; symbols.length < statusCount; offset += 2) {
    symbols.push(...decodeChunk(body.readUInt16BE(offset)));
  }

  const arrivals: PacketArrival[] = [];
  let ticks = body.readUIntBE(4, 3) * TICKS_PER_REFERENCE_UNIT;
  for (let index = 0; index < statusCount; index++) {
    if (symbols[index] === NOT_RECEIVED) continue;
    const isSmallDelta = symbols[index] === SMALL_DELTA;
    ticks += isSmallDelta ? body.readUInt8(offset) : body.readInt16BE(offset);
    offset += isSmallDelta ? 1 : 2;
    arrivals.push({
      sequenceNumber: wrapSequenceNumber(baseSequenceNumber + index),
      arrivalTimeMs: ticks / TICKS_PER_MS,
    });
  }
  return arrivals;
}
