import { act, screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';

import { uploadQueued } from '@/store/uploadQueue';
import {
  completeSignIn,
  dismissSheet,
  enterText,
  press,
  pressWithoutAwaiting,
  pullToRefresh,
  signInAfterRejection,
} from '@test/actions';
import { acceptSignIn, buildSession } from '@test/factories/account';
import { buildOrganization, buildOrganizationDetail } from '@test/factories/organizations';
import { buildReview } from '@test/factories/reviews';
import { setUpMemoryServer } from '@test/memoryServer';
import { renderApp } from '@test/renderApp';

const server = setUpMemoryServer();
const session = buildSession();

beforeEach(() => {
  acceptSignIn(server);
  server.setReply('GET /me/summary', { favoriteCount: 12, reviewCount: 1 });
  server.setReply('DELETE /auth/sessions/current', {});
  server.setRows('/me/favorites', [buildOrganization()]);
  server.setRows('/organizations', [buildOrganizationDetail()]);
  server.setRows('/me/reviews', [buildReview({ userId: 'user-1', text: 'Мой отзыв' })]);
});

function readStoredText(device) {
  return [...device.storage.values.values(), ...device.secureStorage.values.values()].join();
}

describe('the menu', () => {
  test('a guest signs in on the way to a private list', async () => {
    await renderApp({ url: '/profile' });
    await press('Избранное');

    await completeSignIn();

    expect(await screen.findByText('Шипа')).toBeOnTheScreen();
  });

  test('a user sees their counts and no editor entry', async () => {
    await renderApp({ url: '/profile', session });

    expect(await screen.findByRole('button', { name: '12' })).toHaveTextContent(/Избранное/);
    expect(screen.queryByText('Редакция')).toBeNull();
  });

  test('an editor sees how many items await a decision', async () => {
    const editorSession = buildSession({ role: 'editor' });
    acceptSignIn(server, editorSession);
    server.setReply('GET /editor/summary', {
      pendingMediaCount: 4,
      reportedMediaCount: 1,
      reportedReviewCount: 2,
    });

    await renderApp({ url: '/profile', session: editorSession });

    expect(await screen.findByText('7 на проверке')).toBeOnTheScreen();
  });

  test('the theme survives a restart', async () => {
    const app = await renderApp({ url: '/profile' });
    await press(/Оформление/);
    await press('Тёмное', 'radio');

    await app.restart();

    expect(await screen.findByText('Тёмное')).toBeOnTheScreen();
  });

  test('a language chosen offline is saved to the account on reconnection', async () => {
    server.setReply('PATCH /me', buildSession({ language: 'kk' }).user);
    const app = await renderApp({ url: '/profile', session });
    await app.setHasNetwork(false);
    await press(/Язык/);
    await press('Қазақша', 'radio');

    await app.setHasNetwork(true);

    await waitFor(() =>
      expect(server.getRequests('PATCH /me')[0].body).toEqual({ language: 'kk' }),
    );
  });

  test('a refused language is not sent again when the account reloads', async () => {
    server.setReply('PATCH /me', { code: 'internal_error' }, 500);
    await renderApp({ url: '/profile', session });
    await press(/Язык/);
    await press('Қазақша', 'radio');
    await waitFor(() => expect(server.getRequests('GET /me')).toHaveLength(2));

    await pullToRefresh();

    expect(server.getRequests('PATCH /me')).toHaveLength(1);
  });

  test('a failed change of name keeps the typed name', async () => {
    server.setReply('PATCH /me', { code: 'internal_error' }, 500);
    await renderApp({ url: '/profile', session });
    await press('Изменить имя');
    await enterText('Имя', 'Дана');

    await press('Сохранить');

    await screen.findByText('Попробуйте ещё раз чуть позже.');
    expect(screen.getByDisplayValue('Дана')).toBeOnTheScreen();
  });

  test('a change of name reloads a list of reviews that was already loaded', async () => {
    server.setReply('PATCH /me', { ...session.user, displayName: 'Дана' });
    await renderApp({ url: '/profile', session });
    await press('Мои отзывы');
    await screen.findByText('Мой отзыв');
    await act(async () => router.back());
    server.setRows('/me/reviews', [buildReview({ userId: 'user-1', text: 'После смены имени' })]);

    await press('Изменить имя');
    await enterText('Имя', 'Дана');
    await press('Сохранить');
    await press('Мои отзывы');

    expect(await screen.findByText('После смены имени')).toBeOnTheScreen();
  });

  test("the about screen writes to the server's contact address", async () => {
    server.setReply('GET /config', { contactEmail: 'editors@example.com' });
    const { device } = await renderApp({ url: '/about' });

    await press(/Написать в редакцию/);

    expect(device.links.openedUrls).toEqual(['mailto:editors@example.com']);
  });
});

describe('the lists', () => {
  async function openFavoriteOffline() {
    const app = await renderApp({ url: '/profile', session });
    await waitFor(() =>
      expect(JSON.stringify(app.store.getState().offlineCache)).toContain('getOrganization'),
    );
    await app.restart({ hasNetwork: false });
    await press(/Избранное/);
    await press(/^Шипа/);
  }

  test('an unopened favourite is readable after an offline start', async () => {
    await openFavoriteOffline();

    expect(await screen.findByText('+7 7172 00 00 00')).toBeOnTheScreen();
  });

  test('the reviews of an unopened favourite are announced for the reconnection', async () => {
    server.setRows('/organizations', [
      buildOrganizationDetail({ ratingAverage: '4.0', ratingCount: 1 }),
    ]);

    await openFavoriteOffline();

    expect(await screen.findByText(/Отзывы загрузятся/)).toBeOnTheScreen();
  });

  test('a review is edited from the own list', async () => {
    await renderApp({ url: '/my/reviews', session });

    await press('Изменить отзыв');

    expect(await screen.findByDisplayValue('Мой отзыв')).toBeOnTheScreen();
  });

  test('an unblocked user leaves the list', async () => {
    server.setRows('/me/blocks', [{ id: 'user-2', userId: 'user-2', displayName: 'Данияр' }]);
    await renderApp({ url: '/my/blocks', session });

    await press('Разблокировать');

    expect(await screen.findByText('Вы никого не блокировали')).toBeOnTheScreen();
  });

  test('an unblocking that meets a 401 is completed after the sign-in', async () => {
    server.setRows('/me/blocks', [{ id: 'user-2', userId: 'user-2', displayName: 'Данияр' }]);
    await renderApp({ url: '/my/blocks', session });
    await screen.findByText('Данияр');

    await signInAfterRejection(server, () => pressWithoutAwaiting('Разблокировать'));

    expect(await screen.findByText('Вы никого не блокировали')).toBeOnTheScreen();
  });
});

describe('leaving the account', () => {
  async function signOut() {
    await press('Выйти');
    await press('Выйти из аккаунта');
    await screen.findByText('Войти по почте');
  }

  async function browseAndSignOut() {
    const app = await renderApp({ url: '/profile', session });
    await press(/Мои отзывы/);
    await press('Изменить отзыв');
    await enterText('Текст отзыва', 'Мой черновик');
    await dismissSheet();
    await press('Назад');
    await signOut();
    return app;
  }

  test('no private data stays on the phone', async () => {
    const app = await browseAndSignOut();
    await waitFor(() => expect(app.store.getState().revocationQueue.tokens).toEqual([]));

    const { device } = await app.restart();

    expect(readStoredText(device)).not.toMatch(/user-1|user@example|Айгерим|Мой |Шипа/);
  });

  test("the next account never sees the previous one's data", async () => {
    await browseAndSignOut();
    acceptSignIn(server, buildSession({ id: 'user-3', displayName: 'Дана' }));
    server.setReply('GET /me/summary', { code: 'internal_error' }, 500);
    server.setReply('GET /me/reviews', { code: 'internal_error' }, 500);
    await press('Войти по почте');
    await completeSignIn();
    await screen.findByText('Дана');
    expect(screen.queryByText('12')).toBeNull();

    await press('Мои отзывы');

    await screen.findByText('Что-то пошло не так');
    expect(screen.queryByText('Мой отзыв')).toBeNull();
  });

  test('an offline sign-out revokes the session at the next online start', async () => {
    const app = await renderApp({ url: '/profile', session });
    await app.setHasNetwork(false);
    await signOut();

    await app.restart({ hasNetwork: true });

    await waitFor(() => {
      const [request] = server.getRequests('DELETE /auth/sessions/current');
      expect(request.headers.get('authorization')).toBe(`Bearer ${session.token}`);
    });
  });

  test('sign-out warns about uploads that are still queued', async () => {
    const app = await renderApp({ url: '/profile', session });
    await app.setHasNetwork(false);
    app.store.dispatch(uploadQueued({ id: 'upload-1', userId: 'user-1', rejection: null }));

    await press('Выйти');

    expect(screen.getByText(/1 неотправленный файл будет удалён/)).toBeOnTheScreen();
  });

  test('a failed deletion keeps the account signed in', async () => {
    server.setReply('DELETE /me', { code: 'internal_error' }, 500);
    await renderApp({ url: '/profile', session });
    await press('Удалить аккаунт');

    await press('Удалить навсегда');

    await screen.findByText('Попробуйте ещё раз чуть позже.');
    expect(screen.getByText('user@example.com')).toBeOnTheScreen();
  });
});
