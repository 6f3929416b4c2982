import type { MessageCatalog } from '@kezek/domain';

export const dishMessages = {
  menu: { en: 'Menu', ru: 'Меню', kk: 'Мәзір', zh: '菜单' },
  subtitle: {
    en: 'What guests and waiters order from. A new price applies to new orders only.',
    ru: 'По нему заказывают гости и официанты. Новая цена действует только для новых заказов.',
    kk: 'Қонақтар мен даяшылар осыдан тапсырыс береді. Жаңа баға тек жаңа тапсырысқа қолданылады.',
    zh: '客人和服务员据此点单，改价只影响新订单。',
  },
  title: { en: 'Dishes', ru: 'Блюда', kk: 'Тағамдар', zh: '菜品' },
  item: { en: 'Dish', ru: 'Блюдо', kk: 'Тағам', zh: '菜品' },
  add: { en: 'Add dish', ru: 'Добавить блюдо', kk: 'Тағам қосу', zh: '添加菜品' },
  empty: {
    en: 'Add your first dish. It appears in the app and on the QR menu at once.',
    ru: 'Добавьте первое блюдо. Оно сразу появится в приложении и в QR-меню.',
    kk: 'Алғашқы тағамды қосыңыз. Ол қолданбада және QR-мәзірде бірден шығады.',
    zh: '添加第一道菜，它会立即出现在 App 和扫码菜单中。',
  },
  prerequisites: {
    en: 'Add a category and a station first: every dish needs both.',
    ru: 'Сначала добавьте категорию и цех: они нужны каждому блюду.',
    kk: 'Алдымен санат пен цех қосыңыз: әр тағамға екеуі де керек.',
    zh: '请先添加分类和档口，每道菜都需要这两项。',
  },
  price: { en: 'Price', ru: 'Цена', kk: 'Бағасы', zh: '价格' },
  pricePreview: {
    en: 'On the menu: {{price}}',
    ru: 'В меню: {{price}}',
    kk: 'Мәзірде: {{price}}',
    zh: '菜单显示：{{price}}',
  },
  allergens: { en: 'Allergens', ru: 'Аллергены', kk: 'Аллергендер', zh: '过敏原' },
  stopped: { en: 'Stopped', ru: 'На стопе', kk: 'Стопта', zh: '已沽清' },
  showMore: { en: 'Show more', ru: 'Показать ещё', kk: 'Тағы көрсету', zh: '显示更多' },
} satisfies MessageCatalog;

export const categoryMessages = {
  title: { en: 'Categories', ru: 'Категории', kk: 'Санаттар', zh: '分类' },
  item: { en: 'Category', ru: 'Категория', kk: 'Санат', zh: '分类' },
  empty: {
    en: 'The sections of your menu, such as Soups or Drinks.',
    ru: 'Разделы меню, например «Супы» или «Напитки».',
    kk: 'Мәзір бөлімдері, мысалы «Сорпалар» не «Сусындар».',
    zh: '菜单的分类，例如汤类或饮品。',
  },
} satisfies MessageCatalog;

export const stationMessages = {
  title: { en: 'Stations', ru: 'Цеха', kk: 'Цехтар', zh: '档口' },
  item: { en: 'Station', ru: 'Цех', kk: 'Цех', zh: '档口' },
  empty: {
    en: 'Where dishes are made, such as Hot kitchen or Bar.',
    ru: 'Где готовят блюда, например «Горячий цех» или «Бар».',
    kk: 'Тағам әзірленетін орын, мысалы «Ыстық цех» не «Бар».',
    zh: '制作菜品的地方，例如热菜或吧台。',
  },
} satisfies MessageCatalog;

