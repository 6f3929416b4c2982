import type { KitchenErrorCode, MessageCatalog, Translation } from '@kezek/domain';

export const kitchenMessages = {
  sections: {
    tables: { en: 'Tables', ru: 'Столы', kk: 'Зал', zh: '餐桌' },
    kitchen: { en: 'Kitchen', ru: 'Кухня', kk: 'Асүй', zh: '后厨' },
    stopList: { en: 'Stop list', ru: 'Стоп-лист', kk: 'Стоп-тізім', zh: '沽清' },
    deliveries: { en: 'Delivery', ru: 'Доставка', kk: 'Жеткізу', zh: '外送' },
  },
  allStations: { en: 'All stations', ru: 'Все цеха', kk: 'Барлық цех', zh: '全部档口' },
  itemCount: {
    en: { one: '{{count}} item', other: '{{count}} items' },
    ru: { one: '{{count}} позиция', few: '{{count}} позиции', many: '{{count}} позиций' },
    kk: '{{count}} тағам',
    zh: '{{count}} 道菜',
  },
  newCount: {
    en: { one: '{{count}} new', other: '{{count}} new' },
    ru: { one: '{{count}} новое', few: '{{count}} новых', many: '{{count}} новых' },
    kk: '{{count}} жаңа',
    zh: '{{count}} 道待做',
  },
  cookingCount: {
    en: '{{count}} cooking',
    ru: '{{count}} в работе',
    kk: '{{count}} жұмыста',
    zh: '{{count}} 道制作中',
  },
  idle: { en: 'All cooked', ru: 'Всё готово', kk: 'Бәрі дайын', zh: '全部做完' },
  itemsToStart: {
    en: { one: '{{count}} dish to start', other: '{{count}} dishes to start' },
    ru: { one: '{{count}} новое блюдо', few: '{{count}} новых блюда', many: '{{count}} новых блюд' },
    kk: '{{count}} жаңа тағам',
    zh: '{{count}} 道菜待制作',
  },
  stages: {
    new: {
      title: { en: 'New', ru: 'Новые', kk: 'Жаңа', zh: '待制作' },
      action: { en: 'Start', ru: 'Начать', kk: 'Бастау', zh: '开始制作' },
      advanced: { en: '{{dish}} started', ru: 'В работе: {{dish}}', kk: 'Басталды: {{dish}}', zh: '已开始：{{dish}}' },
      empty: { en: 'No new dishes', ru: 'Новых блюд нет', kk: 'Жаңа тағам жоқ', zh: '暂无新菜' },
    },
    cooking: {
      title: { en: 'Cooking', ru: 'Готовятся', kk: 'Дайындалуда', zh: '制作中' },
      action: { en: 'Ready', ru: 'Готово', kk: 'Дайын', zh: '出菜' },
      advanced: { en: '{{dish}} is ready', ru: 'Готово: {{dish}}', kk: 'Дайын: {{dish}}', zh: '已出菜：{{dish}}' },
      empty: {
        en: 'Tap a new dish to start it',
        ru: 'Нажмите на новое блюдо, чтобы начать',
        kk: 'Бастау үшін жаңа тағамды басыңыз',
        zh: '点按左侧菜品开始制作',
      },
    },
  },
  allergy: {
    en: 'Allergy: {{allergy}}',
    ru: 'Аллергия: {{allergy}}',
    kk: 'Аллергия: {{allergy}}',
    zh: '过敏：{{allergy}}',
  },
  comment: { en: '“{{comment}}”', ru: '«{{comment}}»', kk: '«{{comment}}»', zh: '“{{comment}}”' },
  onStopList: { en: 'On the stop list', ru: 'В стоп-листе', kk: 'Стоп-тізімде', zh: '已沽清' },
  voided: { en: 'Voided: {{reason}}', ru: 'Отмена: {{reason}}', kk: 'Жойылды: {{reason}}', zh: '已退菜：{{reason}}' },
  partlyVoided: {
    en: '{{qty}} voided: {{reason}}',
    ru: 'Отмена {{qty}} шт.: {{reason}}',
    kk: '{{qty}} дана жойылды: {{reason}}',
    zh: '已退 {{qty}} 份：{{reason}}',
  },
  emptyTitle: { en: 'Nothing to cook', ru: 'Готовить нечего', kk: 'Тапсырыс жоқ', zh: '暂无待做菜品' },
  emptyText: {
    en: 'Dishes appear here as soon as an order is sent to the kitchen.',
    ru: 'Блюда появятся здесь, как только заказ отправят на кухню.',
    kk: 'Тапсырыс асүйге жіберілген бойда тағамдар осында шығады.',
    zh: '订单下到后厨后，菜品会立即显示在这里。',
  },
  recall: {
    title: { en: 'Recently finished', ru: 'Недавно готовые', kk: 'Жаңа дайындалғандар', zh: '最近出菜' },
    subtitle: { en: 'Ready, not yet served', ru: 'Ещё не поданы', kk: 'Әлі берілмеген', zh: '已做好，尚未上桌' },
    action: { en: 'Recall', ru: 'Вернуть', kk: 'Қайтару', zh: '撤回' },
    success: {
      en: '{{dish}} is back in Cooking',
      ru: 'Снова в работе: {{dish}}',
      kk: 'Қайта дайындалуда: {{dish}}',
      zh: '已撤回到制作中：{{dish}}',
    },
    emptyTitle: { en: 'Nothing to recall', ru: 'Возвращать нечего', kk: 'Қайтаратын тағам жоқ', zh: '没有可撤回的菜' },
    emptyText: {
      en: 'A dish marked ready stays here until it is served.',
      ru: 'Готовое блюдо остаётся здесь, пока его не подадут.',
      kk: 'Дайын тағам қонаққа берілгенше осында тұрады.',
      zh: '已出的菜在上桌前会保留在这里。',
    },
  },
  stopList: {
    onSale: { en: 'On sale', ru: 'В продаже', kk: 'Сатылымда', zh: '在售' },
    stopped: { en: 'Stopped', ru: 'На стопе', kk: 'Стопта', zh: '已沽清' },
    stoppedCount: {
      en: { one: '{{count}} dish stopped', other: '{{count}} dishes stopped' },
      ru: { one: '{{count}} блюдо на стопе', few: '{{count}} блюда на стопе', many: '{{count}} блюд на стопе' },
      kk: '{{count}} тағам стопта',
      zh: '{{count}} 道菜已沽清',
    },
    allOnSale: { en: 'Everything is on sale', ru: 'Всё в продаже', kk: 'Бәрі сатылымда', zh: '全部在售' },
    stopSuccess: {
      en: '{{dish}} is stopped',
      ru: 'На стопе: {{dish}}',
      kk: 'Стопта: {{dish}}',
      zh: '已沽清：{{dish}}',
    },
    resumeSuccess: {
      en: '{{dish}} is back on sale',
      ru: 'Снова в продаже: {{dish}}',
      kk: 'Қайта сатылымда: {{dish}}',
      zh: '已恢复供应：{{dish}}',
    },
    emptyTitle: { en: 'The menu is empty', ru: 'Меню пусто', kk: 'Мәзір бос', zh: '菜单为空' },
    emptyText: {
      en: 'Dishes appear here once an administrator adds them.',
      ru: 'Блюда появятся здесь, когда их добавит администратор.',
      kk: 'Әкімші қосқан соң тағамдар осында шығады.',
      zh: '管理员添加菜品后会显示在这里。',
    },
  },
  notifications: {
    readyLabel: { en: 'Dish ready', ru: 'Блюдо готово', kk: 'Тағам дайын', zh: '菜已做好' },
    readyTitle: {
      en: 'Ready for table {{label}}',
      ru: 'Готово для стола {{label}}',
      kk: 'Үстел {{label}}: тағам дайын',
      zh: '{{label}} 号桌的菜已做好',
    },
    recalledLabel: { en: 'Dish recalled', ru: 'Блюдо вернули в работу', kk: 'Тағам қайтарылды', zh: '出菜已撤回' },
    recalledTitle: {
      en: 'Table {{label}}: not ready yet',
      ru: 'Стол {{label}}: ещё не готово',
      kk: 'Үстел {{label}}: әлі дайын емес',
      zh: '{{label}} 号桌的菜还没好',
    },
  },
} satisfies MessageCatalog;

export const kitchenErrorMessages = {
  wrong_station: {
    en: 'Another station prepares this dish',
    ru: 'Это блюдо готовит другой цех',
    kk: 'Бұл тағамды басқа цех дайындайды',
    zh: '这道菜由其他档口制作',
  },
} satisfies Record<KitchenErrorCode, Translation>;
