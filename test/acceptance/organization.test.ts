import { act, screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';

import { EDITOR_EMAIL, USER_EMAIL } from '@dev/apiClient';
import { enterText, press } from '@test/actions';
import { setUpRealApi } from '@test/realApi';
import { renderApp } from '@test/renderApp';

const api = setUpRealApi();

async function createOrganization() {
  const editor = await api.signIn(EDITOR_EMAIL);
  const { data } = await editor.post('/editor/organizations', {
    name: 'Шипа',
    address: 'проспект Абая, 50',
    lat: 51.169,
    lng: 71.457,
  });
  return data.id;
}

async function renderSignedIn(url) {
  const session = await api.createSession(USER_EMAIL);
  const client = api.guest;
  client.defaults.headers.Authorization = `Bearer ${session.token}`;
  await renderApp({ apiUrl: api.url, url, session });
  return { client };
}

function getStatus(request) {
  return request.catch((error) => error.response).then((response) => response.status);
}

test('check 8: the rating follows a review as it is written, edited and deleted', async () => {
  await renderSignedIn(`/organizations/${await createOrganization()}`);

  await press('Написать отзыв');
  await press('Оценка 4 из 5', 'radio');
  await press('Сохранить отзыв');
  expect(await screen.findByText('4.0 (1)')).toBeOnTheScreen();

  await press('Изменить отзыв');
  await press('Оценка 2 из 5', 'radio');
  await press('Сохранить отзыв');
  expect(await screen.findByText('2.0 (1)')).toBeOnTheScreen();

  await press('Изменить отзыв');
  await press('Удалить отзыв');
  await press('Удалить');
  expect(await screen.findByText('—')).toBeOnTheScreen();
});

test('check 10: Route opens a navigation app with the destination', async () => {
  const url = `/organizations/${await createOrganization()}`;
  const { device } = await renderApp({ apiUrl: api.url, url });
  device.links.installedSchemes = ['dgis'];

  await press('Маршрут');
  await press('2ГИС');

  expect(device.links.openedUrls).toEqual([
    'dgis://2gis.ru/routeSearch/rsType/car/to/71.457,51.169',
  ]);
});

test('a new favourite is counted in the profile', async () => {
  const id = await createOrganization();
  await renderSignedIn('/profile');
  await act(async () => router.push(`/organizations/${id}`));

  await press('В избранное');
  await press('Назад');

  expect(await screen.findByRole('button', { name: '1' })).toHaveTextContent(/Избранное/);
});

test("a blocked author's review leaves the page", async () => {
  const organizationId = await createOrganization();
  const author = await api.signIn('author@example.com');
  await author.post('/reviews', { organizationId, stars: 1, text: 'Реклама' });
  await renderSignedIn(`/organizations/${organizationId}`);

  await press(/Действия с отзывом/);
  await press('Заблокировать автора');
  await press('Заблокировать');

  await waitFor(() => expect(screen.queryByText('Реклама')).toBeNull());
});

test('the language and the display name are saved to the account', async () => {
  const { client } = await renderSignedIn('/profile');

  await press('Изменить имя');
  await enterText('Имя', 'Дана');
  await press('Сохранить');
  await screen.findByRole('heading', { name: 'Дана' });
  await press(/Язык/);
  await press('Қазақша', 'radio');

  await waitFor(async () =>
    expect((await client.get('/me')).data).toMatchObject({ language: 'kk', displayName: 'Дана' }),
  );
});

test.each([
  ['sign-out', 'Выйти', 'Выйти из аккаунта'],
  ['account deletion', 'Удалить аккаунт', 'Удалить навсегда'],
])('%s revokes the token and shows the guest profile', async (_name, action, confirmation) => {
  const { client } = await renderSignedIn('/profile');

  await press(action);
  await press(confirmation);

  expect(await screen.findByText('Войти по почте')).toBeOnTheScreen();
  await waitFor(async () => expect(await getStatus(client.get('/me'))).toBe(401));
});
