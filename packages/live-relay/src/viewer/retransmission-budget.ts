const MAX_TOKEN_COUNT = 100;
const TOKENS_PER_PACKET = 0.5;

/** A token bucket that keeps a viewer's retransmissions to a share of what it is sent. */
export class RetransmissionBudget {
  private tokenCount = MAX_TOKEN_COUNT;

  recordForwardedPacket(): void {
    this.tokenCount = Math.min(MAX_TOKEN_COUNT, this.tokenCount + TOKENS_PER_PACKET);
  }

  tryConsume(): boolean {
    if (this.tokenCount < 1) return false;
    this.tokenCount -= 1;
    return true;
  }
}
