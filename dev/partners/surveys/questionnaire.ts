import escapeHtml from 'escape-html';
import type { PartnerStatus } from '../../../contract/ledger/schemas';
import { translate } from './questionnaire-wording';

/** `silent` finishes without a callback, as when a partner loses one. */
export type Ending =
  | Extract<PartnerStatus, 'screened_out' | 'quota_full' | 'rejected'>
  | 'completed'
  | 'silent';

type Choices = Record<string, Ending | 'next'>;

const PAGES: [question: string, choices: Choices][] = [
  [
    'Does anyone in your household work in market research?',
    { 'No, nobody': 'next', 'Yes, somebody': 'screened_out' },
  ],
  [
    'How often does this subject come up in your week?',
    {
      'Most days': 'next',
      'Once or twice': 'next',
      'Hardly ever': 'quota_full',
    },
  ],
  [
    'How satisfied are you with the choices you have today?',
    { Satisfied: 'completed', Neutral: 'completed', Unhappy: 'completed' },
  ],
];

const OTHER_ENDINGS: Choices = {
  'Fail the quality check': 'rejected',
  'Finish, but lose the callback': 'silent',
};

/** Where an answer leads: an ending, or the number of the page to show. */
export const afterAnswer = (page: number, answer: string): Ending | number => {
  const choices = new Map(
    Object.entries({ ...PAGES[page]?.[1], ...OTHER_ENDINGS }),
  );
  const result = choices.get(answer) ?? 0;
  return result === 'next' ? page + 1 : result;
};

const buttonsFor = (choices: Choices, language: string): string =>
  Object.keys(choices)
    .map(
      choice =>
        `<button name="answer" value="${choice}">${translate(choice, language)}</button>`,
    )
    .join('');

export const questionPage = (
  title: string,
  language: string,
  page: number,
): string => {
  const [question, choices] = PAGES[page] ?? ['', {}];
  const position = translate('question {number} of {total}', language)
    .replace('{number}', String(page + 1))
    .replace('{total}', String(PAGES.length));
  return `<style>
    @font-face { font-family: Devanagari; src: url(../devanagari.ttf); unicode-range: U+0900-097F; }
    form { font-family: Devanagari, system-ui, sans-serif; }
  </style>
  <form method="post" dir="auto">
    <small><bdi>${escapeHtml(title)}</bdi> · ${position}</small>
    <h1>${translate(question, language)}</h1>
    ${buttonsFor(choices, language)}
    <details><summary><small>${translate('Other ways that a survey can end', language)}</small></summary>${buttonsFor(OTHER_ENDINGS, language)}</details>
  </form>`;
};
