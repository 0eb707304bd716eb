function buildQuestion(id, type, prompt, overrides) {
  return { id, type, prompt, required: false, displayCondition: 'always', ...overrides };
}

function buildChoiceQuestion(id, displayCondition, prompt, optionLabels) {
  const options = optionLabels.map(({ en }) => en);
  return buildQuestion(id, 'choice', prompt, { displayCondition, options, optionLabels });
}

const ASPECT_LABELS = [
  { kaa: 'Taǵam', uz: 'Taom', ru: 'Еда', en: 'Food' },
  { kaa: 'Xızmet', uz: 'Xizmat', ru: 'Сервис', en: 'Service' },
  { kaa: 'Bahalar', uz: 'Narxlar', ru: 'Цены', en: 'Prices' },
  { kaa: 'Zal', uz: 'Zal', ru: 'Зал', en: 'Room' },
];

const SERVED_HOT = buildQuestion(
  'served-hot',
  'yesno',
  {
    kaa: 'Taǵam ıssı halında berildi me?',
    uz: 'Taom issiq holda tortildimi?',
    ru: 'Блюда подали горячими?',
    en: 'Was your food served hot?',
  },
  { required: true },
);

const LIKED_MOST = buildChoiceQuestion(
  'liked-most',
  'highRating',
  {
    kaa: 'Sizge eń kóp ne unadı?',
    uz: 'Sizga eng koʻp nima yoqdi?',
    ru: 'Что понравилось больше всего?',
    en: 'What did you like most?',
  },
  ASPECT_LABELS,
);

const LIKED_LEAST = buildChoiceQuestion(
  'liked-least',
  'lowRating',
  {
    kaa: 'Sizge ne unamadı?',
    uz: 'Sizga nima yoqmadi?',
    ru: 'Что вас разочаровало?',
    en: 'What let you down?',
  },
  ASPECT_LABELS,
);

const SERVICE_SPEED = buildQuestion('service-speed', 'stars', {
  kaa: 'Xızmet kórsetiw tezligin bahalań',
  uz: 'Xizmat tezligini baholang',
  ru: 'Оцените скорость обслуживания',
  en: 'How quick was the service?',
});

const CLEANLINESS = buildQuestion('cleanliness', 'stars', {
  kaa: 'Zaldıń tazalıǵın bahalań',
  uz: 'Zal tozaligini baholang',
  ru: 'Оцените чистоту в зале',
  en: 'How clean was the room?',
});

const IMPROVEMENT = buildQuestion(
  'improvement',
  'text',
  {
    kaa: 'Neni jaqsılawımız kerek?',
    uz: 'Nimani yaxshilashimiz kerak?',
    ru: 'Что нам стоит улучшить?',
    en: 'What should we do better?',
  },
  { displayCondition: 'lowRating' },
);

const MENU_SUGGESTION = buildQuestion(
  'menu-suggestion',
  'text',
  {
    kaa: 'Menyuge ne qosayıq?',
    uz: 'Menyuga nima qoʻshaylik?',
    ru: 'Что добавить в меню?',
    en: 'What should we add to the menu?',
  },
  { displayCondition: 'highRating' },
);

const RECOMMENDATION = buildQuestion('recommendation', 'yesno', {
  kaa: 'Bizdi doslarıńızǵa usınıs etesiz be?',
  uz: 'Bizni doʻstlaringizga tavsiya qilasizmi?',
  ru: 'Посоветуете нас друзьям?',
  en: 'Would you recommend us to friends?',
});

const COMPANIONS = buildChoiceQuestion(
  'companions',
  'always',
  {
    kaa: 'Kim menen keldińiz?',
    uz: 'Kim bilan keldingiz?',
    ru: 'С кем вы пришли?',
    en: 'Who did you come with?',
  },
  [
    { kaa: 'Shańaraq penen', uz: 'Oila bilan', ru: 'С семьёй', en: 'Family' },
    { kaa: 'Doslar menen', uz: 'Doʻstlar bilan', ru: 'С друзьями', en: 'Friends' },
    { kaa: 'Jalǵız', uz: 'Yolgʻiz', ru: 'Без компании', en: 'Alone' },
  ],
);

export const SHORT_QUESTIONS = [SERVED_HOT, LIKED_MOST];
export const DINING_QUESTIONS = [SERVED_HOT, LIKED_MOST, SERVICE_SPEED, IMPROVEMENT];
export const CAFE_QUESTIONS = [CLEANLINESS, RECOMMENDATION, LIKED_LEAST, MENU_SUGGESTION];
export const VISITOR_QUESTIONS = [COMPANIONS, SERVICE_SPEED, RECOMMENDATION, IMPROVEMENT];
