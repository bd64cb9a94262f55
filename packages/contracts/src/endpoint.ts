import type { z } from 'zod';

/** One HTTP route. The server registers it and the app calls it from this definition. */
export interface Endpoint {
  method: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';
  /** An Express path whose `:name` segments are the keys of `params`. */
  path: string;
  /** `public` needs no token, `account` a session, and `profile` a completed profile as well. */
  access: 'public' | 'account' | 'profile';
  params?: z.ZodType;
  query?: z.ZodType;
  body?: z.ZodType;
  /** Absent when the route answers 204. */
  response?: z.ZodType;
  /** Overrides the default status of 200. */
  status?: 201 | 202;
}

export type EndpointGroup = Record<string, Endpoint>;

type RequestPart<Definition> = keyof Definition & ('params' | 'query' | 'body');

/** The request parts that a caller supplies. */
export type EndpointInput<Definition extends Endpoint> = {
  -readonly [Part in RequestPart<Definition>]: z.input<Definition[Part]>;
};

/** The request parts after validation and normalization. */
export type ParsedEndpointInput<Definition extends Endpoint> = {
  -readonly [Part in RequestPart<Definition>]: z.output<Definition[Part]>;
};

export type EndpointResponse<Definition extends Endpoint> = Definition extends {
  response: infer Schema;
}
  ? z.output<Schema>
  : undefined;

export const IDEMPOTENCY_KEY_HEADER = 'Idempotency-Key';

/** Returns path with each `:name` segment replaced by the URL-encoded value of params[name]. */
export function buildEndpointPath(path: string, params: Record<string, string> = {}): string {
  return path.replace(/:(\w+)/g, (_segment, name: string) => {
    const value = params[name];
    if (value === undefined) throw new Error(`params.${name} is required by path ${path}`);
    return encodeURIComponent(value);
  });
}
