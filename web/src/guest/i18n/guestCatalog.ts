import { allergenMessages } from '@kezek/app/src/i18n/messages/allergens';
import type { MessageCatalog } from '@kezek/domain';

const guestMessages = {
  language: { en: 'Language', ru: 'Язык', kk: 'Тіл', zh: '语言' },
  loading: { en: 'Loading', ru: 'Загрузка', kk: 'Жүктелуде', zh: '加载中' },
  retry: { en: 'Try again', ru: 'Повторить', kk: 'Қайталау', zh: '重试' },
  welcome: { en: 'Welcome', ru: 'Добро пожаловать', kk: 'Қош келдіңіз', zh: '欢迎光临' },
  table: { en: 'Table {{label}}', ru: 'Стол {{label}}', kk: 'Үстел {{label}}', zh: '{{label}} 号桌' },
  call: {
    action: { en: 'Call a waiter', ru: 'Позвать официанта', kk: 'Даяшы шақыру', zh: '呼叫服务员' },
    queued: { en: 'A waiter has been called', ru: 'Официант вызван', kk: 'Даяшы шақырылды', zh: '已呼叫服务员' },
    taken: { en: 'A waiter is on the way', ru: 'Официант уже идёт', kk: 'Даяшы келе жатыр', zh: '服务员正在赶来' },
    hint: {
      en: 'For the bill, or anything else',
      ru: 'Счёт или любой вопрос',
      kk: 'Шот не кез келген сұрақ үшін',
      zh: '结账或有任何需要',
    },
    waitHint: { en: 'We will be with you shortly', ru: 'Скоро подойдём', kk: 'Қазір келеміз', zh: '请稍候，马上就到' },
  },
  menu: {
    search: { en: 'Search the menu', ru: 'Поиск по меню', kk: 'Мәзірден іздеу', zh: '搜索菜单' },
    all: { en: 'All', ru: 'Всё', kk: 'Барлығы', zh: '全部' },
    soldOut: { en: 'Sold out', ru: 'Закончилось', kk: 'Таусылды', zh: '已售罄' },
    allergens: {
      en: 'Allergens: {{names}}',
      ru: 'Аллергены: {{names}}',
      kk: 'Аллергендер: {{names}}',
      zh: '过敏原：{{names}}',
    },
    add: { en: 'Add: {{name}}', ru: 'Добавить: {{name}}', kk: 'Қосу: {{name}}', zh: '添加：{{name}}' },
    remove: { en: 'Remove: {{name}}', ru: 'Убрать: {{name}}', kk: 'Азайту: {{name}}', zh: '减少：{{name}}' },
    noResults: { en: 'Nothing found', ru: 'Ничего не найдено', kk: 'Ештеңе табылмады', zh: '没有找到菜品' },
    noResultsText: {
      en: 'Check the spelling, or look through the menu.',
      ru: 'Проверьте написание или полистайте меню.',
      kk: 'Жазылуын тексеріңіз не мәзірді қарап шығыңыз.',
      zh: '请检查拼写或浏览菜单。',
    },
    empty: {
      en: 'The menu is not ready yet',
      ru: 'Меню ещё не готово',
      kk: 'Мәзір әлі дайын емес',
      zh: '菜单尚未准备好',
    },
    emptyText: {
      en: 'A waiter will gladly take your order.',
      ru: 'Официант с радостью примет ваш заказ.',
      kk: 'Даяшы тапсырысыңызды қуана қабылдайды.',
      zh: '服务员很乐意为您点单。',
    },
  },
  cart: {
    title: { en: 'Your order', ru: 'Ваш заказ', kk: 'Себет', zh: '已选菜品' },
    close: { en: 'Back to the menu', ru: 'Вернуться в меню', kk: 'Мәзірге оралу', zh: '返回菜单' },
    allergy: { en: 'Any allergies?', ru: 'Есть аллергия?', kk: 'Аллергияңыз бар ма?', zh: '有过敏吗？' },
    allergyPlaceholder: { en: 'For example, nuts', ru: 'Например, на орехи', kk: 'Мысалы, жаңғаққа', zh: '例如：坚果' },
    comment: { en: 'Comment', ru: 'Комментарий', kk: 'Түсініктеме', zh: '备注' },
    commentPlaceholder: {
      en: 'For example, no onion',
      ru: 'Например, без лука',
      kk: 'Мысалы, пиязсыз',
      zh: '例如：不要洋葱',
    },
    send: { en: 'Place order', ru: 'Заказать', kk: 'Тапсырыс беру', zh: '下单' },
    hint: {
      en: 'A waiter confirms your order. You pay the waiter later.',
      ru: 'Официант подтвердит заказ. Оплата — позже, официанту.',
      kk: 'Даяшы тапсырысты растайды. Төлемді кейін даяшыға жасайсыз.',
      zh: '服务员会确认订单，稍后向服务员付款。',
    },
    removeSoldOut: {
      en: 'Remove the sold-out dish to place your order.',
      ru: 'Уберите закончившееся блюдо, чтобы заказать.',
      kk: 'Тапсырыс беру үшін таусылған тағамды алып тастаңыз.',
      zh: '请移除已售罄的菜品后再下单。',
    },
    unsettled: {
      en: 'We could not tell whether your order arrived. Check your connection and try again: it will not be placed twice.',
      ru: 'Не удалось узнать, дошёл ли заказ. Проверьте связь и повторите: второй раз он не оформится.',
      kk: 'Тапсырыстың жеткені белгісіз. Байланысты тексеріп, қайталаңыз: ол екі рет берілмейді.',
      zh: '无法确认订单是否送达。请检查网络后重试，不会重复下单。',
    },
  },
  order: {
    title: { en: 'Order {{number}}', ru: 'Заказ {{number}}', kk: 'Тапсырыс {{number}}', zh: '订单 {{number}}' },
    total: { en: 'Total', ru: 'Итого', kk: 'Жиыны', zh: '合计' },
    paid: { en: 'Paid', ru: 'Оплачено', kk: 'Төленді', zh: '已付款' },
    cancelledText: {
      en: 'Please speak to a waiter.',
      ru: 'Пожалуйста, обратитесь к официанту.',
      kk: 'Даяшыға хабарласыңыз.',
      zh: '请联系服务员。',
    },
    statuses: {
      pending_confirm: { en: 'With the waiter', ru: 'У официанта', kk: 'Даяшыда', zh: '等待确认' },
      sent: { en: 'Being prepared', ru: 'Готовится', kk: 'Әзірленуде', zh: '制作中' },
      ready: { en: 'On its way', ru: 'Скоро подадим', kk: 'Қазір әкелеміз', zh: '即将上菜' },
      served: { en: 'Served', ru: 'Подано', kk: 'Берілді', zh: '已上菜' },
      cancelled: { en: 'Cancelled', ru: 'Отменён', kk: 'Жойылды', zh: '已取消' },
    },
  },
  errors: {
    title: { en: 'The page did not open', ru: 'Страница не открылась', kk: 'Бет ашылмады', zh: '页面无法打开' },
    invalidCode: {
      en: 'This QR code is no longer in use. Please ask our staff.',
      ru: 'Этот QR-код больше не действует. Обратитесь к сотруднику.',
      kk: 'Бұл QR-код енді жарамсыз. Қызметкерге хабарласыңыз.',
      zh: '此二维码已失效，请联系工作人员。',
    },
    noConnection: {
      en: 'No connection. Check your internet and try again.',
      ru: 'Нет связи. Проверьте интернет и повторите.',
      kk: 'Байланыс жоқ. Интернетті тексеріп, қайталаңыз.',
      zh: '无网络连接，请检查网络后重试。',
    },
    soldOut: {
      en: 'Sorry, “{{dishName}}” has just sold out.',
      ru: 'К сожалению, блюдо «{{dishName}}» закончилось.',
      kk: 'Өкінішке қарай, «{{dishName}}» таусылды.',
      zh: '抱歉，“{{dishName}}”刚刚售罄。',
    },
    tooManyOrders: {
      en: 'A waiter has yet to confirm this table’s earlier orders. Please try again in a moment.',
      ru: 'Официант ещё не подтвердил прошлые заказы этого стола. Повторите чуть позже.',
      kk: 'Даяшы осы үстелдің алдыңғы тапсырыстарын әлі растамады. Сәлден соң қайталаңыз.',
      zh: '本桌之前的订单尚未确认，请稍后再试。',
    },
    tooLarge: {
      en: 'This order is too large. Please split it in two.',
      ru: 'Заказ слишком большой. Разделите его на два.',
      kk: 'Тапсырыс тым үлкен. Екіге бөліңіз.',
      zh: '订单过大，请分两次下单。',
    },
    other: {
      en: 'Something went wrong. Try again, or ask our staff.',
      ru: 'Что-то пошло не так. Повторите или обратитесь к сотруднику.',
      kk: 'Бірдеңе дұрыс болмады. Қайталаңыз не қызметкерге хабарласыңыз.',
      zh: '出了点问题，请重试或联系工作人员。',
    },
  },
} satisfies MessageCatalog;

export const guestCatalog = { ...guestMessages, allergens: allergenMessages };
