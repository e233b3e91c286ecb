import type { OperatorText } from '../../../contract/common';
import type { OfferType } from '../../../contract/offers/schemas';
import type { FeedItemInput } from '../../../server/offers/feed-item';
import { sampleText } from '../sample-text';

type Step = FeedItemInput['steps'][number];

const step =
  (id: string, ...title: Parameters<typeof sampleText>) =>
  (coins: number, priceUsd?: string): Step => ({
    id,
    title: sampleText(...title),
    coins,
    priceUsd,
  });

export const install = step(
  'install',
  'Install and open it',
  'ثبّت التطبيق وافتحه',
  'Installieren und öffnen',
  'इंस्टॉल करके खोलें',
  'インストールして起動',
);
export const play = step(
  'play',
  'Play 10 minutes',
  'العب 10 دقائق',
  '10 Minuten spielen',
  '10 मिनट खेलें',
  '10分間プレイ',
);
export const register = step(
  'register',
  'Create an account',
  'أنشئ حسابًا',
  'Konto erstellen',
  'खाता बनाएँ',
  'アカウントを作成',
);
export const subscribe = step(
  'subscribe',
  'Subscribe for a month',
  'اشترك لمدة شهر',
  'Einen Monat abonnieren',
  'एक महीने की सदस्यता लें',
  '1か月プランに登録',
);
export const buyPack = step(
  'pack',
  'Buy the starter pack',
  'اشترِ حزمة البداية',
  'Starterpaket kaufen',
  'स्टार्टर पैक खरीदें',
  'スターターパックを購入',
);
export const order = step(
  'order',
  'Place a first order',
  'قدّم طلبك الأول',
  'Zum ersten Mal bestellen',
  'पहला ऑर्डर करें',
  '初回の注文を完了',
);
export const sendPhoto = step(
  'photo',
  'Send one clear photo',
  'أرسل صورة واضحة',
  'Ein scharfes Foto senden',
  'एक साफ़ फ़ोटो भेजें',
  '鮮明な写真を1枚送信',
);
export const answer = step(
  'answer',
  'Answer five questions',
  'أجب عن خمسة أسئلة',
  'Fünf Fragen beantworten',
  'पाँच सवालों के जवाब दें',
  '5つの質問に回答',
);
export const daily = step(
  'daily',
  'Use it on three days',
  'استخدمه في ثلاثة أيام',
  'An drei Tagen nutzen',
  'तीन दिन इस्तेमाल करें',
  '3日間利用',
);

export const reach = (level: number, coins: number): Step =>
  step(
    `level-${level}`,
    `Reach level ${level}`,
    `ابلغ المستوى ${level}`,
    `Level ${level} erreichen`,
    `लेवल ${level} तक पहुँचें`,
    `レベル${level}に到達`,
  )(coins);

export const DESCRIPTIONS: Record<OfferType, OperatorText> = {
  game: sampleText(
    'Install the game from this link and play. Only time spent in the game counts.',
    'ثبّت اللعبة من هذا الرابط والعب. يُحتسب وقت اللعب فقط.',
    'Über diesen Link installieren und losspielen. Nur die Zeit im Spiel zählt.',
    'इस लिंक से गेम इंस्टॉल करें और खेलें। सिर्फ़ गेम में बिताया समय गिना जाता है।',
    'このリンクからインストールしてプレイしてください。ゲーム内で過ごした時間のみが対象です。',
  ),
  level: sampleText(
    'Play at your own pace and earn at each milestone. For new players only.',
    'العب على راحتك واكسب عند كل مرحلة. للاعبين الجدد فقط.',
    'Im eigenen Tempo spielen und bei jedem Etappenziel verdienen. Nur für neue Spieler.',
    'अपनी रफ़्तार से खेलें और हर पड़ाव पर कमाएँ। सिर्फ़ नए खिलाड़ियों के लिए।',
    '自分のペースで遊び、目標を達成するごとに獲得できます。新規プレイヤー限定です。',
  ),
  signup: sampleText(
    'Try the service with an account of your own. For new customers only.',
    'جرّب الخدمة بحساب خاص بك. للعملاء الجدد فقط.',
    'Den Dienst mit einem eigenen Konto ausprobieren. Nur für Neukunden.',
    'अपना खाता बनाकर सेवा आज़माएँ। सिर्फ़ नए ग्राहकों के लिए।',
    'ご自身のアカウントでサービスをお試しください。初めて利用する方限定です。',
  ),
  task: sampleText(
    'Takes a few minutes, with nothing to install.',
    'تستغرق بضع دقائق، دون تثبيت أي شيء.',
    'Dauert nur ein paar Minuten, ganz ohne Installation.',
    'कुछ ही मिनट लगते हैं, कुछ इंस्टॉल नहीं करना पड़ता।',
    '数分で終わります。インストールは不要です。',
  ),
};
