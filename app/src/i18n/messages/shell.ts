import type { MessageCatalog } from '@kezek/domain';

export const authMessages = {
  title: { en: 'Welcome back', ru: 'С возвращением', kk: 'Қош келдіңіз', zh: '欢迎回来' },
  subtitle: {
    en: 'Sign in to start your shift',
    ru: 'Войдите, чтобы начать смену',
    kk: 'Ауысымды бастау үшін кіріңіз',
    zh: '登录后开始工作',
  },
  phone: { en: 'Phone number', ru: 'Номер телефона', kk: 'Телефон нөмірі', zh: '手机号' },
  pin: { en: 'PIN', ru: 'PIN-код', kk: 'PIN-код', zh: 'PIN 码' },
  pinHint: { en: '4 to 6 digits', ru: 'От 4 до 6 цифр', kk: '4–6 цифр', zh: '4 至 6 位数字' },
  invalidPin: {
    en: 'A PIN has 4 to 6 digits',
    ru: 'В PIN-коде от 4 до 6 цифр',
    kk: 'PIN-код 4–6 цифрдан тұрады',
    zh: 'PIN 码为 4 至 6 位数字',
  },
  signIn: { en: 'Sign in', ru: 'Войти', kk: 'Кіру', zh: '登录' },
  lockoutCountdown: {
    en: 'Try again in {{time}}',
    ru: 'Повторите через {{time}}',
    kk: '{{time}} кейін қайталаңыз',
    zh: '请在 {{time}} 后重试',
  },
  help: {
    en: 'No account, or forgot your PIN? Ask your administrator.',
    ru: 'Нет учётной записи или забыли PIN? Обратитесь к администратору.',
    kk: 'Тіркелгіңіз жоқ па, әлде PIN ұмытылды ма? Әкімшіге хабарласыңыз.',
    zh: '没有账号或忘记 PIN 码？请联系管理员。',
  },
} satisfies MessageCatalog;

export const homeMessages = {
  title: { en: 'Home', ru: 'Главная', kk: 'Басты бет', zh: '首页' },
  greeting: { en: 'Hello, {{name}}', ru: 'Привет, {{name}}', kk: 'Сәлем, {{name}}', zh: '你好，{{name}}' },
  moreRoles: {
    en: { one: '{{role}} and {{count}} more role', other: '{{role}} and {{count}} more roles' },
    ru: {
      one: '{{role}} и ещё {{count}} роль',
      few: '{{role}} и ещё {{count}} роли',
      many: '{{role}} и ещё {{count}} ролей',
    },
    kk: '{{role}} және тағы {{count}} рөл',
    zh: '{{role}}及另外 {{count}} 个岗位',
  },
  actionItems: {
    title: { en: 'Needs you now', ru: 'Вас ждут', kk: 'Сізді күтуде', zh: '待您处理' },
    showMore: { en: '{{count}} more', ru: 'Ещё {{count}}', kk: 'Тағы {{count}}', zh: '还有 {{count}} 项' },
    showFewer: { en: 'Show fewer', ru: 'Свернуть', kk: 'Жию', zh: '收起' },
    emptyTitle: { en: 'Nothing urgent', ru: 'Ничего срочного', kk: 'Шұғыл іс жоқ', zh: '暂无急事' },
    emptyText: {
      en: 'New work shows up here first',
      ru: 'Новые дела появятся здесь',
      kk: 'Жаңа істер осында шығады',
      zh: '新的工作会先显示在这里',
    },
    offlineText: {
      en: 'New work shows up once you are back online',
      ru: 'Новые дела появятся, когда вернётся связь',
      kk: 'Жаңа істер байланыс оралғанда шығады',
      zh: '网络恢复后会显示新的工作',
    },
  },
  noModulesTitle: {
    en: 'No modules for your role yet',
    ru: 'Для вашей роли пока нет модулей',
    kk: 'Рөліңізге арналған модуль әзірге жоқ',
    zh: '您的岗位暂无可用模块',
  },
  noModulesText: {
    en: 'Ask your administrator for a role. Your work will appear here.',
    ru: 'Попросите администратора назначить вам роль. Здесь появится ваша работа.',
    kk: 'Әкімшіден рөл тағайындауды сұраңыз. Жұмысыңыз осында шығады.',
    zh: '请管理员为您分配岗位，您的工作会显示在这里。',
  },
} satisfies MessageCatalog;

export const settingsMessages = {
  title: { en: 'Settings', ru: 'Настройки', kk: 'Баптаулар', zh: '设置' },
  language: { en: 'Language', ru: 'Язык', kk: 'Тіл', zh: '语言' },
  appearance: { en: 'Appearance', ru: 'Оформление', kk: 'Көрініс', zh: '外观' },
  appearances: {
    system: { en: 'Auto', ru: 'Авто', kk: 'Авто', zh: '自动' },
    light: { en: 'Light', ru: 'Светлое', kk: 'Ашық', zh: '浅色' },
    dark: { en: 'Dark', ru: 'Тёмное', kk: 'Күңгірт', zh: '深色' },
  },
  signOut: { en: 'Sign out', ru: 'Выйти', kk: 'Шығу', zh: '退出登录' },
  signOutTitle: {
    en: 'Sign out of Kezek?',
    ru: 'Выйти из Kezek?',
    kk: 'Kezek қолданбасынан шығасыз ба?',
    zh: '退出 Kezek？',
  },
  signOutText: {
    en: 'Alerts and reminders stop on this phone. Unsent drafts wait for your next sign-in.',
    ru: 'Уведомления и напоминания на этом телефоне прекратятся. Черновики дождутся вашего следующего входа.',
    kk: 'Бұл телефонға хабарлама мен еске салу келмейді. Жіберілмеген жобалар келесі кіргеніңізше сақталады.',
    zh: '本机将不再收到通知和提醒。未发送的草稿会保留到您下次登录。',
  },
  confirmSignOut: { en: 'Yes, sign out', ru: 'Да, выйти', kk: 'Иә, шығу', zh: '确认退出' },
} satisfies MessageCatalog;
