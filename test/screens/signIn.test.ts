import { screen, waitFor } from '@testing-library/react-native';

import { completeSignIn, enterText, press } from '@test/actions';
import { acceptSignIn, buildSession } from '@test/factories/account';
import { holdResponse } from '@test/heldResponse';
import { setUpMemoryServer } from '@test/memoryServer';
import { renderApp } from '@test/renderApp';

const server = setUpMemoryServer();

beforeEach(() => server.setRows('/news', []));

test('an invalid address is explained under the field', async () => {
  await renderApp({ url: '/sign-in' });
  await enterText('Электронная почта', 'resident');

  await press('Получить код');

  expect(await screen.findByText('Проверьте адрес электронной почты.')).toBeOnTheScreen();
});

test("a wrong code shows the server's message", async () => {
  acceptSignIn(server);
  server.setReply('POST /auth/sessions', { code: 'wrong_code', message: 'Неверный код.' }, 422);
  await renderApp({ url: '/sign-in' });

  await completeSignIn();

  expect(await screen.findByText('Неверный код.')).toBeOnTheScreen();
});

test('the first sign-in saves a display name', async () => {
  acceptSignIn(server, buildSession({ displayName: '' }));
  server.setReply('PATCH /me', buildSession({ displayName: 'Дана' }).user);
  await renderApp({ url: '/sign-in' });
  await completeSignIn();

  await enterText('Имя', ' Дана ');
  await press('Продолжить');

  await waitFor(() =>
    expect(server.getRequests('PATCH /me')[0].body).toEqual({ displayName: 'Дана' }),
  );
});

test('the token is stored only in secure storage', async () => {
  const session = buildSession();
  const app = await renderApp({ session });

  const { device } = await app.restart();

  expect([...device.secureStorage.values.values()].join()).toContain(session.token);
  expect([...device.storage.values.values()].join()).not.toContain(session.token);
});

test('a 401 leads to sign-in and back to the screen', async () => {
  acceptSignIn(server);
  server.fault = 'unauthorized';
  await renderApp({ session: buildSession() });
  await screen.findByText('Вход в Qalada');
  server.fault = 'none';

  await completeSignIn();

  expect(await screen.findByText('Новостей пока нет')).toBeOnTheScreen();
});

test('leaving the sign-in after a 401 returns to the guest state', async () => {
  server.fault = 'unauthorized';
  const { store } = await renderApp({ session: buildSession() });
  await screen.findByText('Вход в Qalada');

  await press('Назад');

  expect(store.getState().session.user).toBeNull();
});

test('offline, no code is requested and a message says why', async () => {
  const app = await renderApp({ url: '/sign-in' });
  await app.setHasNetwork(false);
  await enterText('Электронная почта', 'user@example.com');

  await press('Получить код');

  expect(await screen.findByText(/Это действие станет доступно/)).toBeOnTheScreen();
  expect(server.getRequests('POST /auth/codes')).toEqual([]);
});

describe('a response that arrives after the user has gone back', () => {
  async function openSignIn(session = buildSession()) {
    acceptSignIn(server, session);
    const app = await renderApp({ url: '/profile' });
    await press('Войти по почте');
    return app;
  }

  test('a sent code does not open the code screen', async () => {
    const { httpClient } = await openSignIn();
    const deliverResponse = holdResponse(httpClient, 'POST /auth/codes');
    await enterText('Электронная почта', 'user@example.com');
    await press('Получить код');
    await press('Назад');

    await deliverResponse();

    expect(screen.getByText('Войти по почте')).toBeOnTheScreen();
  });

  test('an accepted code does not sign in', async () => {
    const { httpClient, store } = await openSignIn();
    const deliverResponse = holdResponse(httpClient, 'POST /auth/sessions');
    await completeSignIn();
    await press('Назад');

    await deliverResponse();

    expect(store.getState().session.user).toBeNull();
    expect(screen.getByLabelText('Электронная почта')).toBeOnTheScreen();
  });

  test('a saved name closes no other screen', async () => {
    const { httpClient } = await openSignIn(buildSession({ displayName: '' }));
    server.setReply('PATCH /me', buildSession({ displayName: 'Дана' }).user);
    server.setRows('/me/reviews', []);
    const deliverResponse = holdResponse(httpClient, 'PATCH /me');
    await completeSignIn();
    await enterText('Имя', 'Дана');
    await press('Продолжить');
    await press('Назад');
    await press('Назад');
    await press(/Мои отзывы/);

    await deliverResponse();

    expect(screen.getByRole('heading', { name: 'Мои отзывы' })).toBeOnTheScreen();
  });
});
