import { z } from 'zod';

/** With the `u` flag, the surrogate range matches unpaired surrogates only. */
const UNSTORABLE_CHARACTER_PATTERN = /[\0\ud800-\udfff]/u;

/** Returns the length that PostgreSQL's char_length reports for text. */
export function countCodePoints(text: string): number {
  return Array.from(text).length;
}

/** Adds the checks that all stored text needs: valid Unicode and at most maxLength code points. */
export function limitText(schema: z.ZodString, maxLength: number): z.ZodString {
  return schema
    .refine(
      (text) => !UNSTORABLE_CHARACTER_PATTERN.test(text),
      'This has a character we can’t save',
    )
    .refine(
      (text) => countCodePoints(text) <= maxLength,
      `Max ${maxLength.toLocaleString('en-US')} characters`,
    );
}

export function normalizeLineBreaks(text: string): string {
  return text.replace(/\r\n?/g, '\n');
}

/** Returns a schema for trimmed NFC text in which each run of whitespace becomes one space. */
export function createSingleLineSchema(maxLength: number): z.ZodString {
  const schema = z
    .string()
    .normalize()
    .overwrite((text) => text.replace(/\s+/g, ' '))
    .trim();
  return limitText(schema, maxLength);
}

/** Returns a schema for trimmed NFC text with LF line breaks. */
export function createMultilineSchema(maxLength: number): z.ZodString {
  return limitText(z.string().normalize().overwrite(normalizeLineBreaks).trim(), maxLength);
}
