import type { DeliveryErrorCode, MessageCatalog, Translation } from '@kezek/domain';

export const deliveryMessages = {
  numberedTitle: {
    en: 'Delivery {{number}}',
    ru: 'Доставка {{number}}',
    kk: 'Жеткізу {{number}}',
    zh: '外送 {{number}} 号',
  },
  orderedAt: { en: 'Ordered: {{time}}', ru: 'Заказ: {{time}}', kk: 'Тапсырыс: {{time}}', zh: '{{time}} 下单' },
  own: { en: 'Yours', ru: 'Ваша', kk: 'Сіздікі', zh: '我的' },
  unclaimedCount: {
    en: '{{count}} to take',
    ru: '{{count}} без курьера',
    kk: '{{count}} курьерсіз',
    zh: '{{count}} 单待接',
  },
  activeCount: {
    en: '{{count}} to deliver',
    ru: '{{count}} в работе',
    kk: '{{count}} жұмыста',
    zh: '{{count}} 单进行中',
  },
  stages: {
    cooking: { en: 'Cooking', ru: 'Готовится', kk: 'Дайындалуда', zh: '制作中' },
    ready: { en: 'Ready to pick up', ru: 'Можно забирать', kk: 'Алуға дайын', zh: '可取餐' },
    picked_up: { en: 'On the way', ru: 'В пути', kk: 'Жолда', zh: '配送中' },
    delivered: { en: 'Delivered', ru: 'Доставлено', kk: 'Жеткізілді', zh: '已送达' },
    failed: { en: 'Not delivered', ru: 'Не доставлено', kk: 'Жеткізілмеді', zh: '未送达' },
    cancelled: { en: 'Cancelled', ru: 'Отменено', kk: 'Бас тартылды', zh: '已取消' },
  },
  takeSuccess: {
    en: 'Delivery {{number}} is yours',
    ru: 'Доставка {{number}} теперь ваша',
    kk: 'Жеткізу {{number}} енді сізде',
    zh: '外送 {{number}} 号由您配送',
  },
  pickUp: { en: 'Pick up', ru: 'Забрать заказ', kk: 'Тапсырысты алдым', zh: '确认取餐' },
  complete: { en: 'Delivered', ru: 'Доставлено', kk: 'Жеткіздім', zh: '确认送达' },
  returnToList: {
    en: 'Return to the list',
    ru: 'Вернуть в общий список',
    kk: 'Ортақ тізімге қайтару',
    zh: '退回待接列表',
  },
  client: { en: 'Client', ru: 'Клиент', kk: 'Клиент', zh: '顾客' },
  callClient: { en: 'Call the client', ru: 'Позвонить клиенту', kk: 'Клиентке қоңырау шалу', zh: '致电顾客' },
  fitMap: {
    en: 'Show me and the address',
    ru: 'Показать меня и адрес',
    kk: 'Мені және мекенжайды көрсету',
    zh: '显示我和送达地址',
  },
  amountDue: { en: 'To collect', ru: 'К оплате', kk: 'Төлеуге', zh: '应收' },
  paidWith: {
    en: 'Paid · {{method}}',
    ru: 'Оплачено · {{method}}',
    kk: 'Төленді · {{method}}',
    zh: '已付 · {{method}}',
  },
  payment: {
    title: {
      en: 'How did the client pay?',
      ru: 'Как оплатил клиент?',
      kk: 'Клиент қалай төледі?',
      zh: '顾客如何付款？',
    },
    confirm: { en: 'Finish delivery', ru: 'Завершить доставку', kk: 'Жеткізуді аяқтау', zh: '完成配送' },
    success: { en: '{{amount}} paid', ru: 'Оплачено {{amount}}', kk: '{{amount}} төленді', zh: '已收款 {{amount}}' },
  },
  failure: {
    title: { en: 'Could not deliver', ru: 'Не удалось доставить', kk: 'Жеткізу мүмкін болмады', zh: '无法送达' },
    subtitle: {
      en: 'The order closes without payment',
      ru: 'Заказ закроется без оплаты',
      kk: 'Тапсырыс төлемсіз жабылады',
      zh: '订单将关闭且不收款',
    },
    reason: { en: 'Reason', ru: 'Причина', kk: 'Себебі', zh: '原因' },
    reasons: {
      noAnswer: { en: 'No answer', ru: 'Клиент не отвечает', kk: 'Клиент жауап бермейді', zh: '联系不上顾客' },
      refused: { en: 'Client refused', ru: 'Клиент отказался', kk: 'Клиент бас тартты', zh: '顾客拒收' },
      wrongAddress: { en: 'Wrong address', ru: 'Неверный адрес', kk: 'Мекенжай қате', zh: '地址有误' },
    },
    confirm: {
      en: 'Close as not delivered',
      ru: 'Закрыть без доставки',
      kk: 'Жеткізілмеді деп жабу',
      zh: '标记为未送达',
    },
  },
  emptyTitle: { en: 'No deliveries', ru: 'Доставок нет', kk: 'Жеткізу жоқ', zh: '暂无外送' },
  emptyText: {
    en: 'A delivery appears here as soon as a client orders.',
    ru: 'Доставка появится здесь, как только клиент сделает заказ.',
    kk: 'Клиент тапсырыс берген бойда жеткізу осында шығады.',
    zh: '顾客下单后，外送订单会立即显示在这里。',
  },
  colleagueText: {
    en: 'Only its courier sees a delivery once it is taken. Go back to the list.',
    ru: 'Принятую доставку видит только её курьер. Вернитесь к списку.',
    kk: 'Алынған жеткізуді тек оның курьері көреді. Тізімге оралыңыз.',
    zh: '已接单的外送仅对其配送员可见，请返回列表。',
  },
  notifications: {
    createdLabel: { en: 'New delivery', ru: 'Новая доставка', kk: 'Жаңа жеткізу', zh: '新外送' },
    unclaimedTitle: {
      en: 'Delivery {{number}} needs a courier',
      ru: 'Доставке {{number}} нужен курьер',
      kk: 'Жеткізу {{number}}: курьер керек',
      zh: '外送 {{number}} 号待接单',
    },
    readyLabel: { en: 'Delivery ready', ru: 'Доставка готова', kk: 'Жеткізу дайын', zh: '外送可取餐' },
    readyTitle: {
      en: 'Delivery {{number}} is ready',
      ru: 'Доставка {{number}} готова',
      kk: 'Жеткізу {{number}} дайын',
      zh: '外送 {{number}} 号已备好',
    },
    readyBody: {
      en: 'Pick it up from the kitchen',
      ru: 'Заберите заказ на кухне',
      kk: 'Тапсырысты асүйден алыңыз',
      zh: '请到后厨取餐',
    },
    handedOverLabel: {
      en: 'Delivery handed over',
      ru: 'Доставка передана',
      kk: 'Жеткізу тапсырылды',
      zh: '外送已转交',
    },
    handedOverBody: { en: 'From {{name}}', ru: 'От: {{name}}', kk: 'Тапсырған: {{name}}', zh: '由 {{name}} 转交' },
    returnedLabel: { en: 'Delivery returned', ru: 'Доставка возвращена', kk: 'Жеткізу қайтарылды', zh: '外送已退回' },
    returnedBody: {
      en: 'Returned to the list by {{name}}',
      ru: 'Возвращена в список: {{name}}',
      kk: 'Тізімге қайтарған: {{name}}',
      zh: '{{name}} 已退回待接列表',
    },
    abortedLabel: { en: 'Delivery called off', ru: 'Доставка отменена', kk: 'Жеткізу тоқтатылды', zh: '外送已终止' },
    abortedTitle: {
      en: 'Delivery {{number}} is called off',
      ru: 'Доставка {{number}} отменена',
      kk: 'Жеткізу {{number}} тоқтатылды',
      zh: '外送 {{number}} 号已终止',
    },
  },
} satisfies MessageCatalog;

export const deliveryErrorMessages = {
  delivery_not_ready: {
    en: 'The kitchen is still cooking',
    ru: 'Кухня ещё готовит',
    kk: 'Асүй әлі дайындап жатыр',
    zh: '后厨还在制作',
  },
} satisfies Record<DeliveryErrorCode, Translation>;
