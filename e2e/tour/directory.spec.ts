import type { PreviewApp } from '../fixtures';

import { defineScene } from './scene';

const SEARCH_LABEL = 'Поиск по справочнику';

async function openWithPosition(app: PreviewApp) {
  await app.open('/directory');
  await app.press('Показать места рядом');
  await app.waitForText('Рядом с вами');
}

async function searchPharmacies(app: PreviewApp, text = 'аптека') {
  await openWithPosition(app);
  await app.enterText(SEARCH_LABEL, text);
  await app.waitForText('Карта');
}

defineScene('directory-start', async (app) => {
  await app.open('/directory');
  await app.waitForText(/Открыто|Закрыто|Круглосуточно/);
});

defineScene('directory-nearby', async (app) => {
  await openWithPosition(app);
  for (const text of ['кофейня', 'Абая 50', 'аптека 24']) {
    await app.enterText(SEARCH_LABEL, text);
    await app.page.keyboard.press('Enter');
  }
  await app.press('Назад');
  await app.waitForText('Вы искали');
});

defineScene('directory-categories', async (app) => {
  await app.open('/directory');
  await app.press(/^Все$/);
  await app.press('Показать подкатегории: Авто');
});

defineScene('directory-category', async (app) => {
  await openWithPosition(app);
  await app.press(/^Еда$/);
  await app.press('Сначала ближайшие');
  await app.waitForText('Карта');
});

defineScene('directory-results', searchPharmacies);

defineScene('directory-corrected', (app) => searchPharmacies(app, 'fgntrf'));

defineScene('directory-route', async (app) => {
  await searchPharmacies(app);
  await app.press(/^Маршрут/);
  await app.waitForText('2ГИС');
});

defineScene('directory-tags', async (app) => {
  await app.open('/directory');
  await app.press('Теги');
  await app.waitForText('Выберите теги');
});

defineScene('directory-nothing-found', async (app) => {
  await app.open('/directory');
  await app.press('Теги');
  await app.overrideResponse(/^\/organizations$/, { items: [] });
  await app.press('24/7');
  await app.press('доставка');
  await app.waitForText('Убрать тег «доставка»');
});

defineScene('directory-map', async (app) => {
  await app.open('/directory');
  await app.press('Карта');
  await app.page
    .getByRole('button', { name: /^\d+ мест/ })
    .first()
    .waitFor();
});

defineScene('directory-map-truncated', async (app) => {
  const clusters = [7, 48, 312, 1250, 96, 640].map((count, index) => ({
    lat: 51.105 + 0.022 * Math.floor(index / 2),
    lng: 71.41 + 0.04 * (index % 2),
    count,
  }));
  await app.overrideResponse(/^\/organizations\/pins$/, { items: [], clusters, truncated: true });
  await app.open('/directory');
  await app.press('Карта');
  await app.waitForText('1250+');
});

defineScene('directory-map-preview', async (app) => {
  await searchPharmacies(app);
  await app.press('Карта');
  await app.press('Дәріхана «Жусан»');
  await app.waitForText('Позвонить');
});

defineScene('directory-voice', async (app) => {
  await app.open('/directory');
  await app.press('Голосовой поиск');
  await app.waitForText('Говорите…');
  await app.page.evaluate(() => window.preview.device.speech.session?.sendTranscript('аптека'));
  await app.waitForText('Карта');
});

defineScene('directory-voice-denied', async (app) => {
  await app.open('/directory');
  await app.waitForText('Аптеки');
  await app.page.evaluate(() => (window.preview.device.speech.isPermitted = false));
  await app.press('Голосовой поиск');
  await app.waitForText(/Нет доступа к микрофону/);
});

defineScene('directory-loading', async (app) => {
  await app.overrideResponse(/^\/(categories|organizations)/);
  await app.open('/directory');
  await app.waitForText('Везде');
});

defineScene('directory-empty', async (app) => {
  await app.overrideResponse(/^\/(categories|organizations)/, { items: [] });
  await app.open('/directory');
  await app.waitForText('Справочник пока пуст');
});

defineScene('directory-offline', async (app) => {
  await searchPharmacies(app);
  await app.page.evaluate(() => window.preview.device.network.setHasNetwork(false));
  await app.waitForText(/Нет сети/);
});

defineScene('directory-location', async (app) => {
  await app.open('/location?lat=51.1283&lng=71.4305&title=Байтерек');
  await app.waitForText('Маршрут');
});
