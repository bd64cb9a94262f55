import type { SessionDescription } from 'sdp-transform';
import { z } from 'zod';

const credentialsSchema = z.object({
  // sdp-transform turns a value that consists of digits into a number.
  iceUfrag: z
    .union([z.string(), z.number()])
    .pipe(z.coerce.string<string | number>().regex(/^[\w+/=-]{4,256}$/)),
  icePwd: z.string().regex(/^[\w+/=-]{22,256}$/),
  fingerprint: z.object({
    type: z.string().toLowerCase().pipe(z.literal('sha-256')),
    hash: z.string().regex(/^[\da-f]{2}(:[\da-f]{2}){31}$/i),
  }),
  setup: z.enum(['actpass', 'active', 'passive']),
});

/** The ICE and DTLS parameters of one side of a bundled transport. */
export type TransportCredentials = z.infer<typeof credentialsSchema>;

/** Throws a ZodError when the first media section has no valid credentials. */
export function readCredentials(description: SessionDescription): TransportCredentials {
  return credentialsSchema.parse({ ...description, ...description.media[0] });
}
