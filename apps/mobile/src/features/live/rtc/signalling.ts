import { REQUEST_TIMEOUT_MS } from '@riffcue/contracts';
import axios from 'axios';

export interface SignallingResource {
  answer: string;
  /** Frees the relay's side at once. If the request fails, the relay's idle timeout does. */
  release(): void;
}

export type ExchangeOffer = (offer: string) => Promise<SignallingResource>;

/** Returns the client side of a WHIP (RFC 9725) or WHEP endpoint. */
export function createOfferExchange(apiUrl: string, path: string, token: string): ExchangeOffer {
  const client = axios.create({
    baseURL: apiUrl,
    headers: { Authorization: `Bearer ${token}` },
    timeout: REQUEST_TIMEOUT_MS,
  });
  return async (offer) => {
    const response = await client.post<string>(path, offer, {
      headers: { 'Content-Type': 'application/sdp' },
    });
    return {
      answer: response.data,
      release: () => void client.delete(response.headers.location).catch(() => undefined),
    };
  };
}
