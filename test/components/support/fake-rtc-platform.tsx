import axios from 'axios';
import { View } from 'react-native';

function createFakeStream(constraints: object) {
  const track = { enabled: true, stop: jest.fn() };
  return { constraints, track, getTracks: () => [track] };
}

/** Tests set `connectionState`, `audioLevel` and `flowingKinds` to simulate the network. */
function createFakeConnection() {
  const counters = { audio: 0, video: 0 };
  let trackListener: ((event: object) => void) | undefined;
  const connection = {
    connectionState: 'new',
    audioLevel: 0,
    flowingKinds: ['audio', 'video'] as ('audio' | 'video')[],
    senders: [] as { track: unknown }[],
    addTransceiver(source: unknown) {
      const sender = {
        track: source,
        replaceTrack: async (track: unknown) => void (sender.track = track),
        getStats: async () => [{ type: 'media-source', audioLevel: connection.audioLevel }],
      };
      connection.senders.push(sender);
      return { sender };
    },
    addEventListener: (_type: string, listener: typeof trackListener) => (trackListener = listener),
    createOffer: async () => ({ sdp: 'a=rtpmap:111 opus/48000/2\r\na=fmtp:111 minptime=10\r\n' }),
    setLocalDescription: async () => undefined,
    async setRemoteDescription() {
      connection.connectionState = 'connected';
      trackListener?.({ streams: [createFakeStream({})] });
    },
    async getStats() {
      if (connection.connectionState !== 'connected') return [];
      for (const kind of connection.flowingKinds) counters[kind]++;
      return [
        { type: 'inbound-rtp', kind: 'audio', packetsReceived: counters.audio },
        { type: 'inbound-rtp', kind: 'video', framesDecoded: counters.video },
      ];
    },
    close: () => void (connection.connectionState = 'closed'),
  };
  return connection;
}

export function createFakeRtcPlatform() {
  const streams: ReturnType<typeof createFakeStream>[] = [];
  const connections: ReturnType<typeof createFakeConnection>[] = [];
  return {
    streams,
    connections,
    getUserMedia: jest.fn(async (constraints: object) => {
      streams.push(createFakeStream(constraints));
      return streams.at(-1);
    }),
    releaseStream: (stream: (typeof streams)[number]) => stream.track.stop(),
    createPeerConnection() {
      connections.push(createFakeConnection());
      return connections.at(-1);
    },
    VideoView: (props: object) => <View testID="rtc-video" {...props} />,
  };
}

/** Answers WHIP and WHEP on top of the fake API. The mock receives the method, path and body. */
export function mockSignalling() {
  const handleSignalling = jest.fn();
  const handleJsonRequest = axios.getAdapter(axios.defaults.adapter);
  axios.defaults.adapter = async (config) => {
    if (!/\/wh[ie]p/.test(config.url ?? '')) return handleJsonRequest(config);
    await handleSignalling(config.method, config.url, config.data);
    const headers = { location: `${config.url}/peer` };
    return { status: 201, statusText: '', headers, config, data: 'v=0' };
  };
  return handleSignalling;
}
