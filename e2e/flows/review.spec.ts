import { EDITOR_EMAIL, USER_EMAIL } from '../../dev/apiClient';
import { expect, testWithEmptyDatabase as test } from '../fixtures';

const TEXT = 'Быстро обслужили';

async function openOrganization(app, email?) {
  await app.api.reset();
  const editor = await app.api.signIn(EDITOR_EMAIL);
  const user = await app.api.signIn(USER_EMAIL);
  await user.patch('/me', { displayName: 'Дана' });
  const { data } = await editor.post('/editor/organizations', {
    name: 'Шипа',
    address: 'проспект Абая, 50',
    lat: 51.169,
    lng: 71.457,
  });
  await app.open(`/organizations/${data.id}`, email);
}

async function completeSignIn(app) {
  await app.enterText('Электронная почта', USER_EMAIL);
  await app.press('Получить код');
  await app.waitForText('Введите код из письма');
  await app.enterText('Код из письма', await app.api.getLatestCode());
}

test('a guest signs in, closes the sheet by accident and still publishes', async ({
  app,
  page,
}) => {
  await openOrganization(app);
  await app.press('Написать отзыв');
  await completeSignIn(app);
  await app.press('Оценка 4 из 5', 'radio');
  await page.getByLabel('Текст отзыва').pressSequentially(TEXT);
  await page.mouse.click(195, 100);
  await expect(page.getByLabel('Текст отзыва')).toBeHidden();

  await app.press('Написать отзыв');
  await app.press('Сохранить отзыв');

  await app.waitForText('4.0 (1)');
  await expect(page.getByLabel('Текст отзыва')).toBeHidden();
  await app.waitForText(TEXT);
});

test('the sheet returns with its text after a 401', async ({ app, page }) => {
  await openOrganization(app, USER_EMAIL);
  await app.press('Написать отзыв');
  await app.press('Оценка 4 из 5', 'radio');
  await app.enterText('Текст отзыва', TEXT);
  const token = await page.evaluate(() => window.preview.store.getState().session.token);
  await app.api.guest.delete('/auth/sessions/current', {
    headers: { Authorization: `Bearer ${token}` },
  });

  await app.press('Сохранить отзыв');
  await completeSignIn(app);

  await expect(page.getByLabel('Текст отзыва')).toHaveValue(TEXT);
});
