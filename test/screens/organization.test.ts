import { FlashList } from '@shopify/flash-list';
import { act, screen, waitFor } from '@testing-library/react-native';

import {
  completeSignIn,
  dismissSheet,
  enterText,
  press,
  pressWithoutAwaiting,
  signInAfterRejection,
} from '@test/actions';
import { acceptSignIn, buildSession } from '@test/factories/account';
import { buildOrganizationDetail } from '@test/factories/organizations';
import { buildReview } from '@test/factories/reviews';
import { holdResponse } from '@test/heldResponse';
import { setUpMemoryServer } from '@test/memoryServer';
import { renderApp } from '@test/renderApp';

const URL = '/organizations/organization-1';
const server = setUpMemoryServer();
const session = buildSession();

function setOrganization(fields = {}) {
  server.setRows('/organizations', [buildOrganizationDetail(fields)]);
}

beforeEach(() => {
  acceptSignIn(server);
  setOrganization();
  server.setRows(`${URL}/reviews`, []);
  server.setRows('/me/reviews', []);
});

describe('the details', () => {
  test('a single phone is called at once', async () => {
    const { device } = await renderApp({ url: URL });

    await press('Позвонить');

    expect(device.links.openedUrls).toEqual(['tel:+77172000000']);
  });

  test('several phones are offered as a choice', async () => {
    setOrganization({ phones: ['+77172000000', '+77011234567'] });
    const { device } = await renderApp({ url: URL });

    await press('Позвонить');
    await press('+7 701 123 45 67');

    expect(device.links.openedUrls).toEqual(['tel:+77011234567']);
  });

  test('the website opens', async () => {
    setOrganization({ website: 'https://example.com/' });
    const { device } = await renderApp({ url: URL });

    await press('example.com', 'link');

    expect(device.links.openedUrls).toEqual(['https://example.com/']);
  });

  test('the address is copied', async () => {
    const { device } = await renderApp({ url: URL });

    await press(/Скопировать адрес/);

    expect(device.links.copiedTexts).toEqual(['проспект Абая, 50']);
  });

  test('sharing sends the link to the public page', async () => {
    const { device } = await renderApp({ url: URL });

    await press('Поделиться');

    expect(device.links.sharedUrls).toEqual([expect.stringContaining(`/share${URL}`)]);
  });

  test("today's hours expand to the week", async () => {
    const hours = [0, 1, 2, 3, 4].map((day) => ({ day, open: '09:00', close: '18:00' }));
    setOrganization({ hours });
    await renderApp({ url: URL });

    await press(/Сегодня/);

    expect(screen.getByText('Пн–Пт')).toBeOnTheScreen();
  });

  test('an archived organization says so and takes no reviews', async () => {
    setOrganization({ isArchived: true });
    await renderApp({ url: URL });

    expect(await screen.findByText(/Организация в архиве/)).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /отзыв/i })).toBeNull();
  });

  test('a deleted organization is not found', async () => {
    await renderApp({ url: '/organizations/deleted' });

    expect(await screen.findByText('Страница не найдена')).toBeOnTheScreen();
  });

  test('a viewed organization and its reviews are readable after an offline start', async () => {
    server.setRows(`${URL}/reviews`, [buildReview({ text: 'Удобно' })]);
    const app = await renderApp({ url: URL });
    await screen.findByText('Удобно');

    await app.restart({ hasNetwork: false });

    expect(await screen.findByText(/Нет сети/)).toBeOnTheScreen();
    expect(screen.getByText('Удобно')).toBeOnTheScreen();
  });
});

describe('the favourite', () => {
  test('it shows before the server answers', async () => {
    await renderApp({ url: URL, session });
    await screen.findByText('В избранное');
    server.fault = 'delay';

    await press('В избранное');

    expect(screen.getByText('В избранном')).toBeOnTheScreen();
  });

  test('it is rolled back after a failure', async () => {
    server.setReply('PUT /me/favorites/organization-1', { code: 'internal_error' }, 500);
    await renderApp({ url: URL, session });

    await press('В избранное');

    await screen.findByText('Попробуйте ещё раз чуть позже.');
    expect(await screen.findByText('В избранное')).toBeOnTheScreen();
  });

  test('it is saved after a guest signs in', async () => {
    server.setReply('PUT /me/favorites/organization-1', {});
    await renderApp({ url: URL });
    await press('В избранное');

    await completeSignIn();

    await waitFor(() =>
      expect(server.getRequests('PUT /me/favorites/organization-1')).toHaveLength(1),
    );
  });

  test('it is saved after the sign-in that a 401 opened', async () => {
    server.setReply('PUT /me/favorites/organization-1', {});
    await renderApp({ url: URL, session });
    await screen.findByText('В избранное');

    await signInAfterRejection(server, () => press('В избранное'));

    await waitFor(() =>
      expect(server.getRequests('PUT /me/favorites/organization-1')).toHaveLength(2),
    );
  });

  test('it is dropped when another account signs in after a 401', async () => {
    await renderApp({ url: URL, session });
    await screen.findByText('В избранное');
    acceptSignIn(server, buildSession({ id: 'user-3' }));

    await signInAfterRejection(server, () => press('В избранное'));

    await screen.findByText('В избранное');
    expect(server.getRequests('PUT /me/favorites/organization-1')).toHaveLength(1);
  });
});

