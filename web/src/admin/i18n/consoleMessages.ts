import type { MessageCatalog } from '@kezek/domain';

export const consoleMessages = {
  title: { en: 'Admin console', ru: 'Консоль администратора', kk: 'Әкімші консолі', zh: '管理后台' },
  signInHint: {
    en: 'Use the same phone number and PIN as in the app',
    ru: 'Телефон и PIN-код те же, что в приложении',
    kk: 'Телефон мен PIN-код қолданбадағыдай',
    zh: '使用与 App 相同的手机号和 PIN 码',
  },
  notAdmin: {
    en: 'The console is for administrators. Your work is in the Kezek app on your phone.',
    ru: 'Консоль доступна только администраторам. Ваша работа — в приложении Kezek.',
    kk: 'Консоль тек әкімшілерге арналған. Жұмысыңыз телефондағы Kezek қолданбасында.',
    zh: '后台仅限管理员使用，请在手机上的 Kezek App 中工作。',
  },
  sessionEnded: {
    en: 'Your role, PIN or account was changed. Sign in again.',
    ru: 'Ваша роль, PIN или учётная запись изменены. Войдите снова.',
    kk: 'Рөліңіз, PIN немесе тіркелгіңіз өзгерді. Қайта кіріңіз.',
    zh: '您的岗位、PIN 码或账号已变更，请重新登录。',
  },
  signOut: { en: 'Sign out', ru: 'Выйти', kk: 'Шығу', zh: '退出登录' },
  language: { en: 'Language', ru: 'Язык', kk: 'Тіл', zh: '语言' },
  navigation: { en: 'Sections', ru: 'Разделы', kk: 'Бөлімдер', zh: '导航' },
  loadFailed: {
    en: 'The page could not be loaded. Check your connection and try again.',
    ru: 'Не удалось загрузить страницу. Проверьте связь и повторите.',
    kk: 'Бет жүктелмеді. Байланысты тексеріп, қайталаңыз.',
    zh: '页面加载失败，请检查网络后重试。',
  },
  shownOnce: {
    en: 'This is shown only once. Copy it or write it down now.',
    ru: 'Показывается один раз. Скопируйте или запишите сейчас.',
    kk: 'Бір-ақ рет көрсетіледі. Қазір көшіріп не жазып алыңыз.',
    zh: '仅显示一次，请立即复制或记下。',
  },
  copy: { en: 'Copy', ru: 'Скопировать', kk: 'Көшіру', zh: '复制' },
  copied: { en: 'Copied', ru: 'Скопировано', kk: 'Көшірілді', zh: '已复制' },
} satisfies MessageCatalog;

export const recordMessages = {
  add: { en: 'Add', ru: 'Добавить', kk: 'Қосу', zh: '添加' },
  name: { en: 'Name', ru: 'Название', kk: 'Атауы', zh: '名称' },
  delete: { en: 'Delete', ru: 'Удалить', kk: 'Жою', zh: '删除' },
  archive: { en: 'Archive', ru: 'В архив', kk: 'Мұрағаттау', zh: '归档' },
  archived: {
    en: 'Archived: {{count}}',
    ru: 'В архиве: {{count}}',
    kk: 'Мұрағатта: {{count}}',
    zh: '已归档：{{count}}',
  },
  restore: { en: 'Restore', ru: 'Восстановить', kk: 'Қалпына келтіру', zh: '恢复' },
  moveUp: { en: 'Move up', ru: 'Переместить выше', kk: 'Жоғары жылжыту', zh: '上移' },
} satisfies MessageCatalog;

