import { LANGUAGES, type Language } from '../../../contract/languages';
import type { Condition } from '../../../contract/surveys/matching';
import type { Trait } from '../../../contract/surveys/questions';
import type { Topic } from '../../../contract/surveys/topics';
import type { PanelId, PanelSurvey } from './panels.contract';
import { SAMPLE_MARKETS, studyTitle } from './sample-markets';

type Study = [
  id: string,
  panel: PanelId,
  topic: Topic,
  coins: number,
  minutes: number,
  rating: number,
  ...qualifications: Condition[],
];

const anyOf = (question: Trait, ...values: string[]): Condition => ({
  question,
  anyOf: values,
});
const noneOf = (question: Trait, ...values: string[]): Condition => ({
  question,
  noneOf: values,
});
const between = (question: Trait, min: number, max: number): Condition => ({
  question,
  ranges: [[min, max]],
});

const adult = between('age', 18, 99);
const working = anyOf('employment', 'fullTime', 'partTime', 'selfEmployed');
const shopper = anyOf('shoppingRole', 'main', 'shared');
const parent = anyOf('children', 'baby', 'child', 'teen');

/** In the order of the titles in `SAMPLE_MARKETS`. The member feed's come last, and have none. */
const WORLDWIDE: Study[] = [
  ['streaming', 'northlight', 'entertainment', 620, 6, 4.8],
  ['grocery', 'fieldnote', 'shopping', 900, 10, 4.6],
  ['banking', 'civic-pulse', 'finance', 340, 4, 4.4, adult],
  ['cars', 'harbor', 'cars', 1450, 18, 4.1, adult, noneOf('cars', 'none')],
  ['pets', 'fieldnote', 'pets', 510, 8, 4.5, anyOf('pets', 'dog', 'cat')],
  ['holidays', 'northlight', 'travel', 780, 12, 4.2, between('trips', 1, 200)],
  ['remote', 'civic-pulse', 'work', 960, 15, 3.9, working],
  ['snacks', 'harbor', 'food', 150, 3, 4.3],
  ['quick', 'lantern', 'general', 210, 5, 4],
  ['gadgets', 'lantern', 'technology', 480, 11, 3.8],
];

const ENGLISH_ONLY: Record<string, Study> = {
  'Smart TVs': [
    'tvs',
    'northlight',
    'technology',
    420,
    7,
    4.4,
    anyOf('devices', 'tv'),
  ],
  'Weeknight dinners': ['dinners', 'fieldnote', 'food', 500, 9, 4.3, shopper],
  'Running shoes': [
    'shoes',
    'harbor',
    'sport',
    330,
    6,
    4.1,
    anyOf('interests', 'sport'),
  ],
  'Your neighbourhood': ['local', 'civic-pulse', 'society', 360, 8, 4.6],
  'Back to school': [
    'school',
    'fieldnote',
    'shopping',
    720,
    13,
    4,
    parent,
    shopper,
  ],
  'Home improvement': [
    'diy',
    'harbor',
    'home',
    1100,
    20,
    3.9,
    anyOf('housing', 'own'),
  ],
  'Console games': [
    'consoles',
    'northlight',
    'games',
    540,
    10,
    4.5,
    anyOf('devices', 'console'),
  ],
  'Hay fever season': [
    'pollen',
    'civic-pulse',
    'health',
    880,
    14,
    4,
    anyOf('health', 'allergies'),
  ],
  'Saving for later': [
    'saving',
    'harbor',
    'finance',
    640,
    14,
    3.7,
    noneOf('income', 'band1'),
  ],
  'Getting to work': [
    'commute',
    'civic-pulse',
    'cars',
    280,
    6,
    4.2,
    working,
    noneOf('area', 'rural'),
  ],
  'Chicago transit': [
    'transit',
    'northlight',
    'society',
    450,
    9,
    4,
    anyOf('postcode', '606*'),
  ],
  'Office software': [
    'software',
    'harbor',
    'work',
    2400,
    25,
    3.6,
    working,
    anyOf('jobLevel', 'manager', 'director', 'owner'),
    anyOf('companySize', 'medium', 'large'),
    noneOf('industry', 'none'),
  ],
  'Podcasts and radio': ['podcasts', 'fieldnote', 'entertainment', 190, 5, 4.1],
};

const surveyOf = (
  [id, panel, topic, coins, minutes, rating, ...qualifications]: Study,
  language: Language,
  title: string | undefined,
): PanelSurvey => ({
  id: `${id}-${language}`,
  panel,
  title,
  topic,
  coins,
  minutes,
  rating,
  conversion: Math.round(rating * 15) / 100,
  language,
  // Test logins live in the US, whatever their language.
  countries: [...SAMPLE_MARKETS[language][0].split(' '), 'US'],
  qualifications,
});

const worldwide = (index: number): PanelSurvey[] =>
  LANGUAGES.map(language =>
    surveyOf(WORLDWIDE[index] as Study, language, studyTitle(language, index)),
  );

export const STANDING_SUPPLY: PanelSurvey[] = [
  ...WORLDWIDE.flatMap((_, index) => worldwide(index)),
  ...Object.entries(ENGLISH_ONLY).map(([title, study]) =>
    surveyOf(study, 'en', title),
  ),
];

const TITLED_STUDIES = 8;

/** A further round of one worldwide study, in every language. */
export const waveOf = (number: number): PanelSurvey[] =>
  worldwide(number % TITLED_STUDIES).map(survey => ({
    ...survey,
    id: `${survey.id}-${number}`,
    title: `${survey.title} (${2 + (Math.floor(number / TITLED_STUDIES) % 7)})`,
    coins: Math.round(survey.coins * 0.07) * 10,
    qualifications: [],
  }));

const WAVE_MS = 10 * 60_000;

/** A new wave arrives every ten minutes, and stays for half an hour. */
export const wavesAt = (now: Date): PanelSurvey[] =>
  [0, 1, 2].flatMap(age => waveOf(Math.floor(now.getTime() / WAVE_MS) - age));
