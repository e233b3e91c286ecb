import Table from 'cli-table3';

// What a partner or a file wrote must not steer the terminal.
const CONTROL_CHARACTERS = /[^\P{Cc}\n\t]/gu;
const PROGRESS_MS = 2000;

const asLine = (text: string): string =>
  `${text.replace(CONTROL_CHARACTERS, encodeURIComponent)}\n`;

/** A result, on standard output. */
export const print = (text: string): void => {
  process.stdout.write(asLine(text));
};

/** Progress and faults, which stay out of a pipe. */
export const note = (text: string): void => {
  process.stderr.write(asLine(text));
};

type Cell = string | number | null | undefined;

/** A table with no rows is left out. */
export const printTable = (head: string[], rows: Cell[][]): void => {
  if (rows.length === 0) {
    return;
  }
  const table = new Table({
    head,
    style: { head: [], border: [], compact: true },
  });
  for (const row of rows) {
    table.push(
      row.map(cell =>
        typeof cell === 'number'
          ? { content: cell.toLocaleString('en'), hAlign: 'right' }
          : (cell ?? ''),
      ),
    );
  }
  print(table.toString());
};

export const counted = (count: number, noun: string): string =>
  `${count.toLocaleString('en')} ${noun}${count === 1 ? '' : 's'}`;

export const shortTime = (instant: string): string =>
  `${instant.slice(0, 16).replace('T', ' ')} UTC`;

/** Says every few seconds that slow work is still going, and how far it has come. */
export const withProgress = async <Result>(
  label: string,
  work: (report: (done: number, total: number) => void) => Promise<Result>,
): Promise<Result> => {
  let ticks = 0;
  let reached: string | undefined;
  const timer = setInterval(
    () => note(`${label}… ${reached ?? `${(++ticks * PROGRESS_MS) / 1000} s`}`),
    PROGRESS_MS,
  );
  try {
    return await work((done, total) => (reached = `${done} of ${total}`));
  } finally {
    clearInterval(timer);
  }
};
