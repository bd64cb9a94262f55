import { PeerConnection, type Track, Video } from 'node-datachannel';
import { parse } from 'sdp-transform';

import type { UdpPort } from './udp-port';
import { readCredentials, type TransportCredentials } from '../sdp/credentials';
import { writeDescription } from '../sdp/write-description';

const TRACK_MID = '0';
const TRACK_PAYLOAD_TYPE = 96;

interface TransportListener {
  onOpen(): void;
  onPacket(packet: Buffer): void;
  onClose(): void;
}

/**
 * ICE, DTLS and SRTP for one peer. libdatachannel is given a description with a single track, to
 * which it delivers every packet of the bundle. No text of the peer's offer reaches native code
 * except its validated credentials.
 */
export class SrtpTransport {
  readonly localCredentials: TransportCredentials;
  private readonly connection: PeerConnection;
  private readonly track: Track;
  private isClosed = false;

  constructor(
    { address, port }: UdpPort,
    remoteCredentials: TransportCredentials,
    private readonly listener: TransportListener,
  ) {
    this.connection = new PeerConnection('relay', {
      iceServers: [],
      bindAddress: address,
      portRangeBegin: port,
      portRangeEnd: port,
      enableIceUdpMux: true,
    });
    const media = new Video(TRACK_MID, 'SendRecv');
    media.addVP8Codec(TRACK_PAYLOAD_TYPE);
    this.track = this.connection.addTrack(media);
    this.track.onOpen(() => !this.isClosed && listener.onOpen());
    this.track.onMessage((packet) => !this.isClosed && listener.onPacket(packet));
    // node-datachannel frees a wrapper only after its close callback has run.
    this.track.onClosed(() => this.close());
    this.connection.onStateChange((state) => {
      if (state === 'failed' || state === 'disconnected' || state === 'closed') this.close();
    });

    try {
      const rtp = [{ payload: TRACK_PAYLOAD_TYPE, codec: 'VP8', rate: 90_000 }];
      const offer = writeDescription(remoteCredentials, [
        { type: 'video', mid: TRACK_MID, direction: 'sendrecv', rtp, fmtp: [] },
      ]);
      this.connection.setRemoteDescription(offer, 'offer');
      this.localCredentials = readCredentials(parse(this.connection.localDescription()?.sdp ?? ''));
    } catch (error) {
      this.close();
      throw error;
    }
  }

  sendPacket(packet: Buffer): void {
    if (this.isClosed) return;
    try {
      this.track.sendMessageBinary(packet);
    } catch {
      // Either the track closed on a native thread, and its close callback is queued, or SRTP
      // refused a sequence number outside its window. Both amount to a lost packet.
    }
  }

  close(): void {
    if (this.isClosed) return;
    this.isClosed = true;
    this.track.close();
    this.connection.close();
    this.listener.onClose();
  }
}
