import { act, screen, waitFor } from '@testing-library/react-native';
import { BackHandler } from 'react-native';

import * as categoryTileModule from '@/components/organizations/CategoryTile';
import { enterText, press } from '@test/actions';
import {
  openDirectory,
  SEARCH_LABEL,
  searchFor,
  setUpDirectoryServer,
} from '@test/directoryScreen';
import { buildOrganization } from '@test/factories/organizations';
import { renderApp } from '@test/renderApp';

const { server, expectLastQuery } = setUpDirectoryServer();

afterEach(() => jest.restoreAllMocks());

describe('the start screen', () => {
  test('it asks for location only on request, then sends a rounded position', async () => {
    const { device } = await openDirectory();
    expect(device.location.promptCount).toBe(0);

    await press('Показать места рядом');

    await expectLastQuery({ limit: '8', lat: '51.129', lng: '71.426', sort: 'distance' });
    expect(await screen.findByText('340 м')).toBeOnTheScreen();
  });

  test.each([
    [{ promptAnswer: 'denied' }, /Нет доступа к геолокации/],
    [{ areServicesEnabled: false }, /Геолокация выключена/],
    [{ position: null }, /Не удалось определить, где вы/],
  ])('a location request that fails with %j is explained', async (location, message) => {
    await openDirectory(location);

    await press('Показать места рядом');

    expect(await screen.findByText(message)).toBeOnTheScreen();
  });

  test('the full tree opens a subcategory', async () => {
    await openDirectory();

    await press('Все');
    await press('Показать подкатегории: Еда');
    await press(/^Кафе/);

    await expectLastQuery({ categoryId: 'cafe' });
  });

  test('an empty directory says so', async () => {
    server.setRows('/organizations', []);

    await renderApp({ url: '/directory' });

    expect(await screen.findByText('Справочник пока пуст')).toBeOnTheScreen();
  });

  test('retry loads the whole screen after a server error', async () => {
    server.fault = 'fail';
    await renderApp({ url: '/directory' });
    await screen.findByText('Что-то пошло не так');
    server.fault = 'none';

    await press('Повторить');

    expect(await screen.findByText('Шипа')).toBeOnTheScreen();
  });
});

describe('search', () => {
  test.each([
    ['Название', 'name'],
    ['Адрес', 'address'],
    ['Категория', 'category'],
  ])('the chip "%s" searches in mode %s while typing', async (label, mode) => {
    await openDirectory();

    await press(label);
    await enterText(SEARCH_LABEL, ' Абая ');

    await expectLastQuery({ q: 'абая', mode });
  });

  test('the previous results stay while new ones load', async () => {
    await openDirectory();
    await searchFor('ши');
    server.fault = 'delay';

    await enterText(SEARCH_LABEL, 'шип');

    await expectLastQuery({ q: 'шип', mode: 'all' });
    expect(screen.getByText('Шипа')).toBeOnTheScreen();
  });

  test('an outdated response does not replace a newer one', async () => {
    const { httpClient } = await openDirectory();
    let releaseResponse;
    httpClient.interceptors.response.use(async (response) => {
      if (response.config.params?.q === 'ши') await new Promise((done) => (releaseResponse = done));
      return response;
    });
    await enterText(SEARCH_LABEL, 'ши');
    await waitFor(() => expect(releaseResponse).toBeDefined());
    server.setRows('/organizations', [buildOrganization({ id: 'tyres', name: 'Шиномонтаж' })]);
    await searchFor('шин');

    await act(async () => releaseResponse());

    expect(screen.getByText('Шиномонтаж')).toBeOnTheScreen();
    expect(screen.queryByText('Шипа')).toBeNull();
  });

  test('typing renders only the rows that changed', async () => {
    const renderTile = jest.spyOn(categoryTileModule, 'CategoryTile');
    await openDirectory();
    await searchFor('ш');
    const cafe = buildOrganization({ id: 'cafe', name: 'Шие', icon: 'cafe' });
    server.setRows('/organizations', [buildOrganization(), cafe]);
    renderTile.mockClear();

    await enterText(SEARCH_LABEL, 'ши');
    await screen.findByText('Шие');

    expect(renderTile.mock.calls.map(([{ icon }]) => icon)).toEqual(['cafe']);
  });

  test('"nearest first" asks for the position and sorts by it', async () => {
    await openDirectory();
    await press('Аптеки');

    await press('Сначала ближайшие');

    await expectLastQuery({
      categoryId: 'category-1',
      lat: '51.129',
      lng: '71.426',
      sort: 'distance',
    });
  });

  test('nothing found offers to remove the last tag', async () => {
    await openDirectory();
    await press('Теги');
    await press('24/7');
    await screen.findByText('Шипа');
    server.setRows('/organizations', []);
    await press('доставка');

    await press('Убрать тег «доставка»');

    expect(await screen.findByText('Шипа')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: '24/7', selected: true })).toBeOnTheScreen();
  });

  test('nothing found offers to change the mode', async () => {
    await openDirectory();
    server.setRows('/organizations', []);
    await press('Адрес');
    await enterText(SEARCH_LABEL, 'шипа');

    await press('Искать везде');

    await expectLastQuery({ q: 'шипа', mode: 'all' });
  });

  test('Android back leaves the results for the start screen, which lists the search', async () => {
    const addListener = jest.spyOn(BackHandler, 'addEventListener');
    await openDirectory();
    await searchFor('аптека');

    const listeners = addListener.mock.calls.map(([, listener]) => listener).reverse();
    await act(async () => void listeners.some((listener) => listener()));

    expect(await screen.findByText('Вы искали')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'аптека' })).toBeOnTheScreen();
  });

  test('the route opens the web map when no navigation app is installed', async () => {
    const { device } = await openDirectory();
    await press('Аптеки');

    await press('Маршрут: Шипа');

    expect(device.links.openedUrls).toEqual([
      'https://www.google.com/maps/dir/?api=1&destination=51.13,71.43',
    ]);
  });
});

describe('offline after a restart', () => {
  test.each([
    ['differs', { position: { lat: 51.2, lng: 71.5 } }],
    ['is unavailable', { areServicesEnabled: false }],
  ])('a recent search is found when the position %s', async (_case, location) => {
    const app = await openDirectory({ permission: 'granted' });
    await searchFor('арман');
    server.setRows('/organizations', [buildOrganization({ id: 'arman', name: 'Арман' })]);
    await press('Сначала ближайшие');
    await screen.findByText('Арман');
    Object.assign(app.device.location, location);

    await app.restart({ hasNetwork: false });
    await press('арман');

    expect(await screen.findByText('Арман')).toBeOnTheScreen();
    expect(screen.getByText(/Нет сети/)).toBeOnTheScreen();
  });

  test('the whole category tree is readable', async () => {
    const app = await openDirectory();

    await app.restart({ hasNetwork: false });
    await press('Все');
    await press('Показать подкатегории: Еда');

    expect(screen.getByText('Кафе')).toBeOnTheScreen();
  });

  test('an opened category is found, and its rows appear on the map', async () => {
    const app = await openDirectory();
    await press('Аптеки');
    await screen.findByText('Карта');

    await app.restart({ hasNetwork: false });
    await press('Аптеки');
    await screen.findByText('Карта');
    await press('Карта');
    await press('Шипа');

    expect(await screen.findByText('Аптеки · проспект Абая, 50')).toBeOnTheScreen();
  });
});
