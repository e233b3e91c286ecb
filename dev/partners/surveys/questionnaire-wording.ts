import { inLanguage } from '../../../contract/common';
import { languageSchema } from '../../../contract/languages';
import { sampleText } from '../sample-text';

const WORDING = [
  sampleText(
    'question {number} of {total}',
    'السؤال {number} من {total}',
    'Frage {number} von {total}',
    '{total} में से सवाल {number}',
    '質問 {number}/{total}',
  ),
  sampleText(
    'Does anyone in your household work in market research?',
    'هل يعمل أحد من أسرتك في أبحاث السوق؟',
    'Arbeitet jemand in deinem Haushalt in der Marktforschung?',
    'क्या आपके घर में कोई मार्केट रिसर्च में काम करता है?',
    'ご家族に市場調査の仕事をしている方はいますか？',
  ),
  sampleText(
    'No, nobody',
    'لا، لا أحد',
    'Nein, niemand',
    'नहीं, कोई नहीं',
    'いいえ、いません',
  ),
  sampleText('Yes, somebody', 'نعم', 'Ja', 'हाँ', 'はい、います'),
  sampleText(
    'How often does this subject come up in your week?',
    'كم مرة يمرّ بك هذا الموضوع في الأسبوع؟',
    'Wie oft begegnet dir dieses Thema in der Woche?',
    'हफ़्ते में यह विषय कितनी बार सामने आता है?',
    'この話題に触れる頻度はどのくらいですか？',
  ),
  sampleText(
    'Most days',
    'معظم الأيام',
    'Fast täglich',
    'लगभग रोज़',
    'ほぼ毎日',
  ),
  sampleText(
    'Once or twice',
    'مرة أو مرتين',
    'Ein- bis zweimal',
    'एक-दो बार',
    '週に1、2回',
  ),
  sampleText('Hardly ever', 'نادرًا', 'Fast nie', 'शायद ही कभी', 'ほとんどない'),
  sampleText(
    'How satisfied are you with the choices you have today?',
    'ما مدى رضاك عن الخيارات المتاحة اليوم؟',
    'Wie zufrieden bist du mit der heutigen Auswahl?',
    'आज के विकल्पों से आप कितने संतुष्ट हैं?',
    '今ある選択肢にどのくらい満足していますか？',
  ),
  sampleText('Satisfied', 'راضٍ', 'Zufrieden', 'संतुष्ट', '満足'),
  sampleText('Neutral', 'محايد', 'Teils, teils', 'ठीक-ठाक', 'どちらでもない'),
  sampleText('Unhappy', 'غير راضٍ', 'Unzufrieden', 'असंतुष्ट', '不満'),
  sampleText(
    'Other ways that a survey can end',
    'نهايات أخرى للاستطلاع',
    'So kann eine Umfrage auch enden',
    'सर्वे खत्म होने के दूसरे तरीके',
    'その他の終わり方',
  ),
  sampleText(
    'Fail the quality check',
    'الإخفاق في فحص الجودة',
    'An der Qualitätsprüfung scheitern',
    'गुणवत्ता जाँच में असफल हों',
    '品質チェックで不合格になる',
  ),
  sampleText(
    'Finish, but lose the callback',
    'الإنهاء دون وصول التأكيد',
    'Ohne Bestätigung abschließen',
    'बिना पुष्टि के पूरा करें',
    '確認が届かないまま完了する',
  ),
];

export const translate = (english: string, language: string): string =>
  inLanguage(
    WORDING.find(({ en }) => en === english) ?? english,
    languageSchema.catch('en').parse(language),
  );
