import {
  CompoundPacket,
  GenericFeedbackPacket,
  isRtcp,
  NackPacket,
  parseNackItem,
  PliPacket,
  type RtcpPacket,
  RtpPacket,
  SenderReportPacket,
} from 'rtp.js/packets';
import { dataViewToNodeBuffer, nodeBufferToDataView } from 'rtp.js/utils';

import { wrapSequenceNumber } from './sequence-number';
import {
  decodeTransportFeedback,
  type PacketArrival,
  TRANSPORT_FEEDBACK_FORMAT,
} from './transport-feedback';

export const RTCP_TYPE_TRANSPORT_LAYER_FEEDBACK = 205;
export const NTP_FRACTIONS_PER_SECOND = 2 ** 32;

/** The instant ntpSeconds + ntpFraction / 2^32 on a stream's RTP clock. */
export interface ClockMapping {
  ntpSeconds: number;
  ntpFraction: number;
  rtpTimestamp: number;
}

export interface RtpMessage {
  type: 'rtp';
  ssrc: number;
  payloadType: number;
  sequenceNumber: number;
  timestamp: number;
  hasMarker: boolean;
  /** Without padding. */
  payload: Buffer;
  transportSequenceNumber?: number;
}

export type PeerMessage =
  | RtpMessage
  | { type: 'senderReport'; ssrc: number; mapping: ClockMapping }
  | { type: 'nack'; ssrc: number; sequenceNumbers: number[] }
  | { type: 'pictureLoss' }
  | { type: 'transportFeedback'; arrivals: PacketArrival[] };

function readRtcpMessage(packet: RtcpPacket): PeerMessage | undefined {
  if (packet instanceof PliPacket) return { type: 'pictureLoss' };
  if (packet instanceof SenderReportPacket) {
    const mapping = {
      ntpSeconds: packet.getNtpSeconds(),
      ntpFraction: packet.getNtpFraction(),
      rtpTimestamp: packet.getRtpTimestamp(),
    };
    return { type: 'senderReport', ssrc: packet.getSsrc(), mapping };
  }
  if (packet instanceof NackPacket) {
    const sequenceNumbers = packet
      .getItems()
      .flatMap(({ pid, bitmask }) => parseNackItem(pid, bitmask).map(wrapSequenceNumber));
    return { type: 'nack', ssrc: packet.getMediaSsrc(), sequenceNumbers };
  }
  if (
    packet instanceof GenericFeedbackPacket &&
    packet.getPacketType() === RTCP_TYPE_TRANSPORT_LAYER_FEEDBACK &&
    packet.getMessageType() === TRANSPORT_FEEDBACK_FORMAT
  ) {
    const arrivals = decodeTransportFeedback(dataViewToNodeBuffer(packet.getBody()));
    return { type: 'transportFeedback', arrivals };
  }
  return undefined;
}

function readRtpMessage(packet: RtpPacket, transportCcId = 0): RtpMessage {
  return {
    type: 'rtp',
    ssrc: packet.getSsrc(),
    payloadType: packet.getPayloadType(),
    sequenceNumber: packet.getSequenceNumber(),
    timestamp: packet.getTimestamp(),
    hasMarker: packet.getMarker(),
    payload: dataViewToNodeBuffer(packet.getPayload()),
    transportSequenceNumber: packet.getExtension(transportCcId)?.getUint16(0),
  };
}

/** Returns the messages of a decrypted packet that the relay acts on; none if it is malformed. */
export function parsePacket(packet: Buffer, transportCcId?: number): PeerMessage[] {
  try {
    const view = nodeBufferToDataView(packet);
    return isRtcp(view)
      ? new CompoundPacket(view).getPackets().flatMap((part) => readRtcpMessage(part) ?? [])
      : [readRtpMessage(new RtpPacket(view), transportCcId)];
  } catch {
    return [];
  }
}
