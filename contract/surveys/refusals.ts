import type { RefusalTable } from '../refusal';

export const surveyRefusals = {
  survey_closed: [404, 'This survey is no longer open'],
  survey_mismatch: [409, 'This survey is looking for other people'],
  survey_tried: [409, 'You have already tried this survey, or one like it'],
  questions_open: [409, 'Answer these profile questions first: {{questions}}'],
  attempt_over: [409, 'This survey can no longer be continued'],
  attempt_unfinished: [409, 'A survey can be rated once it has ended'],
  answer_invalid: [400, 'That is not an answer to this question'],
  consent_needed: [400, 'This answer is stored only with consent'],
} as const satisfies RefusalTable;
