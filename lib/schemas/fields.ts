import * as v from 'valibot';

import { formStrings } from '@/constants/strings/forms';
import { resolveDateTime, type DateTimeValue } from '@/lib/dateTimePresets';
import { toInstant, type Timestamp } from '@/lib/time';

export const NOTE_MAX_LENGTH = 1000;

export const idSchema = v.pipe(v.string(), v.nonEmpty());

export const timestampSchema = v.pipe(
  v.string(),
  v.isoTimestamp(),
  v.check((timestamp) => !Number.isNaN(toInstant(timestamp))),
);

export function createIntegerSchema(
  min: number,
  max: number,
  message?: string,
): v.GenericSchema<number> {
  return v.pipe(
    v.number(message),
    v.integer(message),
    v.minValue(min, message),
    v.maxValue(max, message),
  );
}

export function createRequiredTextSchema(
  label: string,
  maxLength: number,
  emptyMessage: string,
): v.GenericSchema<string> {
  return v.pipe(
    v.string(),
    v.trim(),
    v.nonEmpty(emptyMessage),
    v.maxLength(maxLength, () => formStrings.tooLong(label, maxLength)),
  );
}

/** Blank text and `null` both parse to `undefined`. */
export function createOptionalTextSchema(
  label: string,
  maxLength: number,
): v.OptionalSchema<v.GenericSchema<string | null, string | undefined>, undefined> {
  return v.optional(
    v.pipe(
      v.nullable(v.string(), ''),
      v.trim(),
      v.maxLength(maxLength, () => formStrings.tooLong(label, maxLength)),
      v.transform((text) => text || undefined),
    ),
  );
}

interface LowerBound {
  timestamp: Timestamp;
  message: string;
}

/** Resolves a date-time field to a timestamp from `lowerBound` up to `now`, both inclusive. */
export function createPastDateTimeSchema(
  label: string,
  now: number,
  lowerBound?: LowerBound,
): v.GenericSchema<DateTimeValue, Timestamp> {
  const minInstant = lowerBound ? toInstant(lowerBound.timestamp) : -Infinity;
  return v.pipe(
    v.string(),
    v.transform((value) => resolveDateTime(value, now)),
    timestampSchema,
    v.check((timestamp) => toInstant(timestamp) <= now, formStrings.inFuture(label)),
    v.check((timestamp) => toInstant(timestamp) >= minInstant, lowerBound?.message),
  );
}
