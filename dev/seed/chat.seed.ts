import { subMinutes } from 'date-fns';
import { chatRoutes } from '../../contract/chat/routes';
import { LANGUAGES, type Language } from '../../contract/languages';
import { signInAs, type SignedIn } from '../api-client';
import type { Seeder } from './cast';

const WELCOMES: Record<Language, string> = {
  en: 'Welcome! Share tips here, and keep your gift codes to yourself.',
  ar: 'أهلًا بكم! شاركوا نصائحكم هنا، ولا تشاركوا رموز بطاقاتكم.',
  fr: 'Bienvenue ! Partagez vos astuces ici.',
  es: '¡Hola! Comparte aquí tus consejos.',
  pt: 'Olá! Compartilhe suas dicas aqui.',
  de: 'Willkommen! Teilt hier eure Tipps.',
  it: 'Benvenuti! Condividete qui i vostri consigli.',
  nl: 'Welkom! Deel hier je tips.',
  da: 'Velkommen! Del dine tips her.',
  sv: 'Välkommen! Dela dina tips här.',
  pl: 'Witajcie! Dzielcie się tu radami.',
  ru: 'Добро пожаловать! Делитесь здесь советами.',
  tr: 'Hoş geldiniz! İpuçlarınızı burada paylaşın.',
  hi: 'स्वागत है! अपने सुझाव यहाँ साझा करें।',
  id: 'Selamat datang! Bagikan tipsmu di sini.',
  ja: 'ようこそ！ここでコツを共有しましょう。',
  ko: '환영합니다! 여기에서 팁을 나눠 주세요.',
};

/** The room's members take turns with these. */
const TALK: Partial<Record<Language, string[]>> = {
  en: [
    'Is Castle Tiles worth it?',
    'Level 10 took me two evenings, and it was confirmed the same night.',
    'Fill in your profile too. My survey list doubled.',
    'Day 12 of my streak 🔥',
    'Thanks all, starting it now.',
  ],
  ar: [
    'هل جرّب أحدكم عرض Castle Tiles؟',
    'نعم، وصلت إلى المستوى 10 في يومين وتأكدت المكافأة في الليلة نفسها.',
    'ممتاز، سأبدأ الآن 🎉',
    'Good luck!',
  ],
  de: ['Meine erste Auszahlung ist heute angekommen.'],
  es: ['Hoy hay muchas encuestas cortas.'],
  fr: ['Quelqu’un participe à la course de cette semaine ?'],
  pt: ['Acabei de pegar o bônus diário.'],
  ja: ['今日は短いアンケートが多いですね。'],
  hi: ['आज मेरा पहला गिफ़्ट कार्ड मिला।'],
};

const MINUTES_BETWEEN = 4;

export const chatSeeder: Seeder = {
  finish: async ({ url, clock }, { member, moderator, crowd }) => {
    const say = (
      author: SignedIn,
      room: Language,
      body: string,
      minutesAgo: number,
    ): Promise<{ id: number }> => {
      clock.set(subMinutes(new Date(), minutesAgo));
      return author.call(chatRoutes.send, { params: { room }, body: { body } });
    };
    for (const room of LANGUAGES) {
      await say(moderator, room, WELCOMES[room], 60);
    }

    const spammer = await signInAs(url, {
      email: 'loudmagpie@sayworth.test',
      displayName: 'LoudMagpie',
    });
    const reported = await say(
      spammer,
      'en',
      'Follow my channel for free coins!!!',
      45,
    );
    const removed = await say(spammer, 'en', 'Send me your sign-in code', 44);
    for (const [index, reporter] of crowd.slice(0, 2).entries()) {
      await reporter.call(chatRoutes.report, {
        params: reported,
        body: { reason: index ? 'scam' : 'spam' },
      });
    }
    await moderator.call(chatRoutes.deleteMessage, { params: removed });
    await moderator.call(chatRoutes.mute, {
      params: spammer,
      body: { minutes: 24 * 60 },
    });

    for (const room of LANGUAGES) {
      const locals = crowd.filter(({ language }) => language === room);
      const speakers = room === 'en' ? [member, ...locals.slice(0, 3)] : locals;
      const lines = TALK[room] ?? [];
      for (const [index, line] of lines.entries()) {
        const author = speakers[index % speakers.length] ?? member;
        await say(author, room, line, (lines.length - index) * MINUTES_BETWEEN);
      }
    }
  },
};
