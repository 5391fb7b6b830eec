import { EDITOR_EMAIL, USER_EMAIL } from '../../dev/apiClient';

import { defineScene } from './scene';

defineScene('profile-guest', async (app) => {
  await app.open('/profile');
  await app.waitForText('Войти по почте');
});

defineScene('profile-editor', async (app) => {
  await app.open('/profile', EDITOR_EMAIL);
  await app.waitForText(/на проверке/);
});

for (const [name, control] of [
  ['name', 'Изменить имя'],
  ['theme', 'Оформление'],
  ['sign-out', 'Выйти'],
  ['deletion', 'Удалить аккаунт'],
]) {
  defineScene(`profile-${name}`, async (app) => {
    await app.open('/profile', USER_EMAIL);
    await app.press(control);
  });
}

defineScene('profile-about', async (app) => {
  await app.open('/about');
  await app.waitForText('Написать в редакцию');
});

defineScene('profile-favorites', async (app) => {
  await app.open('/my/favorites', USER_EMAIL);
  await app.waitForText('Алтын Exchange');
});

defineScene('profile-favorites-empty', async (app) => {
  await app.overrideResponse(/^\/me\/favorites/, { items: [] });
  await app.open('/my/favorites', USER_EMAIL);
  await app.waitForText('В избранном пока пусто');
});

defineScene('profile-reviews', async (app) => {
  const user = await app.api.signIn(USER_EMAIL);
  const { items } = (await user.get('/me/reviews')).data;
  items[1].status = 'hidden';
  await app.overrideResponse(/^\/me\/reviews/, { items });
  await app.open('/my/reviews', USER_EMAIL);
  await app.waitForText(/Отзыв скрыт/);
});

defineScene('profile-blocks', async (app) => {
  const items = ['Данияр', 'Александра Константиновна'].map((displayName) => ({
    userId: displayName,
    displayName,
  }));
  await app.overrideResponse(/^\/me\/blocks/, { items });
  await app.open('/my/blocks', USER_EMAIL);
  await app.waitForText('Данияр');
});
