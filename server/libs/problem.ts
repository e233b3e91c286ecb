/** Something that the operator can put right. The command prints it without a stack. */
export class Problem extends Error {}

const MOST_SHOWN = 20;

export const problemsIn = (heading: string, faults: string[]): Problem =>
  new Problem(
    [
      heading,
      ...faults.slice(0, MOST_SHOWN),
      ...(faults.length > MOST_SHOWN ? ['and more'] : []),
    ].join('\n  '),
  );
