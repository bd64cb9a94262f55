import { RtpPacket } from 'rtp.js/packets';
import { dataViewToNodeBuffer, numericArrayToDataView } from 'rtp.js/utils';

export const PAYLOAD_TYPES = { audio: 111, video: 102, rtx: 103 };
export const SOURCE_SSRCS = { audio: 11, video: 22, rtx: 33 };
export const TRANSPORT_CC_ID = 3;

/** The first bytes of an H.264 sequence parameter set, and of a slice that is no keyframe. */
export const KEYFRAME_PAYLOAD = [0x67, 0x42, 0xe0, 0x1f];
const DELTA_FRAME_PAYLOAD = [0x41, 0x9a, 0x00, 0x01];

interface TestPacketOptions {
  payload?: number[];
  timestamp?: number;
  transportSequenceNumber?: number;
}

/** Returns a publisher's RTP packet that holds one whole frame. */
export function createTestPacket(
  streamName: keyof typeof PAYLOAD_TYPES,
  sequenceNumber: number,
  { payload = DELTA_FRAME_PAYLOAD, timestamp = 0, transportSequenceNumber }: TestPacketOptions = {},
): Buffer {
  const packet = new RtpPacket();
  packet.setPayloadType(PAYLOAD_TYPES[streamName]);
  packet.setSsrc(SOURCE_SSRCS[streamName]);
  packet.setSequenceNumber(sequenceNumber);
  packet.setTimestamp(timestamp);
  packet.setMarker(streamName !== 'audio');
  packet.setPayload(numericArrayToDataView(payload));
  if (transportSequenceNumber !== undefined) {
    const bytes = [transportSequenceNumber >> 8, transportSequenceNumber & 0xff];
    packet.enableOneByteExtensions();
    packet.setExtension(TRANSPORT_CC_ID, numericArrayToDataView(bytes));
  }
  return dataViewToNodeBuffer(packet.getView());
}
