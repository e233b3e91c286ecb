/** A result, on standard output. */
export const print = (text: string): void => {
  process.stdout.write(`${text}\n`);
};

/** Progress and faults, which stay out of a pipe. */
export const note = (text: string): void => {
  process.stderr.write(`${text}\n`);
};
