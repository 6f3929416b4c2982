import type { MessageCatalog } from '@kezek/domain';

export const employeeMessages = {
  title: { en: 'Employees', ru: 'Сотрудники', kk: 'Қызметкерлер', zh: '员工' },
  subtitle: {
    en: 'Who can sign in to the app, and what they can do there',
    ru: 'Кто входит в приложение и что может в нём делать',
    kk: 'Қолданбаға кім кіреді және не істей алады',
    zh: '谁可以登录 App，以及各自的权限',
  },
  add: { en: 'Add employee', ru: 'Добавить сотрудника', kk: 'Қызметкер қосу', zh: '添加员工' },
  active: { en: 'Active', ru: 'Работают', kk: 'Жұмыста', zh: '在职' },
  inactive: { en: 'Deactivated', ru: 'Отключены', kk: 'Өшірілген', zh: '已停用' },
  noInactive: {
    en: 'Nobody has been deactivated. Former employees appear here, with their history kept.',
    ru: 'Отключённых нет. Здесь появятся бывшие сотрудники, их история сохраняется.',
    kk: 'Өшірілген ешкім жоқ. Бұрынғы қызметкерлер осында шығады, тарихы сақталады.',
    zh: '没有已停用的员工。离职员工会显示在这里，历史记录仍会保留。',
  },
  name: { en: 'Full name', ru: 'Имя и фамилия', kk: 'Аты-жөні', zh: '姓名' },
  roles: { en: 'Roles', ru: 'Роли', kk: 'Рөлдер', zh: '岗位' },
  rolesHint: {
    en: 'Roles add up. With none, an employee has only what everyone has.',
    ru: 'Роли складываются. Без роли доступно только то, что есть у всех.',
    kk: 'Рөлдер қосылады. Рөлсіз қызметкерге тек ортақ бөлімдер ашық.',
    zh: '岗位权限可叠加，无岗位的员工只能使用通用功能。',
  },
  allStations: { en: 'All stations', ru: 'Все цеха', kk: 'Барлық цех', zh: '全部档口' },
  taskLogin: {
    en: 'Task service login',
    ru: 'Логин в сервисе задач',
    kk: 'Тапсырма сервисіндегі логин',
    zh: '任务系统登录名',
  },
  taskLoginHint: {
    en: 'Optional. Their Redmine login, for the Tasks module.',
    ru: 'Необязательно. Логин в Redmine для модуля «Задачи».',
    kk: 'Міндетті емес. «Тапсырма» модулі үшін Redmine логині.',
    zh: '选填，用于任务模块的 Redmine 登录名。',
  },
  signOutWarning: {
    en: 'Saving signs this employee out. Their PIN stays the same.',
    ru: 'После сохранения сотруднику придётся войти заново. PIN-код не изменится.',
    kk: 'Сақтаған соң қызметкер қайта кіруі керек. PIN-код өзгермейді.',
    zh: '保存后该员工需重新登录，PIN 码不变。',
  },
  releaseWarning: {
    en: 'Colleagues can take the open work that the new roles do not cover.',
    ru: 'Открытые дела, недоступные новым ролям, смогут взять коллеги.',
    kk: 'Жаңа рөлдерге кірмейтін ашық істерді әріптестері ала алады.',
    zh: '新岗位无法处理的未完成工作可由同事接手。',
  },
  pinTitle: { en: 'PIN for {{name}}', ru: 'PIN-код: {{name}}', kk: 'PIN-код: {{name}}', zh: '{{name}} 的 PIN 码' },
  pinText: {
    en: 'They sign in to Kezek with {{phone}} and this PIN.',
    ru: 'Для входа в Kezek нужны номер {{phone}} и этот PIN-код.',
    kk: 'Kezek-ке {{phone}} нөмірімен және осы PIN-кодпен кіреді.',
    zh: '使用 {{phone}} 和此 PIN 码登录 Kezek。',
  },
  resetEmployeePin: {
    action: { en: 'Reset PIN', ru: 'Сбросить PIN', kk: 'PIN ауыстыру', zh: '重置 PIN 码' },
    text: {
      en: 'They will be signed out, and their current PIN will stop working. You will see the new one.',
      ru: 'Сотрудник выйдет из приложения, старый PIN-код перестанет работать. Вы увидите новый.',
      kk: 'Қызметкер қолданбадан шығады, ескі PIN-код істемейді. Жаңасы сізге көрсетіледі.',
      zh: '该员工将被退出登录，原 PIN 码失效，随后会显示新的 PIN 码。',
    },
  },
  deactivateEmployee: {
    action: { en: 'Deactivate', ru: 'Отключить', kk: 'Өшіру', zh: '停用' },
    text: {
      en: 'They will be signed out at once. Colleagues can take their tables and open work, and their upcoming shifts are removed. Their history is kept.',
      ru: 'Сотрудник сразу выйдет из приложения. Его столы и открытые дела смогут взять коллеги, будущие смены удалятся. История сохранится.',
      kk: 'Қызметкер қолданбадан бірден шығады. Үстелдері мен ашық істерін әріптестері ала алады, алдағы ауысымдары жойылады. Тарихы сақталады.',
      zh: '该员工将立即被退出登录，其餐桌和未完成的工作可由同事接手，之后的班次会被删除，历史记录保留。',
    },
  },
  reactivateEmployee: {
    action: { en: 'Reactivate', ru: 'Вернуть', kk: 'Қайта қосу', zh: '重新启用' },
    text: {
      en: 'They get their former roles back, and a new PIN.',
      ru: 'Сотрудник получит прежние роли и новый PIN-код.',
      kk: 'Қызметкер бұрынғы рөлдері мен жаңа PIN-код алады.',
      zh: '该员工将恢复原有岗位，并获得新的 PIN 码。',
    },
  },
} satisfies MessageCatalog;

