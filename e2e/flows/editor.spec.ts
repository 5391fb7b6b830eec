import { EDITOR_EMAIL, USER_EMAIL } from '../../dev/apiClient';
import { SAMPLE_PHOTO } from '../../dev/device/mediaPicker';
import { expect, type PreviewApp, testWithEmptyDatabase as test } from '../fixtures';

const CATEGORY = 'Обмен валют';
const OFFICE = 'Тенге Плюс';
const ARTICLE = 'Открылся новый мост';
const EVENT = 'День открытых дверей';
const CAPTION = 'Закат над рекой';

async function uploadPhotoAsResident(app: PreviewApp) {
  const body = new FormData();
  body.append('caption', CAPTION);
  body.append('file', await (await fetch(SAMPLE_PHOTO.uri)).blob(), SAMPLE_PHOTO.name);
  await (await app.api.signIn(USER_EMAIL)).post('/media', body);
}

async function returnToEditorHome(app: PreviewApp) {
  await app.press('Назад');
  await app.waitForText('ждут решения');
}

/** Waits for the list that follows a saved form to show the record `name`. */
async function waitForRow(app: PreviewApp, name: string) {
  await expect(app.page.getByRole('searchbox').filter({ visible: true })).toBeVisible();
  await app.waitForText(name);
}

test('a guest sees everything that an editor adds to an empty city', async ({ app, page }) => {
  test.slow();
  await app.api.reset();
  await uploadPhotoAsResident(app);
  await app.open('/profile');

  await test.step('the editor signs in', async () => {
    await app.press('Войти');
    await app.enterText('Электронная почта', EDITOR_EMAIL);
    await app.press('Получить код');
    await app.waitForText('Введите код из письма');
    await app.enterText('Код из письма', await app.api.getLatestCode());
    await app.enterText('Имя', 'Айгерим');
    await app.press('Продолжить');
    await app.press(/^Редакция/);
  });

  await test.step('the editor creates a category', async () => {
    await app.press('Категории');
    await app.press('Добавить категорию');
    await app.enterText('Название на русском', CATEGORY);
    await app.enterText('Название на казахском', 'Валюта айырбастау');
    await app.press('Сохранить');
    await waitForRow(app, CATEGORY);
    await returnToEditorHome(app);
  });

  await test.step('the editor creates an exchange office', async () => {
    await app.press('Организации');
    await app.press('Добавить организацию');
    await app.enterText('Название', OFFICE);
    await app.enterText('Адрес', 'проспект Абая, 5');
    await app.press('Указать на карте');
    await page.getByTestId('map').click();
    await app.press('Готово');
    await app.press('Выбрать категорию');
    await app.press(CATEGORY, 'radio');
    await app.press('Обменный пункт', 'switch');
    await app.press('Сохранить');
    await waitForRow(app, OFFICE);
    await returnToEditorHome(app);
  });

  await test.step("the editor enters the office's rates", async () => {
    await app.press(/^Курсы, /);
    await app.enterText(`Покупка: ${OFFICE}`, '467,50');
    await app.enterText(`Продажа: ${OFFICE}`, '469,90');
    await app.press(/^Сохранить/);
    await app.waitForText('Сохранён 1 курс');
    await returnToEditorHome(app);
  });

  await test.step('the editor publishes a news item', async () => {
    await app.press(/^Новости$/);
    await app.press('Написать новость');
    await app.enterText('Заголовок', ARTICLE);
    await app.enterText('Текст', 'Движение уже **запущено**.');
    await app.press('Опубликовать');
    await waitForRow(app, ARTICLE);
    await returnToEditorHome(app);
  });

  await test.step('the editor publishes an event at the office', async () => {
    await app.press(/^Афиша$/);
    await app.press('Добавить событие');
    await app.enterText('Название', EVENT);
    await app.press(/^Категория/);
    await app.press('Встреча', 'radio');
    await app.press(/^Начало, дата/);
    await app.press('Выбрать из справочника');
    await app.press(OFFICE);
    await app.press('Опубликовать');
    await waitForRow(app, EVENT);
    await returnToEditorHome(app);
  });

  await test.step('the editor approves the photo', async () => {
    await app.press('Модерация, ждут решения: 1');
    await app.press(/^Опубликовать$/);
    await app.waitForText('Всё проверено');
  });

  await test.step('a guest sees each of them', async () => {
    await page.evaluate(() => localStorage.clear());
    await app.open('/profile');
    await app.waitForText('Войти');

    await app.press('Справочник', 'tab');
    await app.press(CATEGORY);
    await app.waitForText(OFFICE);

    await app.open('/rates');
    await app.waitForText(OFFICE);
    await app.waitForText('469,90');

    await app.press('Афиша', 'tab');
    await app.waitForText(EVENT);

    await app.press('Новости', 'tab');
    await app.waitForText(ARTICLE);

    await app.press('Фото и видео жителей');
    await app.press(CAPTION);
    await app.waitForText(CAPTION);
  });
});
