import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { EDITOR_EMAIL, USER_EMAIL } from '@dev/apiClient';
import { enterText, press } from '@test/actions';
import { setUpRealApi } from '@test/realApi';
import { renderApp } from '@test/renderApp';

const api = setUpRealApi();
const POSITION = { lat: 51.13, lng: 71.43 };
let editor;

beforeEach(async () => {
  editor = await api.signIn(EDITOR_EMAIL);
});

async function openEditor(path: string) {
  const session = await api.createSession(EDITOR_EMAIL);
  return renderApp({ url: `/editor/${path}`, apiUrl: api.url, session });
}

async function createRecord(resource: string, fields: object) {
  return (await editor.post(`/editor/${resource}`, fields)).data;
}

function createOrganization(fields = {}) {
  return createRecord('organizations', {
    name: 'Шипа',
    address: 'Абая, 5',
    ...POSITION,
    ...fields,
  });
}

async function listRecords(resource: string) {
  return (await editor.get(`/editor/${resource}`)).data.items;
}

async function saveForm() {
  await press('Сохранить');
  await screen.findByText('Сохранено');
}

describe('organizations', () => {
  test('every field of the form is stored', async () => {
    const category = await createRecord('categories', { nameRu: 'Обменники', nameKk: 'Айырбас' });
    const { device } = await openEditor('organizations/new');
    await enterText('Название', 'Самал');
    await enterText('Адрес', 'Абая, 5');
    await screen.findByText(/Адреса города ещё не загружены/);
    await press('Указать на карте');
    await act(async () => device.map.pressAt({ lat: 51.1, lng: 71.4 }));
    await act(async () => device.map.dragMarkerTo(POSITION));
    await press('Готово');
    await press('Выбрать категорию');
    await press('Обменники', 'radio');
    await press('Добавить тег');
    await enterText('Найти или создать тег', 'парковка');
    await press('Готово');
    await enterText('Телефон 1', '8 701 000 00 01');
    await enterText('Сайт', 'example.kz');
    await press(/Указать часы работы/);
    await enterText('Закрытие', '2');
    await press('Воскресенье', 'checkbox');
    await press('Готово');
    await act(async () => fireEvent(screen.getByLabelText('Обменный пункт'), 'valueChange', true));

    await saveForm();

    const [{ id }] = await listRecords('organizations');
    expect((await api.guest.get(`/organizations/${id}`)).data).toMatchObject({
      name: 'Самал',
      ...POSITION,
      categoryIds: [category.id],
      tags: ['парковка'],
      phones: ['+77010000001'],
      website: expect.stringContaining('https://example.kz'),
      hours: [0, 1, 2, 3, 4, 5].map((day) => ({ day, open: '09:00', close: '02:00' })),
      isExchangeOffice: true,
    });
  });

  test('a form without a pin says so', async () => {
    await openEditor('organizations/new');

    await press('Сохранить');

    expect(await screen.findByText(/Выберите адрес из подсказок/)).toBeOnTheScreen();
  });

  test("the server's error appears under an invalid phone", async () => {
    const { id } = await createOrganization({ phones: ['103'] });
    await openEditor(`organizations/${id}`);
    await press('Добавить телефон');
    await enterText('Телефон 2', '12');

    await press('Сохранить');

    expect(await screen.findByText(/Укажите номер с кодом города/)).toBeOnTheScreen();
  });

  test('an organization moves to the archive and back', async () => {
    await createOrganization();
    await openEditor('organizations');
    await press(/Шипа/);
    await press('Перенести в архив');
    await press('В архив');
    await screen.findByText('Организаций пока нет');

    await press('В архиве');
    await press(/Шипа/);
    await press('Вернуть в справочник');

    await screen.findByText('Организация снова в справочнике');
    expect(await listRecords('organizations')).toHaveLength(1);
  });

  test('deleting a favourite organization shows the refusal', async () => {
    const { id } = await createOrganization();
    const user = await api.signIn(USER_EMAIL);
    await user.put(`/me/favorites/${id}`);
    await openEditor(`organizations/${id}`);

    await press('Удалить организацию');
    await press('Удалить');

    expect(await screen.findByText(/Перенесите её в архив/)).toBeOnTheScreen();
  });
});

