import Papa from 'papaparse';

import { csvStrings } from '@/constants/strings/backup';
import { redFlagStrings } from '@/constants/strings/redFlags';
import { urgeStrings } from '@/constants/strings/urges';
import { createBatchRunner, type ReportProgress } from '@/lib/batches';
import type { RedFlag } from '@/lib/schemas/redFlag';
import type { Urge } from '@/lib/schemas/urge';
import { getLocalDate, toInstant } from '@/lib/time';

import type { Backup } from './backup';

type ColumnName = keyof typeof csvStrings.columns;
type Row = Partial<Record<ColumnName, string | number>>;

const COLUMN_NAMES = Object.keys(csvStrings.columns) as ColumnName[];
const LINE_BREAK = '\r\n';

/** papaparse's default pattern misses a cell that contains a line break. */
const FORMULA_PATTERN = /^[=+\-@\t\r＝＋－＠]/;

const UTC_OFFSET_PATTERN = /[+-]\d\d(:?\d\d)?$/;

function getUrgeCells(urge: Urge): Row {
  return {
    type: csvStrings.urge,
    trigger: urgeStrings.triggers[urge.trigger],
    triggerNote: urge.triggerNote,
    strength: urge.strength,
    action: urgeStrings.actions[urge.action],
    actionNote: urge.actionNote,
    contacted: urge.contacted ? csvStrings.yes : csvStrings.no,
  };
}

function getRedFlagCells(redFlag: RedFlag): Row {
  return {
    type: csvStrings.redFlag,
    category: redFlagStrings.categories[redFlag.category],
    severity: redFlag.severity,
    description: redFlag.description,
  };
}

function getRow(entry: Urge | RedFlag, nickname: string | undefined): Row {
  const { occurredAt } = entry;
  return {
    date: getLocalDate(occurredAt),
    time: occurredAt.slice(11, 16),
    timeZone: `UTC${UTC_OFFSET_PATTERN.exec(occurredAt)?.[0] ?? ''}`,
    contact: nickname,
    ...('trigger' in entry ? getUrgeCells(entry) : getRedFlagCells(entry)),
  };
}

function serializeRows(rows: Row[]): string {
  const options = { columns: COLUMN_NAMES, header: false, escapeFormulae: FORMULA_PATTERN };
  return Papa.unparse(rows, { ...options, newline: LINE_BREAK }) + LINE_BREAK;
}

/** Returns one CSV of urges and red flags, oldest first, in their recorded local time. */
export async function serializeLogCsv(
  { contacts, urges, redFlags }: Backup,
  reportProgress: ReportProgress,
): Promise<string> {
  const nicknamesById = new Map(contacts.map(({ id, nickname }) => [id, nickname]));
  const entries = [...redFlags, ...urges]
    .map((entry) => ({ entry, instant: toInstant(entry.occurredAt) }))
    .sort((a, b) => a.instant - b.instant);
  // Excel needs the byte-order mark to read the file as UTF-8.
  const chunks = [Papa.BYTE_ORDER_MARK, serializeRows([csvStrings.columns])];
  const runInBatches = createBatchRunner(entries.length, reportProgress);
  await runInBatches(entries, (batch) => {
    chunks.push(
      serializeRows(batch.map(({ entry }) => getRow(entry, nicknamesById.get(entry.contactId)))),
    );
  });
  return chunks.join('');
}