export const tableMessages = {
  title: { en: 'Tables', ru: 'Столы', kk: 'Үстелдер', zh: '餐桌' },
  subtitle: {
    en: 'Print the codes and put each on its table',
    ru: 'Распечатайте коды и поставьте каждый на свой стол',
    kk: 'Кодтарды басып шығарып, әрқайсысын өз үстеліне қойыңыз',
    zh: '打印二维码并放到对应的餐桌上',
  },
  add: { en: 'Add table', ru: 'Добавить стол', kk: 'Үстел қосу', zh: '添加餐桌' },
  named: { en: 'Table {{label}}', ru: 'Стол {{label}}', kk: 'Үстел {{label}}', zh: '{{label}} 号桌' },
  label: { en: 'Number or name', ru: 'Номер или название', kk: 'Нөмірі не атауы', zh: '桌号或名称' },
  labelHint: {
    en: 'Keep it short, such as 12 or VIP 1.',
    ru: 'Лучше коротко, например 12 или VIP 1.',
    kk: 'Қысқа болғаны жөн, мысалы 12 не VIP 1.',
    zh: '请尽量简短，例如 12 或 VIP 1。',
  },
  empty: {
    en: 'Add your tables. Each gets its own QR code for guests.',
    ru: 'Добавьте столы. У каждого будет свой QR-код для гостей.',
    kk: 'Үстелдерді қосыңыз. Әрқайсысында қонаққа арналған QR-код болады.',
    zh: '添加餐桌后，每桌都会有供客人扫描的二维码。',
  },
  businessCode: { en: 'Call button', ru: 'Кнопка вызова', kk: 'Шақыру түймесі', zh: '呼叫按钮' },
  scanToOrder: {
    en: 'Scan to see the menu and order',
    ru: 'Отсканируйте, чтобы заказать',
    kk: 'Тапсырыс беру үшін сканерлеңіз',
    zh: '扫码查看菜单并点餐',
  },
  scanToCall: {
    en: 'Scan to call a waiter',
    ru: 'Отсканируйте, чтобы позвать официанта',
    kk: 'Даяшы шақыру үшін сканерлеңіз',
    zh: '扫码呼叫服务员',
  },
  openPage: { en: 'Open the guest page', ru: 'Открыть страницу гостя', kk: 'Қонақ бетін ашу', zh: '打开客人页面' },
  archiveText: {
    en: 'The table leaves the app, and its printed code stops working for good. Its past orders are kept.',
    ru: 'Стол исчезнет из приложения, а его распечатанный код навсегда перестанет работать. Прошлые заказы сохранятся.',
    kk: 'Үстел қолданбадан жоғалады, басылған коды біржола істемей қалады. Бұрынғы тапсырыстар сақталады.',
    zh: '该餐桌将从 App 中移除，已打印的二维码永久失效，历史订单会保留。',
  },
} satisfies MessageCatalog;

export const codeMessages = {
  printAll: { en: 'Print codes', ru: 'Печать кодов', kk: 'Кодтарды басу', zh: '打印二维码' },
  printOne: { en: 'Print this code', ru: 'Распечатать этот код', kk: 'Осы кодты басу', zh: '打印此二维码' },
  replace: { en: 'Replace code', ru: 'Заменить код', kk: 'Кодты ауыстыру', zh: '更换二维码' },
  replaceTitle: {
    en: '{{name}}: replace the code?',
    ru: '{{name}}: заменить код?',
    kk: '{{name}}: код ауыстырылсын ба?',
    zh: '{{name}}：更换二维码？',
  },
  replaceText: {
    en: 'The printed code stops working at once. Print the new one and put it in its place.',
    ru: 'Распечатанный код сразу перестанет работать. Распечатайте новый и замените старый.',
    kk: 'Басылған код бірден істемей қалады. Жаңасын басып шығарып, орнына қойыңыз.',
    zh: '已打印的二维码将立即失效，请打印新码并替换。',
  },
} satisfies MessageCatalog;

export const queueServiceMessages = {
  title: { en: 'Services', ru: 'Услуги', kk: 'Қызметтер', zh: '业务' },
  subtitle: {
    en: 'What guests queue for, and where they are served',
    ru: 'За чем гости встают в очередь и где их обслуживают',
    kk: 'Қонақтар не үшін кезекке тұрады және қайда қызмет алады',
    zh: '客人排队办理的业务及办理窗口',
  },
  item: { en: 'Service', ru: 'Услуга', kk: 'Қызмет', zh: '业务' },
  empty: {
    en: 'What a ticket is for, such as Check-in or Haircut.',
    ru: 'На что выдаётся талон, например «Заселение» или «Стрижка».',
    kk: 'Талон не үшін беріледі, мысалы «Орналастыру» не «Шаш қию».',
    zh: '取号办理的事项，例如入住或理发。',
  },
} satisfies MessageCatalog;

