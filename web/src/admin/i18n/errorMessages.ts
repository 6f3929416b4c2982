import type { AdminErrorCode, Translation } from '@kezek/domain';

export const errorMessages = {
  account_locked: {
    en: 'Too many attempts. Try again in {{minutes}} min.',
    ru: 'Слишком много попыток. Повторите через {{minutes}} мин.',
    kk: 'Әрекет саны тым көп. {{minutes}} минуттан кейін қайталаңыз.',
    zh: '尝试次数过多，请在 {{minutes}} 分钟后重试。',
  },
  phone_in_use: {
    en: '{{phone}} already belongs to another active account',
    ru: 'Номер {{phone}} уже занят другой действующей учётной записью',
    kk: '{{phone}} нөмірі басқа белсенді тіркелгіге тиесілі',
    zh: '{{phone}} 已被另一个在用账号使用',
  },
  last_admin: {
    en: 'This is the only administrator. Make someone else an administrator first.',
    ru: 'Это единственный администратор. Сначала назначьте другого.',
    kk: 'Бұл — жалғыз әкімші. Алдымен басқа әкімші тағайындаңыз.',
    zh: '这是唯一的管理员，请先指定另一位管理员。',
  },
  name_in_use: {
    en: '“{{name}}” already exists',
    ru: '«{{name}}» уже есть',
    kk: '«{{name}}» бұрыннан бар',
    zh: '“{{name}}”已存在',
  },
  reference_archived: {
    en: '“{{name}}” is archived. Restore it first, or choose another.',
    ru: '«{{name}}» в архиве. Восстановите запись или выберите другую.',
    kk: '«{{name}}» мұрағатта. Оны қалпына келтіріңіз не басқасын таңдаңыз.',
    zh: '“{{name}}”已归档，请先恢复或另选一项。',
  },
  used_by_dish: {
    en: 'It still has dishes, such as “{{name}}”. Move or archive them first.',
    ru: 'Здесь ещё есть блюда, например «{{name}}». Сначала перенесите их или уберите в архив.',
    kk: 'Мұнда әлі тағам бар, мысалы «{{name}}». Алдымен оларды ауыстырыңыз не мұрағаттаңыз.',
    zh: '其中仍有“{{name}}”等菜品，请先移走或归档。',
  },
  used_by_employee: {
    en: '{{name}} works at this station. Change their station first.',
    ru: 'В этом цехе работает {{name}}. Сначала смените сотруднику цех.',
    kk: 'Бұл цехта {{name}} істейді. Алдымен оның цехын ауыстырыңыз.',
    zh: '{{name}} 在此档口工作，请先为其更换档口。',
  },
  used_by_window: {
    en: '“{{name}}” offers this service. Remove it from the window first.',
    ru: 'Эту услугу оказывает «{{name}}». Сначала уберите её из окна.',
    kk: 'Бұл қызметті «{{name}}» көрсетеді. Алдымен оны терезеден алып тастаңыз.',
    zh: '“{{name}}”正在办理此业务，请先从该窗口移除。',
  },
  has_open_work: {
    en: 'Guests are still being served here. Try again when they are done.',
    ru: 'Здесь ещё обслуживают гостей. Повторите, когда закончат.',
    kk: 'Мұнда қонақтарға әлі қызмет көрсетілуде. Аяқталған соң қайталаңыз.',
    zh: '仍有客人在此接受服务，请结束后再试。',
  },
  invalid_price: {
    en: 'Enter a price such as 1500 or 1500.50',
    ru: 'Введите цену, например 1500 или 1500,50',
    kk: 'Бағаны енгізіңіз, мысалы 1500 немесе 1500,50',
    zh: '请输入价格，例如 1500 或 1500.50',
  },
  ambiguous_price: {
    en: 'This could mean thousands or a fraction. Write it as 1500 or as 1.50.',
    ru: 'Непонятно, тысячи это или дробь. Напишите как 1500 или как 1,50.',
    kk: 'Мың ба, бөлшек пе — түсініксіз. 1500 немесе 1,50 түрінде жазыңыз.',
    zh: '无法区分千位还是小数，请写成 1500 或 1.50 的形式。',
  },
  break_too_long: {
    en: 'The break must be shorter than the shift',
    ru: 'Перерыв должен быть короче смены',
    kk: 'Үзіліс ауысымнан қысқа болуы керек',
    zh: '休息时间必须短于班次',
  },
  shifts_overlap: {
    en: 'This overlaps the employee’s shift on the previous or next day',
    ru: 'Пересекается со сменой сотрудника в соседний день',
    kk: 'Қызметкердің көрші күнгі ауысымымен қабаттасады',
    zh: '与该员工前一天或后一天的班次重叠',
  },
} satisfies Record<AdminErrorCode | 'account_locked', Translation>;
