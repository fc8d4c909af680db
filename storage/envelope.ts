import * as v from 'valibot';

const STORAGE_VERSION = 1;

export function encodeValue(data: unknown): string {
  return JSON.stringify({ version: STORAGE_VERSION, data });
}

/** Returns `undefined` when `text` is malformed JSON, has another version or fails `schema`. */
export function decodeValue<T>(text: string, schema: v.GenericSchema<unknown, T>): T | undefined {
  const result = v.safeParse(
    v.pipe(
      v.string(),
      v.parseJson(),
      v.object({ version: v.literal(STORAGE_VERSION), data: schema }),
    ),
    text,
  );
  return result.success ? result.output.data : undefined;
}
