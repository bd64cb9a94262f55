import { expect, it } from 'vitest';

import { isKeyframeStart } from './keyframe';

it.each([
  ['H264', 'a single SPS', '6742e01f', true],
  ['H264', 'an SPS after an SEI in a STAP-A', '780002060500026742', true],
  ['H264', 'a truncated STAP-A', '78ffff06', false],
  ['H264', 'a fragment of an IDR slice', '7c85b8', false],
  ['H264', 'an empty payload', '', false],
  ['VP8', 'a keyframe without descriptor extensions', '1050', true],
  ['VP8', 'a keyframe with a 15-bit picture id and layer indices', '90e08123012150', true],
  ['VP8', 'a delta frame', '9080812251', false],
  ['VP8', 'a continuation packet', '8080812250', false],
  ['VP8', 'a truncated descriptor', '9080', false],
  ['opus', 'any payload', '6742', false],
] as const)('classifies %s with %s', (codecName, _description, hex, expected) => {
  expect(isKeyframeStart(codecName, Buffer.from(hex, 'hex'))).toBe(expected);
});
