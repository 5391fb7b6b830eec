import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';

import { endSession } from '@/store/sessionThunks';
import { completeSignIn, enterText, press } from '@test/actions';
import { openEditor } from '@test/editorActions';
import { acceptSignIn, buildSession } from '@test/factories/account';
import {
  buildEditorArticle,
  buildEditorEvent,
  buildEditorSummary,
  EDITOR_SESSION,
} from '@test/factories/editorContent';
import { setUpMemoryServer } from '@test/memoryServer';

const server = setUpMemoryServer();

beforeEach(() => {
  acceptSignIn(server, EDITOR_SESSION);
  server.setReply('GET /editor/summary', buildEditorSummary());
  server.setRows('/editor/news', [buildEditorArticle()]);
  server.setRows('/editor/events', [buildEditorEvent()]);
});

describe('the news list', () => {
  test('typed text becomes the search query', async () => {
    await openEditor('/news');

    await enterText('Найти по заголовку', ' мост ');

    expect((await server.waitForRequest('GET /editor/news', 2)).query.get('q')).toBe('мост');
  });

  test('a published item with a future time is shown as scheduled', async () => {
    server.setRows('/editor/news', [buildEditorArticle({ publishedAt: '2099-01-01T00:00:00Z' })]);

    await openEditor('/news');

    expect(await screen.findByText('Запланировано')).toBeOnTheScreen();
  });
});

describe('the news form', () => {
  test.each([
    ['Опубликовать', 'published'],
    ['Черновик', 'draft'],
  ])('"%s" creates an item with the status %s', async (button, status) => {
    await openEditor('/news/new');
    await enterText('Заголовок', 'Новый\nпарк ');

    await press(button);

    expect((await server.waitForRequest('POST /editor/news')).body).toMatchObject({
      title: 'Новый парк',
      publishedAt: null,
      status,
    });
  });

  test('an empty title is reported under its field and nothing is sent', async () => {
    await openEditor('/news/new');

    await press('Опубликовать');

    expect(await screen.findByText('Заполните это поле.')).toBeOnTheScreen();
    expect(server.getRequests('POST /editor/news')).toEqual([]);
  });

  test('a picked date and time are sent as city time', async () => {
    await openEditor('/news/new');
    await enterText('Заголовок', 'Анонс');
    await press(/Время публикации, дата/);
    await enterText('date picker', '2099-03-01');
    await press(/Время публикации, время/);
    await enterText('time picker', '02:30');

    await press('Запланировать');

    const { body } = await server.waitForRequest('POST /editor/news');
    expect(body.publishedAt).toBe('2099-02-28T21:30:00.000Z');
  });

  test('the URL of an uploaded cover is saved with the item', async () => {
    server.setReply('POST /editor/images', { url: 'https://example.com/cover.jpg' }, 201);
    await openEditor('/news/article-1');
    await press('Добавить обложку');
    await screen.findByLabelText('Заменить обложку');

    await press('Сохранить');

    const { body } = await server.waitForRequest('PUT /editor/news/article-1');
    expect(body.coverUrl).toBe('https://example.com/cover.jpg');
  });

  test('the toolbar formats the selected text', async () => {
    await openEditor('/news/article-1');
    const nativeEvent = { selection: { start: 0, end: 8 } };
    fireEvent(await screen.findByLabelText('Текст'), 'selectionChange', { nativeEvent });

    await press('Полужирный');

    expect(await screen.findByDisplayValue('**Движение** уже запущено.')).toBeOnTheScreen();
  });

  test('the preview renders the Markdown', async () => {
    await openEditor('/news/new');
    await enterText('Текст', '## Подробности');

    await press('Предпросмотр');

    expect(await screen.findByText('Подробности')).toBeOnTheScreen();
  });

  test('a save that ends after the editor has left closes no other screen', async () => {
    const { httpClient } = await openEditor('/news');
    await press(/Открылся новый мост/);
    await screen.findByLabelText('Заголовок');
    let releaseRequest;
    const released = new Promise((resolve) => (releaseRequest = resolve));
    httpClient.interceptors.request.use((config) => released.then(() => config));
    fireEvent.press(screen.getByRole('button', { name: 'Сохранить' }));
    await act(async () => router.back());
    await press('Написать новость');

    releaseRequest();

    await screen.findByText('Сохранено');
    expect(screen.getByText('Создание новости')).toBeOnTheScreen();
  });

  test('deleting needs a confirmation', async () => {
    await openEditor('/news/article-1');
    await press('Удалить новость');
    expect(server.getRequests('DELETE /editor/news/article-1')).toEqual([]);

    await press('Удалить');

    await server.waitForRequest('DELETE /editor/news/article-1');
  });
});

