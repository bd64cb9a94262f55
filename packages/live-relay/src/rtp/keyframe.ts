import type { CodecName } from '../media';

const NAL_TYPE_MASK = 0x1f;
const NAL_TYPE_SPS = 7;
const NAL_TYPE_STAP_A = 24;

/** RFC 6184. A decodable keyframe starts with its sequence parameter set. */
function containsSequenceParameterSet(payload: Buffer): boolean {
  const nalType = (payload[0] ?? 0) & NAL_TYPE_MASK;
  if (nalType !== NAL_TYPE_STAP_A) return nalType === NAL_TYPE_SPS;
  for (let offset = 1; offset + 2 < payload.length; offset += 2 + payload.readUInt16BE(offset)) {
    if ((payload.readUInt8(offset + 2) & NAL_TYPE_MASK) === NAL_TYPE_SPS) return true;
  }
  return false;
}

/** RFC 7741. The first partition starts here, and its inverse keyframe flag is clear. */
function isVp8KeyframeStart(payload: Buffer): boolean {
  const [descriptor = 0, extension = 0, pictureId = 0] = payload;
  if ((descriptor & 0x17) !== 0x10) return false;
  let headerOffset = 1;
  if (descriptor & 0x80) {
    headerOffset += 1;
    if (extension & 0x80) headerOffset += pictureId & 0x80 ? 2 : 1;
    if (extension & 0x40) headerOffset += 1;
    if (extension & 0x30) headerOffset += 1;
  }
  return ((payload[headerOffset] ?? 1) & 1) === 0;
}

export function isKeyframeStart(codecName: CodecName, payload: Buffer): boolean {
  if (codecName === 'H264') return containsSequenceParameterSet(payload);
  return codecName === 'VP8' && isVp8KeyframeStart(payload);
}