export const shiftMessages = {
  title: { en: 'Shifts', ru: 'Смены', kk: 'Ауысымдар', zh: '排班' },
  subtitle: {
    en: 'Click a day to plan it. Employees see their shifts in the app.',
    ru: 'Нажмите на день, чтобы назначить смену. Сотрудники видят график в приложении.',
    kk: 'Ауысым қою үшін күнді басыңыз. Қызметкерлер кестені қолданбадан көреді.',
    zh: '点击日期即可排班，员工可在 App 中查看。',
  },
  add: { en: 'Add shift', ru: 'Добавить смену', kk: 'Ауысым қосу', zh: '添加班次' },
  start: { en: 'Start', ru: 'Начало', kk: 'Басы', zh: '开始' },
  end: { en: 'End', ru: 'Конец', kk: 'Соңы', zh: '结束' },
  break: { en: 'Break, min', ru: 'Перерыв, мин', kk: 'Үзіліс, мин', zh: '休息（分钟）' },
  standardHours: {
    en: 'Standard hours: {{hours}}.',
    ru: 'Норма часов: {{hours}}.',
    kk: 'Сағат нормасы: {{hours}}.',
    zh: '标准工时：{{hours}}。',
  },
  overnight: {
    en: 'Ends the next day.',
    ru: 'Заканчивается на следующий день.',
    kk: 'Келесі күні аяқталады.',
    zh: '次日结束。',
  },
  total: { en: 'Total', ru: 'Итого', kk: 'Жиыны', zh: '合计' },
  thisWeek: { en: 'This week', ru: 'Эта неделя', kk: 'Осы апта', zh: '本周' },
  previousWeek: { en: 'Previous week', ru: 'Предыдущая неделя', kk: 'Алдыңғы апта', zh: '上一周' },
  nextWeek: { en: 'Next week', ru: 'Следующая неделя', kk: 'Келесі апта', zh: '下一周' },
  copyWeek: { en: 'Copy last week', ru: 'Скопировать прошлую неделю', kk: 'Өткен аптаны көшіру', zh: '复制上周' },
  copied: {
    en: 'Shifts copied: {{copiedCount}}',
    ru: 'Скопировано смен: {{copiedCount}}',
    kk: 'Көшірілген ауысым: {{copiedCount}}',
    zh: '已复制 {{copiedCount}} 个班次',
  },
  nothingCopied: {
    en: 'The week before has no shifts for this week’s free days',
    ru: 'На прошлой неделе нет смен для свободных дней этой',
    kk: 'Өткен аптада осы аптаның бос күндеріне сай ауысым жоқ',
    zh: '上周没有可填入本周空闲日期的班次',
  },
} satisfies MessageCatalog;