export const overviewMessages = {
  title: { en: 'Overview', ru: 'Обзор', kk: 'Шолу', zh: '概览' },
  subtitle: {
    en: 'A few steps, and your team can start work',
    ru: 'Несколько шагов — и команда может работать',
    kk: 'Бірнеше қадамнан соң ұжым жұмысқа кірісе алады',
    zh: '完成几步设置，团队即可开始工作',
  },
  ready: {
    en: 'Everything is set up. Your team works in the Kezek app.',
    ru: 'Всё настроено. Команда работает в приложении Kezek.',
    kk: 'Бәрі бапталды. Ұжым Kezek қолданбасында жұмыс істейді.',
    zh: '设置已完成，团队可在 Kezek App 中工作。',
  },
  progress: {
    en: 'Setup: {{doneCount}} of {{stepCount}} done',
    ru: 'Настройка: готово {{doneCount}} из {{stepCount}}',
    kk: 'Баптау: {{doneCount}} / {{stepCount}} дайын',
    zh: '设置进度：{{doneCount}} / {{stepCount}}',
  },
  nextStep: { en: 'Set up now', ru: 'Настроить', kk: 'Баптау', zh: '去设置' },
  pending: { en: 'To do', ru: 'Настроить', kk: 'Баптау керек', zh: '待设置' },
  steps: {
    employees: {
      label: { en: 'Employees', ru: 'Сотрудники', kk: 'Қызметкерлер', zh: '员工' },
      task: { en: 'Add your employees', ru: 'Добавьте сотрудников', kk: 'Қызметкерлерді қосыңыз', zh: '添加员工' },
    },
    dishes: {
      label: { en: 'Dishes on the menu', ru: 'Блюда в меню', kk: 'Мәзірдегі тағамдар', zh: '菜品' },
      task: { en: 'Put dishes on the menu', ru: 'Добавьте блюда в меню', kk: 'Мәзірге тағам қосыңыз', zh: '添加菜品' },
    },
    tables: {
      label: { en: 'Tables with a QR code', ru: 'Столы с QR-кодом', kk: 'QR-коды бар үстелдер', zh: '有二维码的餐桌' },
      task: {
        en: 'Add tables and print their QR codes',
        ru: 'Добавьте столы и распечатайте QR-коды',
        kk: 'Үстел қосып, QR-кодтарын басып шығарыңыз',
        zh: '添加餐桌并打印二维码',
      },
    },
    shifts: {
      label: { en: 'Upcoming shifts', ru: 'Предстоящие смены', kk: 'Алдағы ауысымдар', zh: '已排班次' },
      task: {
        en: 'Plan the coming shifts',
        ru: 'Составьте график смен',
        kk: 'Ауысым кестесін жасаңыз',
        zh: '安排班次',
      },
    },
    checkPoints: {
      label: { en: 'Check-in points', ru: 'Точки отметки', kk: 'Белгілеу нүктелері', zh: '打卡点' },
      task: {
        en: 'Add a point where staff mark arrival',
        ru: 'Добавьте точку для отметки прихода',
        kk: 'Келуді белгілейтін нүкте қосыңыз',
        zh: '添加员工打卡点',
      },
    },
    windows: {
      label: { en: 'Queue windows', ru: 'Окна очереди', kk: 'Кезек терезелері', zh: '排队窗口' },
      task: {
        en: 'Add queue services and windows',
        ru: 'Добавьте услуги и окна очереди',
        kk: 'Кезек қызметтері мен терезелерін қосыңыз',
        zh: '添加排队业务和窗口',
      },
    },
    requestTypes: {
      label: { en: 'Request types', ru: 'Типы заявок', kk: 'Өтінім түрлері', zh: '请求类型' },
      task: {
        en: 'Define what guests can request',
        ru: 'Укажите, какие заявки вы принимаете',
        kk: 'Қандай өтінім қабылдайтыныңызды көрсетіңіз',
        zh: '设置客人可提交的请求类型',
      },
    },
  },
} satisfies MessageCatalog;

