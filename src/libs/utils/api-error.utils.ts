import { t } from 'i18next';
import type { RefusalDetails } from '../../../contract/refusal';
import {
  refusalsBySubject,
  type RefusalCode,
} from '../../../contract/refusals';

const FAILURES = ['timeout', 'unreachable', 'server_error'] as const;

export type ApiErrorCode = RefusalCode | (typeof FAILURES)[number];

export class ApiError extends Error {
  constructor(
    readonly code: ApiErrorCode,
    readonly details: RefusalDetails = {},
  ) {
    super(code);
  }

  /** The server said no, as opposed to us not knowing what happened. */
  get isRefusal(): boolean {
    return !FAILURES.some(failure => failure === this.code);
  }
}

export const asApiError = (error: unknown): ApiError =>
  error instanceof ApiError ? error : new ApiError('server_error');

export const describeError = (error: unknown): string => {
  const { code, details } = asApiError(error);
  const [subject = 'common'] =
    Object.entries(refusalsBySubject).find(
      ([, refusals]) => code in refusals,
    ) ?? [];
  // A newer server may refuse with a code that this build has no words for.
  return t(`${subject}.refusals.${code}` as 'common.refusals.server_error', {
    defaultValue: t('common.refusals.server_error'),
    replace: details,
  });
};
