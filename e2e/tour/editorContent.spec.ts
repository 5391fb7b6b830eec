import { EDITOR_EMAIL } from '../../dev/apiClient';
import { buildModeratedMedia, buildModeratedReview } from '../../test/factories/editorContent';
import type { PreviewApp } from '../fixtures';

import { defineScene } from './scene';

async function openFirstRecord(app: PreviewApp, resource: 'news' | 'events') {
  const editor = await app.api.signIn(EDITOR_EMAIL);
  const { data } = await editor.get(`/editor/${resource}?status=published`);
  const path = `/editor/${resource}/${data.items[0].id}`;
  await app.open(path, EDITOR_EMAIL);
  await app.waitForText(/^Статус$/);
  return { editor, path };
}

async function scrollToText(app: PreviewApp, text: string) {
  await app.page.getByText(text, { exact: true }).evaluate((element) => element.scrollIntoView());
}

for (const [name, path, text] of [
  ['home', '', 'ждут решения'],
  ['news-list', '/news', /^Опубликовано$/],
  ['news-new', '/news/new', 'Заголовок'],
  ['events-list', '/events', /^Опубликовано$/],
  ['moderation-media', '/moderation', /^Отклонить$/],
  ['suspensions-empty', '/suspensions', 'Запретов нет'],
] as const) {
  defineScene(`editor-${name}`, async (app) => {
    await app.open(`/editor${path}`, EDITOR_EMAIL);
    await app.waitForText(text);
  });
}

defineScene('editor-news-preview', async (app) => {
  await openFirstRecord(app, 'news');
  await app.press('Предпросмотр');
});

defineScene('editor-news-schedule', async (app) => {
  await openFirstRecord(app, 'news');
  await scrollToText(app, 'Обложка');
});

defineScene('editor-news-conflict', async (app) => {
  const { editor, path } = await openFirstRecord(app, 'news');
  await app.enterText('Заголовок', 'Заголовок, который ещё не сохранён');
  await editor.put(path, (await editor.get(path)).data);
  await app.press('Сохранить');
  await app.waitForText('Оставить мой вариант');
});

defineScene('editor-event-errors', async (app) => {
  await app.open('/editor/events/new', EDITOR_EMAIL);
  await app.enterText('Название', 'Вечер джаза');
  await app.page.reload();
  await app.waitForText(/Мы восстановили/);
  await app.press('Опубликовать');
});

defineScene('editor-event-status', async (app) => {
  await openFirstRecord(app, 'events');
  await app.press(/^Статус$/);
});

defineScene('editor-event-pin', async (app) => {
  await app.open('/editor/events/new', EDITOR_EMAIL);
  await app.press('Отметить на карте');
  await app.page.getByTestId('map').click();
  await app.press('Готово');
  await scrollToText(app, 'Место');
});

defineScene('editor-event-venue', async (app) => {
  await app.open('/editor/events/new', EDITOR_EMAIL);
  await app.press('Выбрать из справочника');
});

defineScene('editor-moderation-reject', async (app) => {
  await app.open('/editor/moderation', EDITOR_EMAIL);
  await app.press('Отклонить');
  await app.press('Реклама');
});

defineScene('editor-moderation-viewer', async (app) => {
  await app.open('/editor/moderation', EDITOR_EMAIL);
  await app.press('Открыть фото целиком');
});

defineScene('editor-moderation-converting', async (app) => {
  const item = buildModeratedMedia({ type: 'video', isConverting: true, fileUrl: null });
  await app.overrideResponse(/^\/editor\/moderation\/media/, { items: [item] });
  await app.open('/editor/moderation', EDITOR_EMAIL);
  await app.waitForText(/Видео обрабатывается/);
});

defineScene('editor-moderation-reviews', async (app) => {
  const items = [
    buildModeratedReview({ text: 'Ждали заказ сорок минут, а потом оказалось, что его потеряли.' }),
    buildModeratedReview({ id: 'review-2', isAuthorSuspended: true, reportCount: 12 }),
  ];
  await app.overrideResponse(/^\/editor\/moderation\/reviews/, { items });
  await app.open('/editor/moderation?queue=reviews', EDITOR_EMAIL);
  await app.waitForText('3 жалобы');
});