export const timesheetMessages = {
  title: { en: 'Timesheet', ru: 'Табель', kk: 'Табель', zh: '考勤表' },
  subtitle: {
    en: 'Hours from arrival and departure marks. Managers correct marks in the app.',
    ru: 'Часы по отметкам прихода и ухода. Отметки исправляет менеджер в приложении.',
    kk: 'Келу-кету белгілері бойынша сағаттар. Белгілерді менеджер қолданбада түзетеді.',
    zh: '按上下班打卡统计工时，经理可在 App 中更正打卡。',
  },
  download: { en: 'Download CSV', ru: 'Скачать CSV', kk: 'CSV жүктеп алу', zh: '下载 CSV' },
  empty: {
    en: 'No shifts or marks on these dates',
    ru: 'За эти даты нет ни смен, ни отметок',
    kk: 'Бұл күндері ауысым да, белгі де жоқ',
    zh: '所选日期没有班次或打卡记录',
  },
  chooseDates: { en: 'Choose both dates', ru: 'Выберите обе даты', kk: 'Екі күнді де таңдаңыз', zh: '请选择起止日期' },
  rangeTooLong: {
    en: 'Choose three months or less',
    ru: 'Выберите не больше трёх месяцев',
    kk: 'Үш айдан аспауы керек',
    zh: '最多可选三个月',
  },
  incomplete: { en: 'No departure', ru: 'Нет ухода', kk: 'Кету белгісі жоқ', zh: '缺下班卡' },
  columns: {
    employee: { en: 'Employee', ru: 'Сотрудник', kk: 'Қызметкер', zh: '员工' },
    date: { en: 'Date', ru: 'Дата', kk: 'Күні', zh: '日期' },
    shift: { en: 'Shift', ru: 'Смена', kk: 'Ауысым', zh: '班次' },
    marks: { en: 'Marks', ru: 'Отметки', kk: 'Белгілер', zh: '打卡' },
    standard: { en: 'Standard, h', ru: 'Норма, ч', kk: 'Норма, сағ', zh: '标准工时' },
    worked: { en: 'Worked, h', ru: 'Отработано, ч', kk: 'Істелгені, сағ', zh: '实际工时' },
    overtime: { en: 'Overtime, h', ru: 'Переработка, ч', kk: 'Артығы, сағ', zh: '加班工时' },
    note: { en: 'Note', ru: 'Примечание', kk: 'Ескертпе', zh: '备注' },
  },
} satisfies MessageCatalog;

export const checkPointMessages = {
  title: { en: 'Check-in points', ru: 'Точки отметки', kk: 'Белгілеу нүктелері', zh: '打卡点' },
  subtitle: {
    en: 'Employees scan a point’s code to mark arrival and departure',
    ru: 'Сотрудники сканируют код точки, чтобы отметить приход и уход',
    kk: 'Қызметкерлер келу-кетуін белгілеу үшін нүкте кодын сканерлейді',
    zh: '员工扫描打卡点二维码上下班打卡',
  },
  add: { en: 'Add point', ru: 'Добавить точку', kk: 'Нүкте қосу', zh: '添加打卡点' },
  site: { en: 'Site', ru: 'Объект', kk: 'Нысан', zh: '地点' },
  caption: {
    en: 'Scan in Kezek, or type the code',
    ru: 'Отсканируйте в Kezek или введите код',
    kk: 'Kezek-те сканерлеңіз не кодты теріңіз',
    zh: '在 Kezek 中扫码或输入代码',
  },
  empty: {
    en: 'Add a point, print its code and put it up at the staff entrance.',
    ru: 'Добавьте точку, распечатайте код и повесьте его у служебного входа.',
    kk: 'Нүкте қосып, кодын басып шығарыңыз да, қызметтік кіреберіске іліңіз.',
    zh: '添加打卡点，打印二维码并张贴在员工入口。',
  },
  noSites: {
    en: 'A point belongs to a site. Add a site first: sign in to the Kezek app and open the site map from Checklists or Time.',
    ru: 'Точка относится к объекту. Сначала добавьте объект: войдите в приложение Kezek и откройте карту объектов в разделе «Чек-листы» или «Время».',
    kk: 'Нүкте нысанға тиесілі. Алдымен нысан қосыңыз: Kezek қолданбасына кіріп, «Чек-парақ» не «Уақыт» бөлімінен нысандар картасын ашыңыз.',
    zh: '打卡点属于某个地点。请先登录 Kezek App，从“检查表”或“考勤”打开地图并添加地点。',
  },
  deleteText: {
    en: 'Its code will stop working. Marks made there are kept.',
    ru: 'Её код перестанет работать. Сделанные отметки сохранятся.',
    kk: 'Оның коды істемей қалады. Жасалған белгілер сақталады.',
    zh: '其二维码将失效，已有的打卡记录会保留。',
  },
} satisfies MessageCatalog;
