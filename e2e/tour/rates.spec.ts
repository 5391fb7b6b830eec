import { randomUUID } from 'node:crypto';

import type { PreviewApp } from '../fixtures';

import { defineScene } from './scene';

const ALERT_OWNER_EMAIL = 'alerts@example.com';

async function openOffices(app: PreviewApp) {
  await app.open('/rates');
  await app.enterText('Сумма в USD', '2000');
  await app.page.getByLabel('Сумма в USD').blur();
  await app.waitForText(/\d+ обменник/);
}

async function saveAlerts(app: PreviewApp) {
  const user = await app.api.signIn(ALERT_OWNER_EMAIL);
  await user.put(`/alerts/${randomUUID()}`, { symbol: 'USDKZT', thresholdPct: 1, window: '1h' });
  await user.put(`/alerts/${randomUUID()}`, {
    symbol: 'XAU',
    thresholdPct: 2.5,
    window: '24h',
    enabled: false,
  });
}

defineScene('rates-offices', openOffices);

defineScene('rates-offices-nearest-offline', async (app) => {
  await openOffices(app);
  await app.press('Рядом');
  await app.page.evaluate(() => window.preview.device.network.setHasNetwork(false));
  await app.waitForText(/Нет сети/);
});

defineScene('rates-offices-long-text', async (app) => {
  const { data } = await app.api.guest.get('/rates/offices');
  const staleAt = new Date(Date.now() - 1000).toISOString();
  const name = 'Обменный пункт товарищества «Сарыарка Финанс Групп Астана» № 12';
  const office = { ...data.items[1], name, staleAt, updatedAt: '2026-12-28T09:00:00Z' };
  await app.overrideResponse(/^\/rates\/offices/, { items: [office, data.items[0]] });
  await openOffices(app);
  await app.enterText('Сумма в USD', '999 999 999,99');
});

defineScene('rates-offices-loading', async (app) => {
  await app.overrideResponse(/^\/rates\/offices/);
  await app.open('/rates');
  await app.waitForText('Купить доллары');
});

defineScene('rates-offices-empty', async (app) => {
  await app.overrideResponse(/^\/rates\/offices/, { items: [] });
  await app.open('/rates');
  await app.waitForText('Свежих курсов пока нет');
});

defineScene('rates-map', async (app) => {
  await openOffices(app);
  await app.press('Карта');
  await app.waitForText('Маршрут');
});

defineScene('rates-market', async (app) => {
  await app.open('/rates?segment=market');
  await app.waitForText('USD/KZT');
});

defineScene('rates-market-empty', async (app) => {
  await app.overrideResponse(/^\/quotes/, { items: [] });
  await app.open('/rates?segment=market');
  await app.waitForText('Котировок пока нет');
});

defineScene('rates-official', async (app) => {
  await app.open('/');
  await app.press(/Курс Нацбанка/);
  await app.waitForText('Доллар США');
});

defineScene('rates-quote', async (app) => {
  await app.open('/quotes/USDKZT');
  await app.page.getByRole('img', { name: /График/ }).hover();
  await app.page.mouse.down();
  await app.waitForText(/₸ · /);
});

defineScene('alerts-setup', async (app) => {
  await app.open('/quotes/USDKZT');
  await app.press('Сообщить о резком изменении');
  await app.waitForText(/Не чаще раза в час/);
});

defineScene('alerts-denied', async (app) => {
  await app.open('/quotes/BRENT', 'denied@example.com');
  await app.press('Сообщить о резком изменении');
  await app.page.evaluate(() => (window.preview.device.notifications.promptResult = 'denied'));
  await app.press('Сохранить');
  await app.waitForText('Готово');
});

defineScene('alerts-list', async (app) => {
  await saveAlerts(app);
  await app.open('/my/alerts', ALERT_OWNER_EMAIL);
  await app.waitForText('USD/KZT');
});

defineScene('alerts-delete', async (app) => {
  await saveAlerts(app);
  await app.open('/my/alerts', ALERT_OWNER_EMAIL);
  await app.press(/USD\/KZT/);
  await app.press('Удалить уведомление');
  await app.waitForText('Удалить уведомление?');
});

defineScene('alerts-empty', async (app) => {
  await app.open('/my/alerts', 'no-alerts@example.com');
  await app.waitForText('Уведомлений пока нет');
});
