import type { OperatorText } from '../../../contract/common';
import type { OfferType } from '../../../contract/offers/schemas';
import type { FeedItemInput } from '../../../server/offers/feed-item';

type Step = FeedItemInput['steps'][number];

const step =
  (id: string, en: string, ar: string) =>
  (coins: number, priceUsd?: string): Step => ({
    id,
    title: { en, ar },
    coins,
    priceUsd,
  });

export const install = step(
  'install',
  'Install and open it',
  'ثبّت التطبيق وافتحه',
);
export const play = step('play', 'Play 10 minutes', 'العب 10 دقائق');
export const register = step('register', 'Create an account', 'أنشئ حسابًا');
export const subscribe = step(
  'subscribe',
  'Subscribe for a month',
  'اشترك لمدة شهر',
);
export const buyPack = step(
  'pack',
  'Buy the starter pack',
  'اشترِ حزمة البداية',
);
export const order = step('order', 'Place a first order', 'قدّم طلبك الأول');
export const sendPhoto = step(
  'photo',
  'Send one clear photo',
  'أرسل صورة واضحة',
);
export const answer = step(
  'answer',
  'Answer five questions',
  'أجب عن خمسة أسئلة',
);
export const daily = step(
  'daily',
  'Use it on three days',
  'استخدمه في ثلاثة أيام',
);

export const reach = (level: number, coins: number): Step =>
  step(
    `level-${level}`,
    `Reach level ${level}`,
    `ابلغ المستوى ${level}`,
  )(coins);

export const DESCRIPTIONS: Record<OfferType, OperatorText> = {
  game: {
    en: 'Install the game from this link and play. Only time spent in the game counts.',
    ar: 'ثبّت اللعبة من هذا الرابط والعب. يُحتسب وقت اللعب فقط.',
  },
  level: {
    en: 'Play at your own pace and earn at each milestone. For new players only.',
    ar: 'العب على راحتك واكسب عند كل مرحلة. للاعبين الجدد فقط.',
  },
  signup: {
    en: 'Try the service with an account of your own. For new customers only.',
    ar: 'جرّب الخدمة بحساب خاص بك. للعملاء الجدد فقط.',
  },
  task: {
    en: 'Takes a few minutes, with nothing to install.',
    ar: 'تستغرق بضع دقائق، دون تثبيت أي شيء.',
  },
};