export const windowMessages = {
  title: { en: 'Windows', ru: 'Окна', kk: 'Терезелер', zh: '窗口' },
  item: { en: 'Window', ru: 'Окно', kk: 'Терезе', zh: '窗口' },
  empty: {
    en: 'Where an operator calls guests to, such as Window 1 or Front desk.',
    ru: 'Куда оператор вызывает гостей, например «Окно 1» или «Ресепшен».',
    kk: 'Оператор қонақты шақыратын орын, мысалы «1-терезе» не «Ресепшен».',
    zh: '专员叫号的位置，例如 1 号窗口或前台。',
  },
  servicesHint: {
    en: 'The window calls tickets for these services only.',
    ru: 'Окно вызывает талоны только по этим услугам.',
    kk: 'Терезе тек осы қызметтердің талондарын шақырады.',
    zh: '该窗口只呼叫这些业务的号码。',
  },
  noServices: {
    en: 'Add a service first: a window needs at least one.',
    ru: 'Сначала добавьте услугу: окну нужна хотя бы одна.',
    kk: 'Алдымен қызмет қосыңыз: терезеге кемінде біреуі керек.',
    zh: '请先添加业务，每个窗口至少需要一项。',
  },
} satisfies MessageCatalog;

export const requestTypeMessages = {
  title: { en: 'Request types', ru: 'Типы заявок', kk: 'Өтінім түрлері', zh: '请求类型' },
  subtitle: {
    en: 'What guests can ask for, and the details that each request needs',
    ru: 'О чём могут попросить гости и какие данные для этого нужны',
    kk: 'Қонақтар не сұрай алады және оған қандай дерек керек',
    zh: '客人可提出的请求及所需填写的信息',
  },
  item: { en: 'Request type', ru: 'Тип заявки', kk: 'Өтінім түрі', zh: '请求类型' },
  empty: {
    en: 'Add the requests that you handle, such as Housekeeping or Repair.',
    ru: 'Добавьте заявки, которые вы принимаете, например «Уборка» или «Ремонт».',
    kk: 'Қабылдайтын өтінімдеріңізді қосыңыз, мысалы «Тазалау» не «Жөндеу».',
    zh: '添加您受理的请求，例如客房清洁或维修。',
  },
  dueMinutes: { en: 'Due within, min', ru: 'Срок, мин', kk: 'Мерзімі, мин', zh: '完成时限（分钟）' },
  noDueTime: { en: 'No due time', ru: 'Без срока', kk: 'Мерзімсіз', zh: '无时限' },
  addField: { en: 'Add field', ru: 'Добавить поле', kk: 'Өріс қосу', zh: '添加字段' },
  fieldLabel: { en: 'Field name', ru: 'Название поля', kk: 'Өріс атауы', zh: '字段名称' },
  fieldKind: { en: 'Answer', ru: 'Ответ', kk: 'Жауап', zh: '填写方式' },
  fieldKey: { en: 'Name in the API', ru: 'Имя в API', kk: 'API ішіндегі атауы', zh: 'API 字段名' },
  invalidKey: {
    en: 'Use a unique name in Latin letters, with no spaces',
    ru: 'Нужно уникальное имя латиницей, без пробелов',
    kk: 'Латын әрпімен, бос орынсыз бірегей атау керек',
    zh: '请使用不重复、不含空格的拉丁字母名称',
  },
  required: { en: 'Required', ru: 'Обязательное', kk: 'Міндетті', zh: '必填' },
  options: { en: 'Options', ru: 'Варианты', kk: 'Нұсқалар', zh: '选项' },
  optionsHint: {
    en: 'Press Enter after each one.',
    ru: 'После каждого нажмите Enter.',
    kk: 'Әрқайсысынан кейін Enter басыңыз.',
    zh: '每输入一项请按回车。',
  },
  kinds: {
    text: { en: 'Text', ru: 'Текст', kk: 'Мәтін', zh: '文本' },
    number: { en: 'Number', ru: 'Число', kk: 'Сан', zh: '数字' },
    boolean: { en: 'Yes or no', ru: 'Да или нет', kk: 'Иә не жоқ', zh: '是或否' },
    choice: { en: 'One of a list', ru: 'Выбор из списка', kk: 'Тізімнен таңдау', zh: '单选' },
    date: { en: 'Date', ru: 'Дата', kk: 'Күн', zh: '日期' },
    time: { en: 'Time', ru: 'Время', kk: 'Уақыт', zh: '时间' },
    phone: { en: 'Phone number', ru: 'Телефон', kk: 'Телефон', zh: '电话' },
    email: { en: 'Email', ru: 'Эл. почта', kk: 'Эл. пошта', zh: '邮箱' },
  },
} satisfies MessageCatalog;
