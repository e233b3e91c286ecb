import type { Language } from '../../../contract/languages';
import type { OfferTopic, OfferType } from '../../../contract/offers/schemas';
import type { FeedItemInput } from '../../../server/offers/feed-item';
import { sampleText } from '../sample-text';
import {
  DESCRIPTIONS,
  answer,
  buyPack,
  daily,
  install,
  order,
  play,
  reach,
  register,
  sendPhoto,
  subscribe,
} from './sample-steps';

type SampleOffer = Omit<FeedItemInput, 'url'>;

const MAIN_COUNTRIES: Record<Language, string[]> = {
  en: ['US', 'GB', 'CA', 'AU', 'IE'],
  ar: ['EG', 'SA', 'AE', 'MA'],
  fr: ['FR', 'BE'],
  es: ['ES', 'MX', 'AR', 'CO'],
  pt: ['BR', 'PT'],
  de: ['DE', 'AT', 'CH'],
  it: ['IT'],
  nl: ['NL'],
  da: ['DK'],
  sv: ['SE'],
  pl: ['PL'],
  ru: ['RU', 'KZ'],
  tr: ['TR'],
  hi: ['IN'],
  id: ['ID'],
  ja: ['JP'],
  ko: ['KR'],
};

const offer = (
  title: string,
  type: OfferType,
  topic: OfferTopic,
  steps: SampleOffer['steps'],
  only?: Language[],
): SampleOffer => ({
  id: title.toLowerCase().replaceAll(' ', '-'),
  title,
  type,
  topic,
  description: DESCRIPTIONS[type],
  steps,
  countries:
    only?.flatMap(language => MAIN_COUNTRIES[language]) ??
    Object.values(MAIN_COUNTRIES).flat(),
});

export const SAMPLE_PARTNERS = [
  {
    id: 'playhaven',
    name: 'Playhaven',
    brandColor: '#6C3FD1',
    feed: [
      offer('Castle Tiles', 'level', 'strategy', [
        install(100),
        reach(10, 1200),
        reach(20, 3500),
      ]),
      offer('Jigsaw Harbor', 'level', 'puzzle', [
        install(60),
        reach(5, 400),
        reach(15, 900),
        reach(30, 2100),
      ]),
      offer('Velvet Solitaire', 'game', 'cards', [play(280)]),
    ],
  },
  {
    id: 'tryloop',
    name: 'Tryloop',
    brandColor: '#C2255C',
    feed: [
      offer('Wavelength', 'signup', 'music', [
        register(400),
        subscribe(5800, '4.99'),
      ]),
      offer(
        'Reelhouse',
        'signup',
        'video',
        [register(300), subscribe(8200, '6.99')],
        ['en', 'de', 'fr', 'es', 'it'],
      ),
      offer('Pocketwise', 'signup', 'finance', [register(900), daily(1500)]),
    ],
  },
  {
    id: 'questline',
    name: 'Questline',
    brandColor: '#157A4A',
    feed: [
      offer('Tiny Orchard', 'game', 'farming', [play(350)]),
      offer('Dune Rally', 'level', 'racing', [
        install(80),
        buyPack(2600, '1.99'),
        reach(12, 1800),
      ]),
    ],
  },
  {
    id: 'taskbay',
    name: 'Taskbay',
    brandColor: '#2456D6',
    feed: [
      {
        ...offer('Snap a receipt', 'task', 'shopping', [sendPhoto(120)]),
        title: sampleText(
          'Snap a receipt',
          'صوّر إيصالًا',
          'Kassenbon knipsen',
          'रसीद की फ़ोटो लें',
          'レシートを撮影',
        ),
      },
      offer('Shopfront', 'task', 'photo', [sendPhoto(180)]),
      offer('Tripnote', 'task', 'travel', [answer(90)]),
    ],
  },
  {
    id: 'orbitplay',
    name: 'Orbitplay',
    brandColor: '#0B7285',
    feed: [
      offer('Comet Miners', 'level', 'space', [reach(8, 700), reach(25, 2900)]),
      offer(
        'Starlit Post',
        'game',
        'space',
        [play(420)],
        ['ja', 'ko', 'id', 'hi'],
      ),
    ],
  },
  {
    id: 'pageturn',
    name: 'Pageturn',
    brandColor: '#B4460F',
    feed: [
      offer('Nightstand', 'signup', 'reading', [register(500), daily(950)]),
      offer('Wordtrail', 'signup', 'learning', [register(250), daily(800)]),
    ],
  },
  {
    id: 'sunbeam',
    name: 'Sunbeam',
    brandColor: '#FFD43B',
    feed: [
      offer(
        'Supper Box',
        'signup',
        'food',
        [register(200), order(14_000, '12.50')],
        ['en', 'nl', 'da', 'sv', 'pl'],
      ),
      offer(
        'Sufra',
        'signup',
        'food',
        [register(200), order(6500, '5.00')],
        ['ar', 'tr'],
      ),
      offer('Stridely', 'signup', 'fitness', [install(70), daily(640)]),
    ],
  },
];
