import type { Language } from '../../../contract/languages';

/** Each language's main countries, and its titles for the studies that run everywhere. */
export const SAMPLE_MARKETS: Record<
  Language,
  [countries: string, titles: string]
> = {
  en: [
    'US GB CA AU NZ IE IN ZA NG PH SG',
    'Streaming habits|Grocery shopping|Mobile banking|Electric cars|Life with pets|Holiday plans|Working from home|Snacks and drinks',
  ],
  ar: [
    'SA EG AE MA DZ JO KW QA IQ TN',
    'عادات المشاهدة|تسوق البقالة|الخدمات المصرفية|السيارات الكهربائية|الحياة مع الحيوانات الأليفة|خطط العطلات|العمل من المنزل|الوجبات الخفيفة والمشروبات',
  ],
  fr: [
    'FR BE CH CA MA SN',
    'Habitudes de streaming|Courses alimentaires|Banque mobile|Voitures électriques|Vivre avec un animal|Projets de vacances|Télétravail|En-cas et boissons',
  ],
  es: [
    'ES MX AR CO CL PE US',
    'Hábitos de streaming|La compra semanal|Banca móvil|Coches eléctricos|Vivir con mascotas|Planes de vacaciones|Trabajar desde casa|Aperitivos y bebidas',
  ],
  pt: [
    'BR PT',
    'Hábitos de streaming|Compras de supermercado|Banco digital|Carros elétricos|Vida com animais|Planos de férias|Trabalho em casa|Lanches e bebidas',
  ],
  de: [
    'DE AT CH',
    'Streaming im Alltag|Der Wocheneinkauf|Mobiles Banking|Elektroautos|Leben mit Haustieren|Urlaubspläne|Arbeiten im Homeoffice|Snacks und Getränke',
  ],
  it: [
    'IT CH',
    'Abitudini di streaming|La spesa alimentare|Banca da smartphone|Auto elettriche|Vivere con gli animali|Progetti di vacanza|Lavorare da casa|Snack e bevande',
  ],
  nl: [
    'NL BE',
    'Streamen thuis|Boodschappen doen|Mobiel bankieren|Elektrische auto’s|Leven met huisdieren|Vakantieplannen|Thuiswerken|Snacks en drankjes',
  ],
  da: [
    'DK',
    'Streamingvaner|Dagligvareindkøb|Mobilbank|Elbiler|Livet med kæledyr|Ferieplaner|Hjemmearbejde|Snacks og drikkevarer',
  ],
  sv: [
    'SE FI',
    'Streamingvanor|Matinköp|Mobilbank|Elbilar|Livet med husdjur|Semesterplaner|Att jobba hemifrån|Snacks och drycker',
  ],
  pl: [
    'PL',
    'Nawyki streamingowe|Zakupy spożywcze|Bankowość mobilna|Samochody elektryczne|Życie ze zwierzętami|Plany wakacyjne|Praca z domu|Przekąski i napoje',
  ],
  ru: [
    'RU KZ BY',
    'Онлайн-кинотеатры|Покупка продуктов|Мобильный банк|Электромобили|Жизнь с питомцами|Планы на отпуск|Работа из дома|Перекусы и напитки',
  ],
  tr: [
    'TR',
    'Yayın izleme alışkanlıkları|Market alışverişi|Mobil bankacılık|Elektrikli otomobiller|Evcil hayvanlarla yaşam|Tatil planları|Evden çalışma|Atıştırmalıklar ve içecekler',
  ],
  hi: [
    'IN',
    'स्ट्रीमिंग की आदतें|किराने की खरीदारी|मोबाइल बैंकिंग|इलेक्ट्रिक कारें|पालतू जानवरों के साथ जीवन|छुट्टियों की योजना|घर से काम|नाश्ता और पेय',
  ],
  id: [
    'ID',
    'Kebiasaan streaming|Belanja kebutuhan harian|Perbankan seluler|Mobil listrik|Hidup bersama hewan peliharaan|Rencana liburan|Bekerja dari rumah|Camilan dan minuman',
  ],
  ja: [
    'JP',
    '動画配信の利用|食料品の買い物|モバイルバンキング|電気自動車|ペットとの暮らし|休暇の予定|在宅勤務|お菓子と飲み物',
  ],
  ko: [
    'KR',
    '스트리밍 이용 습관|장보기|모바일 뱅킹|전기차|반려동물과의 생활|휴가 계획|재택근무|간식과 음료',
  ],
};

export const studyTitle = (
  language: Language,
  index: number,
): string | undefined => SAMPLE_MARKETS[language][1].split('|')[index];