describe('writing a review', () => {
  async function typeReview(text = 'Быстро обслужили') {
    const app = await renderApp({ url: URL, session });
    await press('Отзыв');
    await press('Оценка 4 из 5', 'radio');
    await enterText('Текст отзыва', text);
    return app;
  }

  test('a guest signs in and lands in the form with their stored review', async () => {
    server.setRows('/me/reviews', [buildReview({ userId: 'user-1', text: 'Прежний текст' })]);
    await renderApp({ url: URL });
    await press('Отзыв');

    await completeSignIn();

    expect(await screen.findByDisplayValue('Прежний текст')).toBeOnTheScreen();
  });

  test('stars are required', async () => {
    await renderApp({ url: URL, session });
    await press('Отзыв');

    await press('Сохранить отзыв');

    expect(screen.getByText('Поставьте оценку от 1 до 5.')).toBeOnTheScreen();
  });

  test.each([
    [1000, 'Отзыв сохранён'],
    [1001, 'Не больше 1000 символов.'],
  ])('a text of %d characters gives "%s"', async (length, expected) => {
    server.setReply('POST /reviews', buildReview());
    await typeReview('а'.repeat(length));

    await press('Сохранить отзыв');

    expect(await screen.findByText(expected)).toBeOnTheScreen();
  });

  test("a refused save shows the server's message and keeps the text", async () => {
    server.setReply('POST /reviews', { code: 'suspended', message: 'Публикация закрыта.' }, 403);
    await typeReview();

    await press('Сохранить отзыв');

    expect(await screen.findByText('Публикация закрыта.')).toBeOnTheScreen();
    expect(screen.getByDisplayValue('Быстро обслужили')).toBeOnTheScreen();
  });

  test('the text survives a closed sheet', async () => {
    await typeReview();
    await dismissSheet();
    expect(screen.queryByLabelText('Текст отзыва')).toBeNull();

    await press('Отзыв');

    expect(screen.getByDisplayValue('Быстро обслужили')).toBeOnTheScreen();
  });

  test('text typed in the reopened sheet survives the end of a slow save', async () => {
    server.setReply('POST /reviews', buildReview());
    const { httpClient } = await typeReview();
    const deliverResponse = holdResponse(httpClient, 'POST /reviews');
    await pressWithoutAwaiting('Сохранить отзыв');
    await dismissSheet();
    await press('Отзыв');
    await enterText('Текст отзыва', 'Быстро и вежливо');

    await deliverResponse();

    expect(screen.getByDisplayValue('Быстро и вежливо')).toBeOnTheScreen();
  });

  test('the text survives a restart', async () => {
    const app = await typeReview();

    await app.restart();
    await press('Отзыв');

    expect(await screen.findByDisplayValue('Быстро обслужили')).toBeOnTheScreen();
  });

  test.each([
    ['the same account keeps', 'user-1', 'Быстро обслужили'],
    ['another account does not see', 'user-3', ''],
  ])('after a 401 %s the text', async (_name, id, expected) => {
    await typeReview();
    server.fault = 'unauthorized';
    await press('Сохранить отзыв');
    await screen.findByText('Вход в Qalada');
    server.fault = 'none';
    acceptSignIn(server, buildSession({ id }));

    await completeSignIn();
    if (!expected) await press('Отзыв');

    expect(await screen.findByLabelText('Текст отзыва')).toHaveDisplayValue(expected);
  });
});

describe('reading reviews', () => {
  test('a hidden review is shown to its author with its status', async () => {
    server.setRows('/me/reviews', [buildReview({ userId: 'user-1', status: 'hidden' })]);

    await renderApp({ url: URL, session });

    expect(await screen.findByText(/Отзыв скрыт редакцией/)).toBeOnTheScreen();
  });

  test('a guest signs in, confirms and reports a review', async () => {
    server.setRows(`${URL}/reviews`, [buildReview()]);
    server.setReply('POST /reviews/review-1/reports', {});
    await renderApp({ url: URL });
    await press(/Действия с отзывом/);
    await press('Пожаловаться на отзыв');

    await completeSignIn();
    await press('Отправить жалобу');

    expect(await screen.findByText('Жалоба отправлена')).toBeOnTheScreen();
  });

  test('a 401 leads to sign-in and back to the confirmation', async () => {
    server.setRows(`${URL}/reviews`, [buildReview()]);
    await renderApp({ url: URL, session });
    await press(/Действия с отзывом/);
    await press('Заблокировать автора');

    await signInAfterRejection(server, () => press('Заблокировать'));

    expect(await screen.findByText('Заблокировать автора?')).toBeOnTheScreen();
  });

  test('the full list loads its next page at the end', async () => {
    const reviews = Array.from({ length: 25 }, (_, index) =>
      buildReview({ id: `review-${index}` }),
    );
    server.setRows(`${URL}/reviews`, reviews);
    await renderApp({ url: URL });
    await press('Все отзывы');

    await act(async () => screen.UNSAFE_getByType(FlashList).props.onEndReached());

    await waitFor(() => expect(screen.UNSAFE_getByType(FlashList).props.data).toHaveLength(25));
  });
});