describe('categories', () => {
  test('a new category is stored with its parent and icon, and joins the list', async () => {
    const parent = await createRecord('categories', { nameRu: 'Здоровье', nameKk: 'Денсаулық' });
    await openEditor('categories');
    await press('Добавить категорию');
    await enterText('Название на русском', 'Аптеки');
    await enterText('Название на казахском', 'Дәріханалар');
    await press(/Родительская категория/);
    await press('Здоровье', 'radio');
    await press('Аптека', 'radio');

    await saveForm();

    await screen.findByText(/^Дәріханалар/);
    expect(await listRecords('categories')).toContainEqual(
      expect.objectContaining({ nameRu: 'Аптеки', parentId: parent.id, icon: 'pharmacy' }),
    );
  });

  test('a category is not offered its own subtree as a parent', async () => {
    const { id } = await createRecord('categories', { nameRu: 'Еда', nameKk: 'Тамақ' });
    await createRecord('categories', { nameRu: 'Пекарни', nameKk: 'Наубайхана', parentId: id });
    await createRecord('categories', { nameRu: 'Школы', nameKk: 'Мектептер' });
    await openEditor(`categories/${id}`);

    await press(/Родительская категория/);

    await screen.findByRole('radio', { name: 'Школы' });
    expect(screen.queryByRole('radio', { name: 'Пекарни' })).toBeNull();
  });
});

describe('tags', () => {
  beforeEach(async () => {
    await createOrganization({ tags: ['вайфай'] });
    await createOrganization({ name: 'Арман', tags: ['интернет'] });
    await openEditor('tags');
  });

  test('a duplicate label is refused under the field', async () => {
    await press('Добавить тег');
    await enterText('Название тега', 'интернет');

    await press('Сохранить');

    expect(await screen.findByText('Такой тег уже есть.')).toBeOnTheScreen();
  });

  test('a renamed tag shows its new label', async () => {
    await press(/вайфай/);
    await press('Переименовать');
    await enterText('Название тега', 'сеть');

    await saveForm();

    expect(await screen.findByText('сеть')).toBeOnTheScreen();
  });

  test('a merge adds up the usage counts', async () => {
    await press(/вайфай/);
    await press('Объединить с другим тегом');
    await press(/интернет/);

    await press('Объединить');

    expect(await screen.findByText('2 организации')).toBeOnTheScreen();
  });

  test('a deleted tag leaves the server', async () => {
    await press(/вайфай/);
    await press('Удалить');
    await screen.findByText('Удалить тег «вайфай»?');

    await press('Удалить');

    await screen.findByText('Удалено');
    expect(await listRecords('tags')).toMatchObject([{ label: 'интернет' }]);
  });
});

describe('import', () => {
  const HEADER = 'name,address,lat,lng\n';

  async function pickFile(device, content: string, byteCount = content.length) {
    const uri = `data:text/csv;base64,${btoa(content)}`;
    device.documents.nextDocument = { uri, name: 'city.csv', mimeType: 'text/csv', byteCount };
    await press('Выбрать файл');
  }

  test('a dry run reports by row, is found again after a restart, and is then applied', async () => {
    const app = await openEditor('import');
    await pickFile(app.device, `${HEADER}Shipa,Abay 5,51.13,71.43\n,Abay 7,51.13,71.43\n`);
    await screen.findByText('Строка 3');
    expect(await listRecords('organizations')).toEqual([]);

    await app.restart();
    await press(/city.csv/);
    await press('Загрузить 1 организацию');
    await press('Открыть организации');

    expect(await screen.findByText('Shipa')).toBeOnTheScreen();
  });

  test.each([
    ['without a header', 'a,b\n1,2\n', undefined, /Не найдена строка заголовков/],
    ['over the size limit', HEADER, 50 * 1024 * 1024 + 1, /Файл больше 50 МБ/],
  ])('a file %s is refused with the reason', async (_name, content, byteCount, message) => {
    const { device } = await openEditor('import');

    await pickFile(device, content, byteCount);

    expect(await screen.findByText(message)).toBeOnTheScreen();
  });

  test('an export reaches the share sheet', async () => {
    await createOrganization();
    const { documents } = (await openEditor('import')).device;

    await press(/Выгрузить справочник/);
    await press('CSV');

    await waitFor(() => expect(documents.sharedSpreadsheets).toHaveLength(1));
    expect(Buffer.from(documents.sharedSpreadsheets[0].content).toString()).toContain('Шипа');
  });
});
