const REDACTED_TEXT = '[redacted]';

const SECRET_KEY_PATTERN = /authorization|cookie|e-?mail|password|secret|signature|token/i;

const SECRET_TEXT_PATTERNS = {
  urlQueryOrFragment: /[?#][\w.-]+=[^\s"]*/g,
  bearerCredentials: /Bearer [^\s"]+/gi,
  jsonWebToken: /eyJ[\w-]+\.[\w-]+\.[\w-]*/g,
  /** 32 bytes in base64url. */
  sessionToken: /(?<![\w-])[\w-]{43}(?![\w-])/g,
  serializedPassword: /password":"(?:[^"\\]|\\.)*/gi,
  emailAddress: /[\w.'+%-]{1,254}(?:@|%40)[a-z\d.-]+\.[a-z]{2,}/gi,
};

function redactValue(key: string, value: unknown): unknown {
  if (SECRET_KEY_PATTERN.test(key)) return undefined;
  if (typeof value !== 'string') return value;
  return Object.values(SECRET_TEXT_PATTERNS).reduce(
    (text, pattern) => text.replace(pattern, REDACTED_TEXT),
    value,
  );
}

/** Returns a copy of a JSON object without tokens, passwords, URL queries and e-mail addresses. */
export function redactSecrets<Json extends object>(json: Json): Json {
  return JSON.parse(JSON.stringify(json, redactValue));
}
