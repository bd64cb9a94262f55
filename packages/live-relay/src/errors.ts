export const RELAY_ERROR_CODES = ['invalid_offer', 'at_capacity', 'unavailable'] as const;
type RelayErrorCode = (typeof RELAY_ERROR_CODES)[number];

export class RelayError extends Error {
  constructor(
    readonly code: RelayErrorCode,
    message: string,
    options?: ErrorOptions,
  ) {
    super(message, options);
    this.name = 'RelayError';
  }
}
