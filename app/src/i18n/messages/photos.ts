import type { MessageCatalog, PhotoErrorCode, Translation } from '@kezek/domain';

export const photoMessages = {
  label: { en: 'Photos', ru: 'Фото', kk: 'Фото', zh: '照片' },
  camera: { en: 'Camera', ru: 'Камера', kk: 'Камера', zh: '拍照' },
  gallery: { en: 'Gallery', ru: 'Галерея', kk: 'Галерея', zh: '相册' },
  position: {
    en: 'Photo {{number}} of {{total}}',
    ru: 'Фото {{number}} из {{total}}',
    kk: 'Фото {{number}} / {{total}}',
    zh: '照片 {{number}} / {{total}}',
  },
  previous: { en: 'Previous photo', ru: 'Предыдущее фото', kk: 'Алдыңғы фото', zh: '上一张' },
  next: { en: 'Next photo', ru: 'Следующее фото', kk: 'Келесі фото', zh: '下一张' },
  remove: {
    en: 'Remove photo {{number}}',
    ru: 'Убрать фото {{number}}',
    kk: '{{number}}-фотоны алып тастау',
    zh: '移除照片 {{number}}',
  },
  removed: { en: 'Photo removed', ru: 'Фото убрано', kk: 'Фото алынып тасталды', zh: '已移除照片' },
  waiting: {
    en: 'Photo {{number}} is waiting to upload',
    ru: 'Фото {{number}} ждёт загрузки',
    kk: '{{number}}-фото жүктеуді күтуде',
    zh: '照片 {{number}} 等待上传',
  },
  uploading: {
    en: 'Uploading photo {{number}}',
    ru: 'Фото {{number}} загружается',
    kk: '{{number}}-фото жүктелуде',
    zh: '正在上传照片 {{number}}',
  },
  uploaded: {
    en: 'Photo {{number}} is uploaded',
    ru: 'Фото {{number}} загружено',
    kk: '{{number}}-фото жүктелді',
    zh: '照片 {{number}} 已上传',
  },
  retry: {
    en: 'Upload photo {{number}} again',
    ru: 'Загрузить фото {{number}} ещё раз',
    kk: '{{number}}-фотоны қайта жүктеу',
    zh: '重新上传照片 {{number}}',
  },
  limitReached: {
    en: 'Up to {{maximum}} photos. Remove one to add another.',
    ru: 'Не больше {{maximum}} фото. Уберите одно, чтобы добавить новое.',
    kk: 'Ең көбі {{maximum}} фото. Жаңасын қосу үшін біреуін алып тастаңыз.',
    zh: '最多 {{maximum}} 张，移除一张后可再添加。',
  },
  cameraDenied: {
    en: 'The camera is not allowed. Use the gallery.',
    ru: 'Нет доступа к камере. Выберите фото из галереи.',
    kk: 'Камераға рұқсат жоқ. Галереядан таңдаңыз.',
    zh: '未允许使用相机，请从相册选择。',
  },
  openSettings: { en: 'Allow', ru: 'Разрешить', kk: 'Рұқсат беру', zh: '去允许' },
  importFailed: {
    en: 'Could not add the photo. Check the free space and try again.',
    ru: 'Не удалось добавить фото. Проверьте свободное место и повторите.',
    kk: 'Фото қосылмады. Бос орынды тексеріп, қайталаңыз.',
    zh: '无法添加照片，请检查存储空间后重试。',
  },
  loadFailed: {
    en: 'Opening a photo needs a connection.',
    ru: 'Чтобы открыть фото, нужна связь.',
    kk: 'Фотоны ашу үшін байланыс керек.',
    zh: '查看照片需要网络连接。',
  },
} satisfies MessageCatalog;

export const photoErrorMessages = {
  photo_not_jpeg: {
    en: 'A photo is damaged. Remove it and add it again.',
    ru: 'Фото повреждено. Уберите его и добавьте заново.',
    kk: 'Фото бүлінген. Оны алып тастап, қайта қосыңыз.',
    zh: '照片已损坏，请移除后重新添加。',
  },
  photo_not_uploaded: {
    en: 'A photo did not upload. Remove it and add it again.',
    ru: 'Фото не загрузилось. Уберите его и добавьте заново.',
    kk: 'Фото жүктелмеді. Оны алып тастап, қайта қосыңыз.',
    zh: '照片未上传，请移除后重新添加。',
  },
  photo_unreadable: {
    en: 'A photo is no longer on this phone. Remove it and add it again.',
    ru: 'Фото больше нет на телефоне. Уберите его и добавьте заново.',
    kk: 'Фото телефонда жоқ. Оны алып тастап, қайта қосыңыз.',
    zh: '手机上已找不到照片，请移除后重新添加。',
  },
} satisfies Record<PhotoErrorCode, Translation>;
