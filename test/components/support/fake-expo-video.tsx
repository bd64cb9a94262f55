import { EventEmitter } from 'node:events';

import { Platform, View } from 'react-native';

/** The players that have not been released, in order of creation. */
export const fakeVideoPlayers: FakeVideoPlayer[] = [];

/** Advances with `Date.now()`, and reproduces the native behaviour that the app depends on. */
export class FakeVideoPlayer {
  status = 'readyToPlay';
  playing = false;
  loop = false;
  duration = 20;
  preservesPitch = Platform.OS !== 'android';
  timeUpdateEventInterval = 0;
  private emitter = new EventEmitter();
  private anchor = { seconds: 0, timestampMs: 0 };
  private rate = 1;

  constructor(public source: { uri: string; useCaching?: boolean } | null) {
    fakeVideoPlayers.push(this);
  }

  get currentTime() {
    const isAdvancing = this.playing && this.status === 'readyToPlay';
    const elapsedSeconds = isAdvancing ? (Date.now() - this.anchor.timestampMs) / 1000 : 0;
    const seconds = this.anchor.seconds + elapsedSeconds * this.rate;
    return this.loop ? seconds % this.duration : Math.min(seconds, this.duration);
  }

  set currentTime(seconds) {
    this.updateAnchor(seconds);
  }

  get playbackRate() {
    return this.rate;
  }

  /** AVPlayer starts playing when its rate is assigned. */
  set playbackRate(rate) {
    this.updateAnchor();
    this.rate = Math.fround(rate);
    if (Platform.OS === 'ios') this.play();
  }

  play() {
    this.setPlaying(true);
  }

  pause() {
    this.setPlaying(false);
  }

  async replaceAsync(source: FakeVideoPlayer['source']) {
    this.source = source;
  }

  release() {
    fakeVideoPlayers.splice(fakeVideoPlayers.indexOf(this), 1);
  }

  addListener(name: string, listener: (payload: object) => void) {
    this.emitter.on(name, listener);
    return { remove: () => this.emitter.off(name, listener) };
  }

  setStatus(status: 'loading' | 'readyToPlay' | 'error') {
    this.updateAnchor();
    this.status = status;
    this.emitEvent('statusChange', { status });
  }

  /** Native events reach JS asynchronously. */
  emitEvent(name: string, payload = {}) {
    void Promise.resolve().then(() => this.emitter.emit(name, payload));
  }

  private updateAnchor(seconds = this.currentTime) {
    if (!fakeVideoPlayers.includes(this)) throw new Error('The player was used after release');
    this.anchor = { seconds, timestampMs: Date.now() };
  }

  private setPlaying(isPlaying: boolean) {
    this.updateAnchor();
    if (isPlaying !== this.playing) this.emitEvent('playingChange', { isPlaying });
    this.playing = isPlaying;
  }
}

export function createVideoPlayer(source: FakeVideoPlayer['source']) {
  return new FakeVideoPlayer(source);
}

export function VideoView(props: object) {
  return <View testID="video" {...props} />;
}

function assertNoPlayers() {
  if (fakeVideoPlayers.length > 0) throw new Error('The cache was changed while a player exists');
}

export const clearVideoCacheAsync = jest.fn(async () => assertNoPlayers());
export const setVideoCacheSizeAsync = jest.fn(async () => assertNoPlayers());
