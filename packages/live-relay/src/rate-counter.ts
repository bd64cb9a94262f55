const WINDOW_MS = 1000;

/** Sums amounts over consecutive one-second windows. */
export class RateCounter {
  previousTotal = 0;
  private total = 0;
  private windowEndMs = 0;

  /** Returns the total of the current window, amount included. */
  add(amount: number, nowMs: number): number {
    if (nowMs >= this.windowEndMs) {
      this.previousTotal = this.total;
      this.total = 0;
      this.windowEndMs = nowMs + WINDOW_MS;
    }
    this.total += amount;
    return this.total;
  }
}
