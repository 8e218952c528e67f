import type { LanguageCode } from '../../languages';

export const HOTEL_STAY_LANGUAGES: LanguageCode[] = ['es', 'fr', 'de', 'zh', 'ar'];

/** Model-written translations by English text, in the order of `HOTEL_STAY_LANGUAGES`. */
export const HOTEL_STAY_TEXTS: Record<string, string[]> = {
  'Hotel stay': ['Su estancia', 'Votre séjour', 'Ihr Aufenthalt', '入住体验', 'إقامتك في الفندق'],
  'Tell us about your stay.': [
    'Cuéntenos cómo fue su estancia.',
    'Parlez-nous de votre séjour.',
    'Erzählen Sie uns von Ihrem Aufenthalt.',
    '请分享您的入住体验。',
    'أخبرنا عن إقامتك.',
  ],
  'How was your stay?': [
    '¿Qué tal fue su estancia?',
    'Comment s’est passé votre séjour\u00A0?',
    'Wie war Ihr Aufenthalt?',
    '您此次入住感觉如何？',
    'كيف كانت إقامتك؟',
  ],
  'How was your room?': [
    '¿Qué le pareció su habitación?',
    'Comment était votre chambre\u00A0?',
    'Wie war Ihr Zimmer?',
    '您觉得房间怎么样？',
    'كيف كانت غرفتك؟',
  ],
  Poor: ['Mala', 'Médiocre', 'Schlecht', '很差', 'سيئة'],
  Excellent: ['Excelente', 'Excellent', 'Ausgezeichnet', '非常好', 'ممتازة'],
  'What did you enjoy most?': [
    '¿Qué fue lo que más le gustó?',
    'Qu’avez-vous le plus apprécié\u00A0?',
    'Was hat Ihnen am besten gefallen?',
    '您最满意哪些方面？',
    'ما أكثر ما أعجبك؟',
  ],
  Breakfast: ['El desayuno', 'Le petit-déjeuner', 'Frühstück', '早餐', 'الإفطار'],
  Staff: ['El personal', 'Le personnel', 'Personal', '员工服务', 'الموظفون'],
  Location: ['La ubicación', 'L’emplacement', 'Lage', '地理位置', 'الموقع'],
  Comfort: ['La comodidad', 'Le confort', 'Komfort', '舒适度', 'الراحة'],
  'How likely are you to recommend us?': [
    '¿Qué probabilidad hay de que nos recomiende?',
    'Quelle est la probabilité que vous nous recommandiez\u00A0?',
    'Wie wahrscheinlich empfehlen Sie uns weiter?',
    '您有多大可能向他人推荐我们？',
    'ما مدى احتمال أن توصي بنا؟',
  ],
  'Not likely': ['Poco probable', 'Peu probable', 'Unwahrscheinlich', '不太可能', 'غير محتمل'],
  'Very likely': ['Muy probable', 'Très probable', 'Sehr wahrscheinlich', '非常可能', 'محتمل جدًا'],
  'What could we do better?': [
    '¿Qué podríamos mejorar?',
    'Que pourrions-nous améliorer\u00A0?',
    'Was können wir besser machen?',
    '我们还有哪些地方可以改进？',
    'ما الذي يمكننا تحسينه؟',
  ],
  'Would you like a reply?': [
    '¿Desea que le respondamos?',
    'Souhaitez-vous une réponse\u00A0?',
    'Möchten Sie eine Antwort?',
    '您希望收到回复吗？',
    'هل ترغب في تلقي رد؟',
  ],
  'What’s your email address?': [
    '¿Cuál es su correo electrónico?',
    'Quelle est votre adresse e-mail\u00A0?',
    'Wie lautet Ihre E-Mail-Adresse?',
    '您的电子邮箱是什么？',
    'ما عنوان بريدك الإلكتروني؟',
  ],
};
