import type { MessageCatalog } from '@kezek/domain';

export const conversationMessages = {
  title: { en: 'Conversation', ru: 'Переписка', kk: 'Хат алмасу', zh: '对话' },
  emptyTitle: { en: 'No messages yet', ru: 'Сообщений пока нет', kk: 'Әзірге хабарлама жоқ', zh: '暂无消息' },
  emptyText: {
    en: 'The client and your colleagues can read what you write here.',
    ru: 'То, что вы напишете, могут прочитать клиент и коллеги.',
    kk: 'Мұнда жазғаныңызды клиент пен әріптестеріңіз оқи алады.',
    zh: '客户和同事都能看到您在这里写的内容。',
  },
  message: { en: 'Message', ru: 'Сообщение', kk: 'Хабарлама', zh: '消息' },
  client: { en: 'Client', ru: 'Клиент', kk: 'Клиент', zh: '客户' },
  you: { en: 'You', ru: 'Вы', kk: 'Сіз', zh: '我' },
  photo: { en: 'Photo', ru: 'Фото', kk: 'Фото', zh: '照片' },
  attachPhoto: { en: 'Attach a photo', ru: 'Прикрепить фото', kk: 'Фото тіркеу', zh: '添加照片' },
  sending: { en: 'Sending…', ru: 'Отправляется…', kk: 'Жіберілуде…', zh: '发送中…' },
  notSent: { en: 'Not sent', ru: 'Не отправлено', kk: 'Жіберілмеді', zh: '未发送' },
  sendFailed: {
    en: 'Your message was not sent',
    ru: 'Ваше сообщение не отправлено',
    kk: 'Хабарламаңыз жіберілмеді',
    zh: '您的消息未能发送',
  },
  showEarlier: {
    en: 'Show earlier messages',
    ru: 'Показать более ранние',
    kk: 'Бұрынғыларын көрсету',
    zh: '查看更早的消息',
  },
  offlineHint: {
    en: 'No connection. What you type is kept.',
    ru: 'Нет связи. Набранный текст сохранится.',
    kk: 'Байланыс жоқ. Терген мәтініңіз сақталады.',
    zh: '无网络连接，已输入的内容会保留。',
  },
  callClient: { en: 'Call the client', ru: 'Позвонить клиенту', kk: 'Клиентке қоңырау шалу', zh: '致电客户' },
} satisfies MessageCatalog;
