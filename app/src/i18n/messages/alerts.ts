import type { MessageCatalog } from '@kezek/domain';

export const alertMessages = {
  title: { en: 'Alerts', ru: 'События', kk: 'Хабарлар', zh: '通知' },
} satisfies MessageCatalog;
