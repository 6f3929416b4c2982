import type { MessageCatalog } from '@kezek/domain';

export const locationMessages = {
  locating: { en: 'Finding your position…', ru: 'Определяем, где вы…', kk: 'Орныңыз анықталуда…', zh: '正在定位…' },
  allow: { en: 'Allow location', ru: 'Разрешить геолокацию', kk: 'Геолокацияға рұқсат беру', zh: '允许定位' },
  explainer: {
    title: {
      en: 'How Kezek uses your location',
      ru: 'Зачем Kezek геолокация',
      kk: 'Kezek геолокацияны не үшін қолданады',
      zh: 'Kezek 如何使用您的位置',
    },
    marksTitle: {
      en: 'To confirm you are on site',
      ru: 'Подтвердить, что вы на объекте',
      kk: 'Нысанда екеніңізді растау',
      zh: '确认您在工作地点',
    },
    marksText: {
      en: 'Your position is saved with a time mark or an on-site checklist.',
      ru: 'Координаты сохраняются с отметкой времени или чек-листом на объекте.',
      kk: 'Орныңыз уақыт белгісімен не нысандағы чек-парақпен бірге сақталады.',
      zh: '位置仅随打卡记录或现场检查表一起保存。',
    },
    mapTitle: {
      en: 'To show you on the map',
      ru: 'Показать вас на карте',
      kk: 'Сізді картадан көрсету',
      zh: '在地图上显示您',
    },
    mapText: {
      en: 'For distances to sites and deliveries. Only you see it.',
      ru: 'Для расстояний до объектов и доставок. Это видите только вы.',
      kk: 'Нысан мен жеткізуге дейінгі қашықтық үшін. Оны тек өзіңіз көресіз.',
      zh: '用于计算到各地点和配送地址的距离，仅您可见。',
    },
    privacyTitle: {
      en: 'Only while the app is open',
      ru: 'Только пока приложение открыто',
      kk: 'Тек қолданба ашық кезде',
      zh: '仅在应用打开时',
    },
    privacyText: {
      en: 'Nobody tracks your movements.',
      ru: 'Никто не следит за вашими перемещениями.',
      kk: 'Жүрген жолыңызды ешкім бақыламайды.',
      zh: '没有人会追踪您的行踪。',
    },
    confirm: { en: 'Continue', ru: 'Продолжить', kk: 'Жалғастыру', zh: '继续' },
    dismiss: { en: 'Not now', ru: 'Не сейчас', kk: 'Қазір емес', zh: '暂不' },
  },
  problems: {
    not_requested: {
      title: {
        en: 'Location is not allowed yet',
        ru: 'Геолокация ещё не разрешена',
        kk: 'Геолокацияға әлі рұқсат жоқ',
        zh: '尚未允许定位',
      },
      text: {
        en: 'Kezek needs it to tell whether you are on site.',
        ru: 'Она нужна, чтобы понять, на объекте ли вы.',
        kk: 'Ол нысанда екеніңізді білу үшін керек.',
        zh: '需要定位来判断您是否在工作地点。',
      },
    },
    denied: {
      title: {
        en: 'Location access is off',
        ru: 'Нет доступа к геолокации',
        kk: 'Геолокацияға рұқсат жоқ',
        zh: '定位权限已关闭',
      },
      text: {
        en: 'Allow it for Kezek in the phone’s settings.',
        ru: 'Разрешите его для Kezek в настройках телефона.',
        kk: 'Телефон баптауларында Kezek үшін рұқсат беріңіз.',
        zh: '请在手机设置中允许 Kezek 使用定位。',
      },
    },
    services_off: {
      title: {
        en: 'The phone’s location is switched off',
        ru: 'Геолокация на телефоне выключена',
        kk: 'Телефонда геолокация өшірулі',
        zh: '手机定位服务已关闭',
      },
      text: {
        en: 'Switch it on, then try again.',
        ru: 'Включите её и повторите.',
        kk: 'Оны қосып, қайталап көріңіз.',
        zh: '请开启后重试。',
      },
    },
    approximate: {
      title: {
        en: 'Only approximate location is allowed',
        ru: 'Разрешена только примерная геопозиция',
        kk: 'Тек шамамен орынға рұқсат берілген',
        zh: '仅允许了大致位置',
      },
      text: {
        en: 'Turn on precise location for Kezek.',
        ru: 'Включите точную геопозицию для Kezek.',
        kk: 'Kezek үшін нақты геолокацияны қосыңыз.',
        zh: '请为 Kezek 开启精确位置。',
      },
    },
    timeout: {
      title: { en: 'No GPS signal', ru: 'Нет сигнала GPS', kk: 'GPS сигналы жоқ', zh: '没有 GPS 信号' },
      text: {
        en: 'Move closer to a window or step outside.',
        ru: 'Подойдите к окну или выйдите на улицу.',
        kk: 'Терезеге жақындаңыз немесе далаға шығыңыз.',
        zh: '请靠近窗户或走到室外。',
      },
    },
    inaccurate: {
      title: { en: 'The GPS signal is too weak', ru: 'Слабый сигнал GPS', kk: 'GPS сигналы әлсіз', zh: 'GPS 信号太弱' },
      text: {
        en: 'It must be accurate to 100 m. Try near a window.',
        ru: 'Нужна точность до 100 м. Попробуйте у окна.',
        kk: 'Дәлдік 100 м-ге дейін болуы керек. Терезе жанынан көріңіз.',
        zh: '精度需在 100 米以内，请到窗边再试。',
      },
    },
    mocked: {
      title: {
        en: 'The location is simulated',
        ru: 'Геопозиция подменена',
        kk: 'Геолокация жасанды',
        zh: '检测到模拟位置',
      },
      text: {
        en: 'Turn off the app that changes your location.',
        ru: 'Отключите приложение, которое её меняет.',
        kk: 'Оны өзгертетін қолданбаны өшіріңіз.',
        zh: '请关闭修改位置的应用。',
      },
    },
  },
} satisfies MessageCatalog;

export const scannerMessages = {
  hint: {
    en: 'Point the camera at the QR code',
    ru: 'Наведите камеру на QR-код',
    kk: 'Камераны QR-кодқа бағыттаңыз',
    zh: '将相机对准二维码',
  },
  codeLabel: { en: 'Or type the code', ru: 'Или введите код', kk: 'Немесе кодты теріңіз', zh: '或手动输入代码' },
  allowTitle: { en: 'Scan with the camera', ru: 'Сканируйте камерой', kk: 'Камерамен сканерлеңіз', zh: '使用相机扫码' },
  allowText: {
    en: 'The camera only reads the code. Nothing is recorded.',
    ru: 'Камера только считывает код и ничего не записывает.',
    kk: 'Камера тек кодты оқиды, ештеңе жазбайды.',
    zh: '相机仅用于识别二维码，不会录制。',
  },
  allow: { en: 'Turn on the camera', ru: 'Включить камеру', kk: 'Камераны қосу', zh: '开启相机' },
  deniedTitle: {
    en: 'Camera access is off',
    ru: 'Нет доступа к камере',
    kk: 'Камераға рұқсат жоқ',
    zh: '相机权限已关闭',
  },
  deniedText: {
    en: 'Type the code below, or allow the camera in settings.',
    ru: 'Введите код ниже или разрешите камеру в настройках.',
    kk: 'Кодты төменде теріңіз немесе баптаулардан камераға рұқсат беріңіз.',
    zh: '请在下方输入代码，或在设置中允许使用相机。',
  },
} satisfies MessageCatalog;
