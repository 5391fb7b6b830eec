import { USER_EMAIL } from '../../dev/apiClient';

import { defineScene } from './scene';

async function openOrganization(app, name, email?) {
  const { data } = await app.api.guest.get('/organizations', { params: { q: name } });
  await app.open(`/organizations/${data.items[0].id}`, email);
  await app.waitForText('Отзывы');
}

async function openChangedOrganization(app, changes) {
  const { data: page } = await app.api.guest.get('/organizations', { params: { q: 'Шипа' } });
  const { data } = await app.api.guest.get(`/organizations/${page.items[0].id}`);
  await app.overrideResponse(/^\/organizations\/[^/]+$/, { ...data, ...changes });
  await app.open(`/organizations/${data.id}`);
}

defineScene('organization-office', async (app) => {
  await openOrganization(app, 'Алтын Exchange', USER_EMAIL);
  await app.waitForText('USD');
});

defineScene('organization-hours', async (app) => {
  const hours = [0, 1, 2, 3, 4].flatMap((day) => [
    { day, open: '09:00', close: '13:00' },
    { day, open: '14:00', close: '18:00' },
  ]);
  await openChangedOrganization(app, {
    hours: [...hours, { day: 5, open: '10:00', close: '15:00' }],
  });
  await app.press(/Сегодня/);
  await app.page.getByText('Отзывы', { exact: true }).scrollIntoViewIfNeeded();
});

defineScene('organization-reviews', async (app) => {
  await openOrganization(app, 'Алтын Exchange', USER_EMAIL);
  await app.press('Все отзывы');
  await app.waitForText('Ваш отзыв');
});

defineScene('organization-phones', async (app) => {
  await openOrganization(app, 'Аптека Шипа');
  await app.press('Позвонить');
});

defineScene('organization-archived', async (app) => {
  await openChangedOrganization(app, {
    name: 'Центральная городская аптека готовых лекарственных форм № 12',
    isArchived: true,
  });
  await app.waitForText(/Организация в архиве/);
});

defineScene('organization-offline', async (app) => {
  await app.overrideResponse(/\/(reviews|rates)$/);
  await openOrganization(app, 'Алтын Exchange');
  await app.page.evaluate(() => window.preview.device.network.setHasNetwork(false));
  await app.page.getByText(/Отзывы загрузятся/).scrollIntoViewIfNeeded();
});

defineScene('organization-loading', async (app) => {
  await app.overrideResponse(/^\/organizations\//);
  await app.open('/organizations/loading');
  await app.page.getByRole('progressbar').last().waitFor();
});

defineScene('review-new', async (app) => {
  await openOrganization(app, 'Аптека Денсаулық', USER_EMAIL);
  await app.press(/^Отзыв$/);
  await app.press('Сохранить отзыв');
  await app.waitForText(/Поставьте оценку/);
});

defineScene('review-draft', async (app) => {
  await openOrganization(app, 'Алтын Exchange', USER_EMAIL);
  await app.press(/^Отзыв$/);
  await app.enterText('Текст отзыва', 'Курс совпал с приложением, очереди не было.');
  await app.press('Оценка 4 из 5', 'radio');
  await app.press('Удалить отзыв');
  await app.press('Отмена');
  await app.waitForText(/Это черновик/);
});

defineScene('review-block', async (app) => {
  await openOrganization(app, 'Аптека Шипа', USER_EMAIL);
  await app.press(/Действия с отзывом/);
  await app.press('Заблокировать автора');
  await app.waitForText('Заблокировать автора?');
});
