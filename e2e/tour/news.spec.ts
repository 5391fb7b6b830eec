import { defineScene } from './scene';

defineScene('news-list', async (app) => {
  await app.open('/');
  await app.waitForText(/назад|сегодня,/);
});

defineScene('news-article', async (app) => {
  const { data } = await app.api.guest.get('/news');
  await app.open(`/news/${data.items[0].id}`);
  await app.waitForText(/Источник/);
});

defineScene('news-loading', async (app) => {
  await app.overrideResponse(/^\/news/);
  await app.open('/');
  await app.waitForText('Qalada');
});

defineScene('news-empty', async (app) => {
  await app.overrideResponse(/^\/news/, { items: [] });
  await app.open('/');
  await app.waitForText('Новостей пока нет');
});

defineScene('news-error', async (app) => {
  await app.overrideResponse(/^\/news/, { code: 'internal_error' }, 500);
  await app.open('/');
  await app.waitForText('Что-то пошло не так');
});

defineScene('news-offline', async (app) => {
  await app.open('/');
  await app.waitForText(/назад|сегодня,/);
  await app.page.evaluate(() => window.preview.device.network.setHasNetwork(false));
  await app.waitForText(/Нет сети/);
});

defineScene('not-found', async (app) => {
  await app.open('/missing');
  await app.waitForText('Страница не найдена');
});
