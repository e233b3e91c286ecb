import type { z } from 'zod';
import type { savedRepliesSection } from '../../server/support/saved-replies';

export const SAMPLE_REPLIES: z.input<typeof savedRepliesSection.schema> = [
  {
    id: 'credited',
    after: 'credit',
    title: { en: 'Coins added', ar: 'أُضيفت العملات' },
    body: {
      en: 'I have checked what happened and added {{credited}} coins to your wallet. Sorry for the wait.',
      ar: 'راجعت ما حدث وأضفت {{credited}} عملة إلى محفظتك. نعتذر عن التأخير.',
      de: 'Ich habe den Fall geprüft und dir {{credited}} Münzen gutgeschrieben. Entschuldige die Wartezeit.',
      es: 'He revisado lo ocurrido y he añadido {{credited}} monedas a tu cartera. Perdona la espera.',
      ja: '状況を確認し、{{credited}}コインをウォレットに追加しました。お待たせして申し訳ありません。',
    },
  },
  {
    id: 'asked-partner',
    after: 'wait',
    title: { en: 'Asked the partner', ar: 'استفسرنا من الشريك' },
    body: {
      en: 'Thank you, {{member}}. I have asked our partner about this, and you will hear from me by {{followUp}}.',
      ar: 'شكرًا لك. استفسرت من شريكنا عن ذلك، وسأوافيك بالرد بحلول {{followUp}}.',
      de: 'Danke, {{member}}. Ich habe bei unserem Partner nachgefragt und melde mich bis zum {{followUp}}.',
      es: 'Gracias, {{member}}. He consultado a nuestro socio y te escribiré antes del {{followUp}}.',
      ja: 'パートナーに確認しています。{{followUp}}までにご連絡します。',
    },
  },
  {
    id: 'screenshot',
    title: { en: 'Ask for a screenshot', ar: 'طلب لقطة شاشة' },
    body: {
      en: 'Could you send a screenshot of the last page you saw in {{item}}? It helps us make your case to {{partner}}.',
      ar: 'هل يمكنك إرسال لقطة شاشة لآخر صفحة رأيتها في {{item}}؟ سيساعدنا ذلك في عرض حالتك على {{partner}}.',
      de: 'Kannst du uns einen Screenshot der letzten Seite von {{item}} schicken? Das hilft uns bei {{partner}}.',
      es: '¿Puedes enviarnos una captura de la última página de {{item}}? Nos ayudará con {{partner}}.',
      ja: '「{{item}}」の最後の画面のスクリーンショットをお送りください。{{partner}}への確認に使います。',
    },
  },
];
