import * as v from 'valibot';

import { csvStrings, fileErrorStrings } from '@/constants/strings/backup';
import {
  EXPORT_FORMAT,
  EXPORT_VERSION,
  exportEnvelopeSchema,
  exportHeaderSchema,
  type ExportEnvelope,
} from '@/lib/schemas/exportFile';

import { BackupError } from './backup';

/** A spreadsheet app may add quotes or change the delimiter when it saves the CSV again. */
const CSV_HEADER_PATTERN = new RegExp(`^"?${csvStrings.columns.type}"?[,;\\t]`);

/** Decodes UTF-8, without its byte-order mark. */
export function decodeText(bytes: Uint8Array): string {
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch (cause) {
    throw new BackupError(fileErrorStrings.encoding, 'bytes are not valid UTF-8', { cause });
  }
}

function describeMalformedText(text: string): string {
  const trimmedText = text.trimStart();
  if (trimmedText === '') return fileErrorStrings.empty;
  if (trimmedText.startsWith('{')) return fileErrorStrings.truncated;
  return CSV_HEADER_PATTERN.test(trimmedText) ? fileErrorStrings.csv : fileErrorStrings.wrongFile;
}

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch (cause) {
    throw new BackupError(describeMalformedText(text), 'text is not valid JSON', { cause });
  }
}

/** Checks everything in an export file except its records. */
export function parseEnvelope(text: string): ExportEnvelope {
  const json = parseJson(text);
  if (!v.is(exportHeaderSchema, json)) {
    throw new BackupError(fileErrorStrings.wrongFile, `format is not "${EXPORT_FORMAT}"`);
  }
  if (typeof json.version === 'number' && json.version > EXPORT_VERSION) {
    throw new BackupError(
      fileErrorStrings.newerVersion,
      `version ${json.version} is newer than ${EXPORT_VERSION}`,
    );
  }
  const result = v.safeParse(exportEnvelopeSchema, json, { abortEarly: true });
  if (result.success) return result.output;
  const path = v.getDotPath(result.issues[0]) ?? '';
  throw new BackupError(fileErrorStrings.invalidSection(path), `${path} fails its schema`);
}
