import type { Allergen, Translation } from '@kezek/domain';

export const allergenMessages = {
  gluten: { en: 'Gluten', ru: 'Глютен', kk: 'Глютен', zh: '麸质' },
  milk: { en: 'Milk', ru: 'Молоко', kk: 'Сүт', zh: '乳制品' },
  eggs: { en: 'Eggs', ru: 'Яйца', kk: 'Жұмыртқа', zh: '蛋类' },
  nuts: { en: 'Nuts', ru: 'Орехи', kk: 'Жаңғақ', zh: '坚果' },
  peanuts: { en: 'Peanuts', ru: 'Арахис', kk: 'Жержаңғақ', zh: '花生' },
  sesame: { en: 'Sesame', ru: 'Кунжут', kk: 'Күнжіт', zh: '芝麻' },
  soy: { en: 'Soy', ru: 'Соя', kk: 'Соя', zh: '大豆' },
  fish: { en: 'Fish', ru: 'Рыба', kk: 'Балық', zh: '鱼类' },
  crustaceans: { en: 'Crustaceans', ru: 'Ракообразные', kk: 'Шаянтәрізділер', zh: '甲壳类' },
  molluscs: { en: 'Molluscs', ru: 'Моллюски', kk: 'Моллюскалар', zh: '软体类' },
  celery: { en: 'Celery', ru: 'Сельдерей', kk: 'Балдыркөк', zh: '芹菜' },
  mustard: { en: 'Mustard', ru: 'Горчица', kk: 'Қыша', zh: '芥末' },
  sulphites: { en: 'Sulphites', ru: 'Сульфиты', kk: 'Сульфиттер', zh: '亚硫酸盐' },
  lupin: { en: 'Lupin', ru: 'Люпин', kk: 'Люпин', zh: '羽扇豆' },
} satisfies Record<Allergen, Translation>;
