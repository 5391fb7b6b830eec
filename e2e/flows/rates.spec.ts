import { USER_EMAIL } from '../../dev/apiClient';
import { expect, testWithEmptyDatabase as test } from '../fixtures';

test('stepping the feed updates the open Market screen and sends the push', async ({
  app,
  context,
}) => {
  await app.api.reset();
  await app.api.guest.post('/dev/quotes', { symbol: 'USDKZT', value: '470', minutesAgo: 30 });
  await app.open('/rates?segment=market', USER_EMAIL);
  await app.press(/USD\/KZT/);
  await app.press('Сообщить о резком изменении');
  await app.press('Сохранить');
  await app.waitForText('Уведомление сохранено');
  await app.press('Назад');
  await app.waitForText(/470,00\s₸/);

  const controls = await context.newPage();
  await controls.goto(`${app.api.url}/dev`);
  await expect(controls.getByLabel('Value')).toHaveValue(/470/);
  await controls.getByLabel('Value').fill('475.5');
  await controls.getByRole('button', { name: 'Set' }).click();

  await app.waitForText(/475,50\s₸/);
  await expect(controls.locator('#pushes li')).toHaveText([/470,00.*475,50/]);
});
