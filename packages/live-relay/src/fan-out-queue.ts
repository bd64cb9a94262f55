/** A keyframe causes a backlog of up to this long without any overload. */
const NORMAL_BACKLOG_MS = 100;
const MAX_BACKLOG_MS = 1000;

type Task = (nowMs: number) => void;

export interface FanOutScheduler {
  enqueue(task: Task): void;
  /** Returns how far the backlog exceeds a normal one. */
  getOverloadMs(): number;
}

/**
 * Sends video packets in order, one per turn of the event loop, so that audio, feedback and control
 * commands never wait for more than one. Otherwise a publisher would read the time that fan-out
 * takes as network congestion.
 */
export class FanOutQueue implements FanOutScheduler {
  private readonly entries: { task: Task; enqueueTimeMs: number }[] = [];

  enqueue(task: Task): void {
    this.entries.push({ task, enqueueTimeMs: performance.now() });
    if (this.entries.length === 1) this.scheduleNextTask();
  }

  getOverloadMs(): number {
    return Math.max(0, this.getBacklogMs() - NORMAL_BACKLOG_MS);
  }

  private getBacklogMs(): number {
    const [oldest] = this.entries;
    return oldest ? performance.now() - oldest.enqueueTimeMs : 0;
  }

  private scheduleNextTask(): void {
    setImmediate(() => {
      while (this.getBacklogMs() > MAX_BACKLOG_MS) this.entries.shift();
      const entry = this.entries.shift();
      if (this.entries.length > 0) this.scheduleNextTask();
      entry?.task(performance.now());
    });
  }
}
