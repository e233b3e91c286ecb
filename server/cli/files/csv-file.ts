import { parse } from 'csv-parse/sync';
import type { z } from 'zod';
import {
  NOT_UNICODE,
  UNDECODED,
  readText,
  refuseFile,
  type Fault,
} from './text-file';

const MAX_MEGABYTES = 20;
const DELIMITERS = [',', ';', '\t', '|'];
const MOST_LINES_ABOVE_HEADER = 20;
const LONGEST_HEADER = 5000;

type Row<Schema extends z.ZodObject> = z.output<Schema> & {
  line: number;
};

interface Parsed {
  records: { line: number; cells: string[] }[];
  /** The line after the last that could be read. Only a quote can stop the parser. */
  brokenAt?: number;
}

const parseRecords = (text: string, delimiter: string): Parsed => {
  const records: Parsed['records'] = [];
  let linesRead = 0;
  try {
    parse(text, {
      delimiter,
      trim: true,
      relax_quotes: true,
      relax_column_count: true,
      skip_empty_lines: true,
      on_record: (record, { lines }) => {
        const cells = record.map(cell => cell.trim());
        linesRead = lines;
        if (cells.some(Boolean)) {
          records.push({ line: lines, cells });
        }
        return null;
      },
    });
    return { records };
  } catch {
    return { records, brokenAt: linesRead + 1 };
  }
};

/** The header is the first line that names every required column. It also tells the delimiter. */
const findHeader = (
  lines: string[],
  required: string[],
): { index: number; delimiter: string; names: string[] } | undefined =>
  lines
    .slice(0, MOST_LINES_ABOVE_HEADER + 1)
    .flatMap((line, index) =>
      DELIMITERS.map(delimiter => {
        const [record] = parseRecords(
          line.slice(0, LONGEST_HEADER).toLowerCase(),
          delimiter,
        ).records;
        return { index, delimiter, names: record?.cells ?? [] };
      }),
    )
    .find(({ names }) => required.every(name => names.includes(name)));

const findHeaderFaults = (names: string[], columns: string[]): string[] =>
  columns.flatMap(column => {
    if (names.includes(column)) {
      return names.indexOf(column) === names.lastIndexOf(column)
        ? []
        : `Two columns are "${column}"`;
    }
    // Passing over "Card PIN" would stock cards that nobody can use.
    const near = names.find(name => name.split(/[\W_]/).includes(column));
    return near
      ? `Name the column "${near}" just "${column}", or remove it`
      : [];
  });

/**
 * Reads the columns that the schema names, in any order and letter case. An
 * empty cell is `undefined`. One faulty row refuses the file.
 */
export const readCsv = async <Schema extends z.ZodObject>(
  file: string,
  required: string[],
  schemaFor: (delimiter: string) => Schema,
): Promise<Row<Schema>[]> => {
  const lines = (await readText(file, MAX_MEGABYTES)).split('\n');
  const header = findHeader(lines, required);
  if (!header) {
    const message = UNDECODED.test(lines[0] ?? '')
      ? NOT_UNICODE
      : `Needs a header with the columns: ${required.join(', ')}`;
    throw refuseFile(file, [{ line: 1, message }]);
  }
  const { index, delimiter, names } = header;
  const schema = schemaFor(delimiter);
  const columns = Object.keys(schema.shape);
  const width = names.findLastIndex(Boolean) + 1;
  const faults: Fault[] = findHeaderFaults(names, columns).map(message => ({
    line: index + 1,
    message,
  }));

  const readRow = (line: number, cells: string[]): Row<Schema>[] => {
    const input = columns.map(
      name => [name, cells[names.indexOf(name)] || undefined] as const,
    );
    const { data, error } = schema.safeParse(Object.fromEntries(input), {
      error: issue => (issue.input === undefined ? 'Is empty' : undefined),
    });
    if (cells.slice(width).some(Boolean)) {
      const message = `More cells than the header has; put quotes around a value with "${delimiter}" in it`;
      faults.push({ line, message });
    } else if (input.some(([, cell = '']) => UNDECODED.test(cell))) {
      faults.push({ line, message: NOT_UNICODE });
    } else if (input.some(([, cell = '']) => /\p{Cc}/u.test(cell))) {
      faults.push({
        line,
        message:
          'A cell holds a line break, a tab or another control character',
      });
    } else {
      error?.issues.forEach(({ path, message }) =>
        faults.push({ line, message: [...path, message].join(': ') }),
      );
    }
    return data ? [{ ...data, line }] : [];
  };

  // Blank lines stand in for the title, so that line numbers hold.
  const {
    records: [, ...records],
    brokenAt,
  } = parseRecords(lines.fill('', 0, index).join('\n'), delimiter);
  const rows = records.flatMap(({ line, cells }) => readRow(line, cells));
  if (brokenAt) {
    faults.push({
      line: brokenAt,
      message: 'A quote is not closed where its cell ends',
    });
  } else if (records.length === 0) {
    faults.push({ line: index + 1, message: 'No rows follow the header' });
  }
  if (faults.length > 0) {
    throw refuseFile(file, faults);
  }
  return rows;
};