export const settingsMessages = {
  title: { en: 'Settings', ru: 'Настройки', kk: 'Баптаулар', zh: '设置' },
  workday: { en: 'Working day', ru: 'Рабочий день', kk: 'Жұмыс күні', zh: '营业日' },
  dayStart: { en: 'The day starts at', ru: 'Начало дня', kk: 'Күннің басталуы', zh: '营业日开始时间' },
  dayStartHint: {
    en: 'Sales, order numbers and checklists start a new day at this time. Choose an hour when you are closed.',
    ru: 'С этого времени начинается новый день для продаж, номеров заказов и чек-листов. Выберите час, когда вы закрыты.',
    kk: 'Осы уақыттан бастап сатылым, тапсырыс нөмірлері мен чек-парақтар жаңа күнге өтеді. Жабық болатын сағатты таңдаңыз.',
    zh: '销售、订单编号和检查表从此时起计入新的一天，请选择不营业的时间。',
  },
  siteReminders: {
    en: 'Allow site reminders',
    ru: 'Разрешить напоминания на объектах',
    kk: 'Нысандағы еске салуға рұқсат ету',
    zh: '允许到场提醒',
  },
  siteRemindersHint: {
    en: 'Employees who turn it on are reminded near a site with an unsent checklist. It uses their location in the background.',
    ru: 'Сотрудники, включившие их, получат напоминание рядом с объектом, где не отправлен чек-лист. Используется геолокация в фоне.',
    kk: 'Мұны қосқан қызметкер чек-парағы жіберілмеген нысанға жақындағанда еске салу алады. Геолокация фонда қолданылады.',
    zh: '开启此功能的员工靠近有未提交检查表的地点时会收到提醒，需在后台使用位置。',
  },
  saved: { en: 'Settings saved', ru: 'Настройки сохранены', kk: 'Баптаулар сақталды', zh: '设置已保存' },
  modules: { en: 'Modules', ru: 'Модули', kk: 'Модульдер', zh: '模块' },
  modulesHint: {
    en: 'To turn a module on or off, contact your Kezek provider.',
    ru: 'Чтобы подключить или отключить модуль, обратитесь к поставщику Kezek.',
    kk: 'Модульді қосу не өшіру үшін Kezek жеткізушісіне хабарласыңыз.',
    zh: '如需开通或关闭模块，请联系您的 Kezek 服务商。',
  },
  enabled: { en: 'On', ru: 'Подключён', kk: 'Қосулы', zh: '已开通' },
  disabled: { en: 'Off', ru: 'Отключён', kk: 'Өшірулі', zh: '未开通' },
} satisfies MessageCatalog;

export const apiKeyMessages = {
  title: { en: 'API key', ru: 'Ключ API', kk: 'API кілті', zh: 'API 密钥' },
  purpose: {
    en: 'Your website or platform uses this key to send deliveries, requests, bookings, passes and tickets to Kezek.',
    ru: 'С этим ключом ваш сайт или платформа передаёт в Kezek доставки, заявки, брони, пропуска и талоны.',
    kk: 'Осы кілтпен сайтыңыз не платформаңыз Kezek-ке жеткізу, өтінім, брон, рұқсат және талон жібереді.',
    zh: '您的网站或平台使用此密钥向 Kezek 发送外送、请求、预订、通行证和排队号。',
  },
  address: { en: 'API address', ru: 'Адрес API', kk: 'API мекенжайы', zh: 'API 地址' },
  missing: { en: 'No key yet', ru: 'Ключа пока нет', kk: 'Кілт әлі жоқ', zh: '尚未创建密钥' },
  createdOn: { en: 'Created on {{date}}', ru: 'Создан {{date}}', kk: 'Жасалған күні: {{date}}', zh: '创建于 {{date}}' },
  create: { en: 'Create key', ru: 'Создать ключ', kk: 'Кілт жасау', zh: '创建密钥' },
  replace: { en: 'Replace key', ru: 'Заменить ключ', kk: 'Кілтті ауыстыру', zh: '更换密钥' },
  replaceText: {
    en: 'The current key stops working at once. Your platform cannot reach Kezek until it has the new one.',
    ru: 'Текущий ключ сразу перестанет работать. Платформа не сможет обращаться к Kezek, пока не получит новый.',
    kk: 'Қазіргі кілт бірден істемей қалады. Жаңасын алғанша платформа Kezek-ке қосыла алмайды.',
    zh: '当前密钥将立即失效，平台换用新密钥前无法访问 Kezek。',
  },
} satisfies MessageCatalog;
