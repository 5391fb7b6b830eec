import { EDITOR_EMAIL } from '../../dev/apiClient';
import type { PreviewApp } from '../fixtures';

import { defineScene } from './scene';

const CSV = [
  'Название;Адрес;Категории;Широта;Долгота;Телефоны;Часы работы',
  'Аптека «Шипа»;проспект Абая, 50;Здоровье > Аптеки;51,16;71,43;+7 7172 00 00 01;пн-пт 9-18',
  'Каток;улица Кенесары, 4;Катки;51,17;71,41;;зимой до заката',
  'Пекарня;улица Кенесары, 8;;71,41;51,17;;',
  ';улица Кенесары, 10;;51,17;71,42;;',
].join('\n');

async function openRates(app: PreviewApp) {
  await app.open('/editor/rates', EDITOR_EMAIL);
  await app.waitForText('Курс не изменился');
}

function findCell(app: PreviewApp, column: string, index: number) {
  return app.page.getByLabel(new RegExp(`^${column}: `)).nth(index);
}

async function openOrganization(app: PreviewApp) {
  const { data } = await app.api.guest.get('/organizations', { params: { q: 'аптека' } });
  await app.open(`/editor/organizations/${data.items[0].id}`, EDITOR_EMAIL);
  await app.waitForText('Передвинуть метку');
}

defineScene('editor-rates', async (app) => {
  await openRates(app);
  await app.press(/^Курс не изменился/, 'checkbox');
  await findCell(app, 'Продажа', 2).fill('407,50');
  await findCell(app, 'Покупка', 1).fill('467,20');
  await app.press('Следующее поле');
  await app.page.keyboard.type('471');
  await app.waitForText('Продажа не может быть ниже покупки.');
});

defineScene('editor-rates-confirmation', async (app) => {
  await openRates(app);
  await findCell(app, 'Покупка', 0).fill('46,75');
  await findCell(app, 'Продажа', 0).fill('470');
  await app.press(/^Сохранить/);
  await app.waitForText('Проверьте курсы');
});

defineScene('editor-rates-outdated', async (app) => {
  await openRates(app);
  await app.press(/^Курс не изменился/, 'checkbox');
  await app.page.clock.setSystemTime(Date.now() + 20 * 60 * 60 * 1000);
  await app.page.reload();
  await app.waitForText(/мог устареть/);
});

defineScene('editor-organizations', async (app) => {
  await app.open('/editor/organizations', EDITOR_EMAIL);
  await app.waitForText(/ · /);
});

defineScene('editor-organization-new', async (app) => {
  await app.open('/editor/organizations/new', EDITOR_EMAIL);
  await app.enterText('Название', 'Аптека «Шипа»');
  await app.enterText('Адрес', 'Абая 999');
  await app.waitForText('Только улица, без дома');
});

defineScene('editor-organization', openOrganization);

defineScene('editor-organization-details', async (app) => {
  await openOrganization(app);
  await app.page.getByText('Удалить организацию').scrollIntoViewIfNeeded();
});

defineScene('editor-organization-hours', async (app) => {
  await app.open('/editor/organizations/new', EDITOR_EMAIL);
  await app.press(/Указать часы работы/);
  await app.enterText('Закрытие', '2');
  await app.press('Добавить перерыв');
  await app.press('Воскресенье', 'checkbox');
});

defineScene('editor-organization-pin', async (app) => {
  await openOrganization(app);
  await app.press('Передвинуть метку');
  await app.waitForText(/перетащите метку/);
});

defineScene('editor-organization-categories', async (app) => {
  await openOrganization(app);
  await app.press('Выбрать категорию');
});

defineScene('editor-organization-tags', async (app) => {
  await openOrganization(app);
  await app.press('Добавить тег');
});

defineScene('editor-categories', async (app) => {
  await app.open('/editor/categories', EDITOR_EMAIL);
  await app.waitForText(/\d\sорганизаци/);
});

defineScene('editor-category', async (app) => {
  await app.open('/editor/categories', EDITOR_EMAIL);
  await app.press(/\d\sорганизаци/);
  await app.waitForText('Родительская категория');
});

defineScene('editor-tags', async (app) => {
  await app.open('/editor/tags', EDITOR_EMAIL);
  await app.press(/\d\sорганизаци/);
  await app.waitForText('Переименовать');
});

defineScene('editor-tags-merge', async (app) => {
  await app.open('/editor/tags', EDITOR_EMAIL);
  await app.press(/\d\sорганизаци/);
  await app.press('Объединить с другим тегом');
  await app.waitForText(/С чем объединить/);
});

defineScene('editor-import-report', async (app) => {
  await app.open('/editor/import', EDITOR_EMAIL);
  const chooser = app.page.waitForEvent('filechooser');
  await app.press('Выбрать файл');
  const file = { name: 'Справочник.csv', mimeType: 'text/csv', buffer: Buffer.from(CSV) };
  await (await chooser).setFiles(file);
  await app.waitForText(/^Строка \d/);
});

defineScene('editor-import-progress', async (app) => {
  await app.overrideResponse(/organization-imports\/running/, {
    id: 'running',
    fileName: 'Справочник.xlsx',
    dryRun: false,
    status: 'running',
    totalRowCount: 5000,
    processedRowCount: 3200,
    createdAt: new Date().toISOString(),
    issues: [],
  });
  await app.open('/editor/import/running', EDITOR_EMAIL);
  await app.waitForText('Идёт загрузка');
});

defineScene('editor-import', async (app) => {
  await app.open('/editor/import', EDITOR_EMAIL);
  await app.waitForText(/Проверен|Здесь появятся/);
});

defineScene('editor-rates-empty', async (app) => {
  await app.overrideResponse(/^\/editor\/office-rates/, { items: [] });
  await app.open('/editor/rates', EDITOR_EMAIL);
  await app.waitForText('Обменников пока нет');
});

defineScene('editor-organizations-empty', async (app) => {
  await app.overrideResponse(/^\/editor\/organizations/, { items: [] });
  await app.open('/editor/organizations', EDITOR_EMAIL);
  await app.waitForText('Организаций пока нет');
});
