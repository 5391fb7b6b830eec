import { defineScene } from './scene';

async function requestCode(app, email) {
  await app.open('/sign-in');
  await app.enterText('Электронная почта', email);
  await app.press('Получить код');
  await app.waitForText('Введите код из письма');
}

defineScene('sign-in-email', async (app) => {
  await app.open('/sign-in');
  await app.waitForText('Вход в Qalada');
});

defineScene('sign-in-code', async (app) => {
  await requestCode(app, 'guest@example.com');
  await app.enterText('Код из письма', '481');
});

defineScene('sign-in-name', async (app) => {
  await requestCode(app, 'newcomer@example.com');
  await app.enterText('Код из письма', await app.api.getLatestCode());
  await app.waitForText('Как вас зовут?');
});
