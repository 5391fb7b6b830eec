import { act, screen, waitFor } from '@testing-library/react-native';

import { endSession } from '@/store/sessionThunks';
import { completeSignIn, enterText, press } from '@test/actions';
import { openEditor } from '@test/editorActions';
import { acceptSignIn, buildSession } from '@test/factories/account';
import {
  buildEditorArticle,
  buildEditorSummary,
  EDITOR_SESSION,
} from '@test/factories/editorContent';
import { setUpMemoryServer } from '@test/memoryServer';

const server = setUpMemoryServer();

beforeEach(() => {
  acceptSignIn(server, EDITOR_SESSION);
  server.setReply('GET /editor/summary', buildEditorSummary());
  server.setRows('/editor/news', [buildEditorArticle()]);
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
