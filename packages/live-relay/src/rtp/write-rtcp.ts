import {
  type FeedbackPacket,
  GenericFeedbackPacket,
  NackPacket,
  PliPacket,
  ReceiverReportPacket,
  ReceptionReport,
  SenderReportPacket,
} from 'rtp.js/packets';
import { dataViewToNodeBuffer, nodeBufferToDataView } from 'rtp.js/utils';

import { type ClockMapping, RTCP_TYPE_TRANSPORT_LAYER_FEEDBACK } from './parse-packet';
import { wrapSequenceNumber } from './sequence-number';
import { TRANSPORT_FEEDBACK_FORMAT } from './transport-feedback';

const FEEDBACK_SENDER_SSRC = 1;

function serializeFeedback(packet: FeedbackPacket, mediaSsrc: number): Buffer {
  packet.setSenderSsrc(FEEDBACK_SENDER_SSRC);
  packet.setMediaSsrc(mediaSsrc);
  return dataViewToNodeBuffer(packet.getView());
}

export function writeNack(mediaSsrc: number, sequenceNumbers: number[]): Buffer {
  const packet = new NackPacket();
  packet.setItems(sequenceNumbers.map((value) => ({ pid: wrapSequenceNumber(value), bitmask: 0 })));
  return serializeFeedback(packet, mediaSsrc);
}

export function writePictureLoss(mediaSsrc: number): Buffer {
  return serializeFeedback(new PliPacket(), mediaSsrc);
}

export function writeTransportFeedback(mediaSsrc: number, body: Buffer): Buffer {
  const packet = new GenericFeedbackPacket(
    undefined,
    RTCP_TYPE_TRANSPORT_LAYER_FEEDBACK,
    TRANSPORT_FEEDBACK_FORMAT,
  );
  packet.setBody(nodeBufferToDataView(body));
  return serializeFeedback(packet, mediaSsrc);
}

export function writeSenderReport(ssrc: number, mapping: ClockMapping): Buffer {
  const packet = new SenderReportPacket();
  packet.setSsrc(ssrc);
  packet.setNtpSeconds(mapping.ntpSeconds);
  packet.setNtpFraction(mapping.ntpFraction);
  packet.setRtpTimestamp(mapping.rtpTimestamp);
  return dataViewToNodeBuffer(packet.getView());
}

/** Echoes a sender report, from which the sender derives the round-trip time. */
export function writeReceiverReport(mediaSsrc: number, mapping: ClockMapping): Buffer {
  const report = new ReceptionReport();
  report.setSsrc(mediaSsrc);
  report.setLastSRTimestamp(((mapping.ntpSeconds << 16) | (mapping.ntpFraction >>> 16)) >>> 0);
  const packet = new ReceiverReportPacket();
  packet.setSsrc(FEEDBACK_SENDER_SSRC);
  packet.addReport(report);
  return dataViewToNodeBuffer(packet.getView());
}
