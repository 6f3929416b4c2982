import type { MessageCatalog } from '@kezek/domain';

export const analyticsMessages = {
  title: { en: 'Analytics', ru: 'Аналитика', kk: 'Аналитика', zh: '经营分析' },
  revenue: { en: 'Revenue', ru: 'Выручка', kk: 'Түсім', zh: '营业额' },
  bills: { en: 'Bills', ru: 'Чеков', kk: 'Чек саны', zh: '账单数' },
  averageBill: { en: 'Average bill', ru: 'Средний чек', kk: 'Орташа чек', zh: '单均消费' },
  periodUnits: {
    day: { en: 'By day', ru: 'По дням', kk: 'Күн бойынша', zh: '按日' },
    week: { en: 'By week', ru: 'По неделям', kk: 'Апта бойынша', zh: '按周' },
    month: { en: 'By month', ru: 'По месяцам', kk: 'Ай бойынша', zh: '按月' },
  },
  previousPeriod: { en: 'Earlier', ru: 'Раньше', kk: 'Алдыңғы', zh: '上一个' },
  nextPeriod: { en: 'Later', ru: 'Позже', kk: 'Келесі', zh: '下一个' },
  dimensions: {
    dishes: { en: 'Dishes', ru: 'Блюда', kk: 'Тағам', zh: '菜品' },
    tables: { en: 'Tables', ru: 'Столы', kk: 'Үстел', zh: '餐桌' },
    staff: { en: 'Staff', ru: 'Сотрудники', kk: 'Қызметкер', zh: '员工' },
  },
  others: { en: 'Others', ru: 'Остальные', kk: 'Басқалары', zh: '其他' },
  billCount: {
    en: { one: '{{count}} bill', other: '{{count}} bills' },
    ru: { one: '{{count}} чек', few: '{{count}} чека', many: '{{count}} чеков' },
    kk: '{{count}} чек',
    zh: '{{count}} 单',
  },
  portionCount: {
    en: { one: '{{count}} portion', other: '{{count}} portions' },
    ru: { one: '{{count}} порция', few: '{{count}} порции', many: '{{count}} порций' },
    kk: '{{count}} порция',
    zh: '{{count}} 份',
  },
  emptyTitle: {
    en: 'No sales in this period',
    ru: 'За этот период продаж нет',
    kk: 'Бұл кезеңде сатылым жоқ',
    zh: '该时段没有销售',
  },
  emptyText: {
    en: 'Sales appear here once a bill is paid. Try other dates.',
    ru: 'Продажи появятся после оплаты счёта. Попробуйте другие даты.',
    kk: 'Шот төленген соң сатылым осында шығады. Басқа күндерді таңдап көріңіз.',
    zh: '账单结清后计入这里，可换个日期查看。',
  },
} satisfies MessageCatalog;
