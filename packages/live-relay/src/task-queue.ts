const MAX_BACKLOG_COUNT = 64;

/**
 * Runs tasks in order, one per turn of the event loop. Fan-out goes through it, so that incoming
 * packets are timestamped between tasks. Otherwise a publisher reads the time that fan-out takes
 * as network congestion, and lowers its bitrate.
 */
export class TaskQueue {
  private readonly tasks: (() => void)[] = [];

  enqueue(task: () => void): void {
    this.tasks.push(task);
    if (this.tasks.length === 1) this.scheduleNextTask();
    // Under real overload the delay must reach the publishers, so that they do back off.
    if (this.tasks.length > MAX_BACKLOG_COUNT) this.tasks.shift()?.();
  }

  private scheduleNextTask(): void {
    setImmediate(() => {
      const task = this.tasks.shift();
      if (this.tasks.length > 0) this.scheduleNextTask();
      task?.();
    });
  }
}
