import type { Language } from '../../contract/languages';
import type { Category } from '../../contract/support/schemas';

export interface SampleTicket {
  hoursAgo: number;
  /** The sample member, or whoever in the crowd speaks this language. */
  from: Language | 'member';
  category: Category;
  subject: string;
  message: string;
  reply?: [afterMinutes: number, body: string];
  /** Given when the member closed and rated it. */
  stars?: number;
}

/** Oldest first. */
export const SAMPLE_TICKETS: SampleTicket[] = [
  {
    hoursAgo: 490,
    from: 'member',
    category: 'withdrawal',
    subject: 'How long does a payout take?',
    message: 'I made my first withdrawal today. When should I expect it?',
    reply: [
      28,
      'It was paid this morning, so it should be in your account now.',
    ],
    stars: 5,
  },
  {
    hoursAgo: 380,
    from: 'fr',
    category: 'other',
    subject: 'Série de bonus interrompue',
    message: 'Pourquoi ma série est-elle repartie à un jour ?',
    reply: [
      41,
      'Le bonus de mardi n’a pas été récupéré. La journée se termine à minuit, heure locale.',
    ],
    stars: 4,
  },
  {
    hoursAgo: 300,
    from: 'pt',
    category: 'withdrawal',
    subject: 'Valor mínimo para saque',
    message: 'Posso sacar com 3.000 moedas?',
    reply: [95, 'Ainda não: o mínimo é de 5.000 moedas confirmadas.'],
    stars: 3,
  },
  {
    hoursAgo: 230,
    from: 'de',
    category: 'account',
    subject: 'Anzeigename ändern',
    message: 'Wo kann ich meinen Namen ändern?',
    reply: [12, 'Das geht jederzeit in den Einstellungen.'],
    stars: 5,
  },
  {
    hoursAgo: 150,
    from: 'hi',
    category: 'other',
    subject: 'सर्वे कम मिल रहे हैं',
    message: 'मुझे ज़्यादा सर्वे कैसे मिल सकते हैं?',
    reply: [34, 'अपनी प्रोफ़ाइल के सवालों के जवाब दें, इससे ज़्यादा सर्वे आपसे मेल खाएँगे।'],
    stars: 5,
  },
  {
    hoursAgo: 100,
    from: 'ar',
    category: 'other',
    subject: 'ما معنى العملات المعلّقة؟',
    message: 'أرى عملات معلّقة في محفظتي. متى يمكنني سحبها؟',
    reply: [22, 'يمكنك سحبها فور تأكيد الشريك لها، وعادةً خلال يوم واحد.'],
    stars: 5,
  },
  {
    hoursAgo: 26,
    from: 'en',
    category: 'withdrawal',
    subject: 'Can I be paid by bank?',
    message: 'I would rather not use an email payout.',
  },
  {
    hoursAgo: 21,
    from: 'de',
    category: 'missing_coins',
    subject: 'Fehlende Münzen',
    message: 'Die Umfrage war fertig, aber es kam nichts in meiner Wallet an.',
  },
  {
    hoursAgo: 9,
    from: 'ja',
    category: 'missing_coins',
    subject: 'コインが届かない',
    message: '昨日アンケートを最後まで回答しましたが、コインが届いていません。',
  },
  {
    hoursAgo: 6,
    from: 'member',
    category: 'other',
    subject: 'Why was I screened out?',
    message: 'A survey ended after two minutes. Did I do something wrong?',
    reply: [
      37,
      'Not at all. The panel needed a different group of people, and it does not count against you.',
    ],
  },
  {
    hoursAgo: 5,
    from: 'es',
    category: 'reversed_reward',
    subject: 'Recompensa anulada',
    message: '¿Por qué me quitaron 500 monedas?',
  },
  {
    hoursAgo: 4,
    from: 'ar',
    category: 'account',
    subject: 'انتقلت إلى الإمارات',
    message: 'هل يمكنكم تغيير البلد في حسابي؟',
  },
];