describe('an unsent form', () => {
  let app;

  beforeEach(async () => {
    app = await openEditor('/news/new');
    await enterText('Заголовок', 'Начатая новость');
  });

  test('it is restored with a note after an offline restart', async () => {
    await app.restart({ hasNetwork: false });

    expect(await screen.findByDisplayValue('Начатая новость')).toBeOnTheScreen();
    expect(screen.getByText(/Мы восстановили/)).toBeOnTheScreen();
  });

  test('discarding empties the form', async () => {
    await app.restart();

    await press('Сбросить мои изменения');
    await press('Сбросить');

    await waitFor(() => expect(screen.getByLabelText('Заголовок')).toHaveDisplayValue(''));
    expect(screen.queryByText(/Мы восстановили/)).toBeNull();
  });

  test('it survives a 401 and the sign-in', async () => {
    server.fault = 'unauthorized';
    await press('Опубликовать');
    await screen.findByLabelText('Электронная почта');
    server.fault = 'none';

    await completeSignIn();
    await press('Опубликовать');

    expect((await server.waitForRequest('POST /editor/news', 2)).body.title).toBe(
      'Начатая новость',
    );
  });

  test.each([
    [EDITOR_SESSION.user.id, 'Начатая новость'],
    ['editor-2', ''],
  ])('after a declined sign-in, the account %s finds the title "%s"', async (id, expectedTitle) => {
    server.fault = 'unauthorized';
    await press('Опубликовать');
    await screen.findByLabelText('Электронная почта');
    await press('Назад');
    server.fault = 'none';
    acceptSignIn(server, buildSession({ id, role: 'editor' }));

    await press('Войти');
    await completeSignIn();
    await waitFor(() => expect(app.store.getState().session.user?.id).toBe(id));

    await app.restart();
    expect(await screen.findByLabelText('Заголовок')).toHaveDisplayValue(expectedTitle);
  });

  test('it is gone after a successful save', async () => {
    await press('Опубликовать');
    await screen.findByText('Опубликовано');

    await app.restart();

    expect(await screen.findByLabelText('Заголовок')).toHaveDisplayValue('');
  });

  test('the next account does not see it', async () => {
    await act(async () => app.store.dispatch(endSession()));

    await app.restart({ session: buildSession({ id: 'editor-2', role: 'editor' }) });

    expect(await screen.findByLabelText('Заголовок')).toHaveDisplayValue('');
  });
});

describe('a conflicting edit', () => {
  const UPDATE = 'PUT /editor/news/article-1';
  let app;

  beforeEach(async () => {
    app = await openEditor('/news/article-1');
    await enterText('Заголовок', 'Мой заголовок');
    const newerArticle = buildEditorArticle({
      title: 'Их заголовок',
      bodyMd: 'Их текст',
      version: 2,
    });
    server.setRows('/editor/news', [newerArticle]);
    server.setReply(UPDATE, { code: 'version_conflict', message: 'Конфликт' }, 409);
    await press('Сохранить');
    await screen.findByText(/уже изменил другой редактор/);
  });

  test('the typed text stays and saving is unavailable', () => {
    expect(screen.getByDisplayValue('Мой заголовок')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Сохранить' })).toBeNull();
  });

  test('it is still reported after more typing and a restart', async () => {
    await enterText('Заголовок', 'Мой второй заголовок');

    await app.restart();

    expect(await screen.findByText(/уже изменил другой редактор/)).toBeOnTheScreen();
  });

  test('keeping my version sends my fields over the newer record', async () => {
    await press('Оставить мой вариант');
    await press('Сохранить');

    expect((await server.waitForRequest(UPDATE, 2)).body).toMatchObject({
      title: 'Мой заголовок',
      bodyMd: 'Их текст',
      version: 2,
    });
  });

  test('discarding shows the newer record', async () => {
    await press('Сбросить мои изменения');
    await press('Сбросить');

    expect(await screen.findByDisplayValue('Их заголовок')).toBeOnTheScreen();
    expect(await screen.findByRole('button', { name: 'Сохранить' })).toBeOnTheScreen();
  });
});

describe('the event form', () => {
  const UPDATE = 'PUT /editor/events/event-1';

  test('a new event needs a title, a category, a start and a venue', async () => {
    await openEditor('/events/new');

    await press('Опубликовать');

    expect(await screen.findAllByText('Заполните это поле.')).toHaveLength(4);
  });

  test('choosing an organization links it and names the venue', async () => {
    server.setRows('/organizations', [{ id: 'hall', name: 'Филармония', address: 'Абая, 5' }]);
    await openEditor('/events/event-1');
    await press('Выбрать из справочника');
    await press(/Филармония/);

    await press('Сохранить');

    const { body } = await server.waitForRequest(UPDATE);
    expect(body).toMatchObject({ organizationId: 'hall', venueText: 'Филармония' });
  });

  test('a pin is sent as the position of a free-text venue', async () => {
    const { device } = await openEditor('/events/event-1');
    await press('Отметить на карте');
    await screen.findByTestId('map');
    await act(async () => device.map.pressAt({ lat: 51.16, lng: 71.42 }));
    await press('Готово');

    await press('Сохранить');

    expect((await server.waitForRequest(UPDATE)).body).toMatchObject({ lat: 51.16, lng: 71.42 });
  });

  test('cancelling saves the event with the cancelled status', async () => {
    await openEditor('/events/event-1');

    await press('Статус');
    await press('Отменить событие');

    expect((await server.waitForRequest(UPDATE)).body).toMatchObject({
      status: 'cancelled',
      version: 1,
    });
  });

  test("the server's field error appears under its field", async () => {
    const fields = { endsAt: 'Окончание должно быть позже начала.' };
    server.setReply(UPDATE, { code: 'invalid_input', fields }, 422);
    await openEditor('/events/event-1');

    await press('Сохранить');

    expect(await screen.findByText(fields.endsAt)).toBeOnTheScreen();
  });
});
