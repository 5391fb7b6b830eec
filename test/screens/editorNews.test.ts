import { act, fireEvent, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { Keyboard } from 'react-native';

import { enterText, press, pressWithoutAwaiting } from '@test/actions';
import { openEditor } from '@test/editorActions';
import { acceptSignIn } from '@test/factories/account';
import {
  buildEditorArticle,
  buildEditorSummary,
  EDITOR_SESSION,
} from '@test/factories/editorContent';
import { holdResponse } from '@test/heldResponse';
import { setUpMemoryServer } from '@test/memoryServer';

const server = setUpMemoryServer();

beforeEach(() => {
  acceptSignIn(server, EDITOR_SESSION);
  server.setReply('GET /editor/summary', buildEditorSummary());
  server.setRows('/editor/news', [buildEditorArticle()]);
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
    const deliverResponse = holdResponse(httpClient, 'PUT /editor/news/article-1');
    await pressWithoutAwaiting('Сохранить');
    await act(async () => router.back());
    await press('Написать новость');

    await deliverResponse();

    await screen.findByText('Сохранено');
    expect(screen.getByText('Создание новости')).toBeOnTheScreen();
  });

  test('the form takes no input during a save, which would discard it', async () => {
    await openEditor('/news/article-1');
    await screen.findByLabelText('Заголовок');
    const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss').mockClear();
    server.fault = 'delay';
    await pressWithoutAwaiting('Сохранить');
    await server.waitForRequest('PUT /editor/news/article-1');

    await press('Казахстан', 'tab');

    expect(screen.getByRole('tab', { name: 'Казахстан' })).not.toBeSelected();
    expect(dismissKeyboard).toHaveBeenCalled();
  });

  test('the form takes input again after a failed save', async () => {
    await openEditor('/news/article-1');
    await screen.findByLabelText('Заголовок');
    server.fault = 'fail';
    await press('Сохранить');
    await screen.findByText('Попробуйте ещё раз чуть позже.');

    await press('Казахстан', 'tab');

    expect(screen.getByRole('tab', { name: 'Казахстан' })).toBeSelected();
  });

  test('deleting needs a confirmation', async () => {
    await openEditor('/news/article-1');
    await press('Удалить новость');
    expect(server.getRequests('DELETE /editor/news/article-1')).toEqual([]);

    await press('Удалить');

    await server.waitForRequest('DELETE /editor/news/article-1');
  });
});
