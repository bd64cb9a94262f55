import { buildEndpointPath } from '@riffcue/contracts';

import { getAuthToken } from '@/api';
import { getServices } from '@/services';

import type { ConnectionTarget } from '../rtc/maintain-connection';
import { createOfferExchange } from '../rtc/signalling';

/** pathTemplate is WHIP_PATH or WHEP_PATH. */
export function createConnectionTarget(
  pathTemplate: string,
  sessionId: string,
  signal: AbortSignal,
): ConnectionTarget {
  const { apiUrl, rtcPlatform } = getServices();
  const path = buildEndpointPath(pathTemplate, { id: sessionId });
  const exchangeOffer = createOfferExchange(apiUrl, path, getAuthToken() ?? '');
  return { platform: rtcPlatform, exchangeOffer, signal };
}
