import type { z } from 'zod';
import type {
  RefusalBody,
  RefusalDetails,
  RefusalTable,
} from '../../contract/refusal';
import { refusalsBySubject, type RefusalCode } from '../../contract/refusals';

const refusals: Record<RefusalCode, RefusalTable[string]> = Object.assign(
  {},
  ...Object.values(refusalsBySubject),
);

/** A request that is understood and declined. Throwing one rolls its transaction back. */
export class Refusal extends Error {
  readonly status: number;

  constructor(
    readonly code: RefusalCode,
    readonly details?: RefusalDetails,
  ) {
    const [status, message] = refusals[code];
    super(
      message.replace(/{{(\w+)}}/g, (_, name: string) =>
        String(details?.[name]),
      ),
    );
    this.status = status;
  }

  toJSON(): RefusalBody {
    return { code: this.code, message: this.message, details: this.details };
  }
}

export const orNotFound = <Found>(found: Found | null | undefined): Found => {
  if (found === undefined || found === null) {
    throw new Refusal('not_found');
  }
  return found;
};

/** `whole` names the input when the fault is in no single field. */
export const parseOrRefuse = <Schema extends z.ZodType>(
  schema: Schema,
  input: unknown,
  whole: string,
): z.output<Schema> => {
  const parsed = schema.safeParse(input);
  if (parsed.success) {
    return parsed.data;
  }
  const [issue] = parsed.error.issues;
  const field = issue?.path.join('.') || whole;
  throw issue?.code === 'too_big' && issue.origin === 'string'
    ? new Refusal('too_long', { field, max: Number(issue.maximum) })
    : new Refusal('invalid_input', {
        field,
        problem: issue?.message.slice(0, 200) ?? '',
      });
};
