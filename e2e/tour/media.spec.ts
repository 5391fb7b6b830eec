import { USER_EMAIL } from '../../dev/apiClient';
import type { PreviewApp } from '../fixtures';

import { defineScene } from './scene';

async function chooseSamplePhoto(app: PreviewApp, caption: string) {
  const { data } = await app.api.guest.get('/media');
  const photo = await app.page.request.get(data.items.find(({ type }) => type === 'photo').fileUrl);
  const fileChooser = app.page.waitForEvent('filechooser');
  await app.press('Галерея');
  await (
    await fileChooser
  ).setFiles({ name: 'photo.jpg', mimeType: 'image/jpeg', buffer: await photo.body() });
  await app.enterText('Подпись', caption);
}

async function submitSamplePhoto(app: PreviewApp, caption: string) {
  await app.press('Добавить фото или видео');
  await chooseSamplePhoto(app, caption);
  await app.press('Отправить на проверку');
}

defineScene('media-feed', async (app) => {
  await app.open('/media');
  await app.waitForText(/^0:\d\d$/);
});

defineScene('media-loading', async (app) => {
  await app.overrideResponse(/^\/media/);
  await app.open('/media');
  await app.waitForText('Город в кадре');
});

defineScene('media-empty', async (app) => {
  await app.overrideResponse(/^\/media/, { items: [] });
  await app.open('/media');
  await app.waitForText('Фото и видео пока нет');
});

defineScene('media-photo', async (app) => {
  await app.open('/media');
  await app.press(/^Фото:/);
});

defineScene('media-video', async (app) => {
  await app.open('/media');
  await app.press(/^Видео:/);
});

defineScene('media-upload-denied', async (app) => {
  await app.open('/media/upload', USER_EMAIL);
  await app.waitForText('Галерея');
  await app.page.evaluate(() => (window.preview.device.mediaPicker.isCameraDenied = true));
  await app.press('Снять фото');
});

defineScene('media-upload', async (app) => {
  await app.open('/media/upload', USER_EMAIL);
  await chooseSamplePhoto(app, 'Набережная Есиля перед закатом');
});

defineScene('media-own', async (app) => {
  await app.open('/my/media', USER_EMAIL);
  await app.overrideResponse(/^\/media$/, { code: 'internal_error' }, 500);
  await submitSamplePhoto(app, 'Перед дождём');
  await app.waitForText('Не отправилось');
  await app.overrideResponse(/^\/media$/);
  await submitSamplePhoto(app, 'Утро на набережной');
  await app.waitForText(/^Отправка/);
});

defineScene('media-own-offline', async (app) => {
  await app.open('/my/media', USER_EMAIL);
  await app.waitForText('Опубликовано');
  await app.page.evaluate(() => window.preview.device.network.setHasNetwork(false));
  await submitSamplePhoto(app, 'Байтерек ночью');
  await app.waitForText('В очереди');
});
