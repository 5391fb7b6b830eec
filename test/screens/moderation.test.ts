import { screen } from '@testing-library/react-native';

import { dismissSheet, enterText, press, pressWithoutAwaiting } from '@test/actions';
import { openEditor } from '@test/editorActions';
import { acceptSignIn, buildSession } from '@test/factories/account';
import {
  buildEditorSummary,
  buildModeratedMedia,
  buildModeratedReview,
  EDITOR_SESSION,
} from '@test/factories/editorContent';
import { holdResponse } from '@test/heldResponse';
import { setUpMemoryServer } from '@test/memoryServer';
import { renderApp } from '@test/renderApp';

const server = setUpMemoryServer();

beforeEach(() => {
  acceptSignIn(server, EDITOR_SESSION);
  server.setReply('GET /editor/summary', buildEditorSummary());
});

describe('the home screen', () => {
  test('the moderation count sums pending and reported items', async () => {
    const counts = { pendingMediaCount: 4, reportedMediaCount: 1, reportedReviewCount: 2 };
    server.setReply('GET /editor/summary', buildEditorSummary(counts));

    await openEditor();

    expect(await screen.findByLabelText('Модерация, ждут решения: 7')).toBeOnTheScreen();
  });

  test('the drafts tile opens the list filtered by status', async () => {
    await openEditor();

    await press(/Черновики, в новостях/);

    expect((await server.waitForRequest('GET /editor/news')).query.get('status')).toBe('draft');
  });

  test('a user without the role sees no editor area', async () => {
    acceptSignIn(server);

    await renderApp({ url: '/editor', session: buildSession() });

    expect(await screen.findByText('Страница не найдена')).toBeOnTheScreen();
  });
});

describe('moderation', () => {
  const MEDIA_DECISION = 'PUT /editor/moderation/media/media-1';

  function openMediaQueue(fields = {}) {
    server.setRows('/editor/moderation/media', [buildModeratedMedia(fields)]);
    return openEditor('/moderation');
  }

  test.each([
    ['Опубликовать', {}],
    ['Оставить', { status: 'approved', reportCount: 1 }],
  ])('"%s" approves the item', async (button, fields) => {
    await openMediaQueue(fields);

    await press(button);

    expect((await server.waitForRequest(MEDIA_DECISION)).body).toEqual({ status: 'approved' });
  });

  test.each([
    ['pending', 'Отклонить', 'Отклонить с этой причиной'],
    ['approved', 'Снять', 'Снять с публикации'],
  ])('rejecting a %s item sends the reason', async (status, button, confirmButton) => {
    await openMediaQueue({ status });

    await press(button);
    await press('Реклама');
    await press(confirmButton);

    const { body } = await server.waitForRequest(MEDIA_DECISION);
    expect(body).toEqual({ status: 'rejected', rejectReason: 'Реклама' });
  });

  test('a failed rejection keeps the typed reason', async () => {
    await openMediaQueue();
    await press('Отклонить');
    await enterText('Причина', 'Чужое фото');
    server.fault = 'fail';

    await press('Отклонить с этой причиной');

    await screen.findByText('Попробуйте ещё раз чуть позже.');
    expect(screen.getByDisplayValue('Чужое фото')).toBeOnTheScreen();
  });

  test("a slow rejection does not close the next item's sheet", async () => {
    const items = [
      buildModeratedMedia(),
      buildModeratedMedia({ id: 'media-2', status: 'approved' }),
    ];
    server.setRows('/editor/moderation/media', items);
    const { httpClient } = await openEditor('/moderation');
    const deliverResponse = holdResponse(httpClient, MEDIA_DECISION);
    await press('Отклонить');
    await press('Реклама');
    await pressWithoutAwaiting('Отклонить с этой причиной');
    await dismissSheet();
    await press('Снять');
    await enterText('Причина', 'Чужое фото');

    await deliverResponse();

    expect(screen.getByDisplayValue('Чужое фото')).toBeOnTheScreen();
  });

  test('a converting video cannot be approved', async () => {
    await openMediaQueue({ type: 'video', isConverting: true, fileUrl: null, thumbUrl: null });

    expect(await screen.findByText(/Видео обрабатывается/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Опубликовать' })).toBeDisabled();
  });

  test('a video opens in the player', async () => {
    await openMediaQueue({ type: 'video', durationSec: 12, fileUrl: 'https://example.com/a.mp4' });

    await press('Смотреть видео');

    expect(await screen.findByTestId('video:https://example.com/a.mp4')).toBeOnTheScreen();
  });

  test.each([
    ['Оставить', 'visible'],
    ['Скрыть', 'hidden'],
  ])('"%s" makes a reported review %s', async (button, status) => {
    server.setRows('/editor/moderation/reviews', [buildModeratedReview()]);
    await openEditor('/moderation?queue=reviews');

    await press(button);

    const { body } = await server.waitForRequest('PUT /editor/moderation/reviews/review-1');
    expect(body).toEqual({ status });
  });

  test('an author is suspended after a confirmation', async () => {
    server.setReply('PUT /editor/users/author-1/suspension', {});
    await openMediaQueue();

    await press('Запретить автору публиковать');
    await press('Запретить');

    expect(await screen.findByText('Публикации запрещены')).toBeOnTheScreen();
  });

  test('a suspension is lifted from the list of suspended users', async () => {
    const user = {
      id: 'author-1',
      displayName: 'Данияр',
      isSuspended: true,
      createdAt: '2027-01-01',
    };
    server.setRows('/editor/users', [user]);
    server.setReply('DELETE /editor/users/author-1/suspension', {});
    await openEditor('/suspensions');

    await press(/Данияр/);
    await press('Снять запрет');

    expect(await screen.findByText('Запрет снят')).toBeOnTheScreen();
  });
});
