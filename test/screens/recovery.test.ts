import { screen } from '@testing-library/react-native';

import { createFakeDevice } from '@dev/device';
import { press } from '@test/actions';
import { buildArticle } from '@test/factories/news';
import { setUpMemoryServer } from '@test/memoryServer';
import { renderApp } from '@test/renderApp';

const server = setUpMemoryServer();

beforeEach(() => server.setRows('/news', [buildArticle({ title: 'Свежая новость' })]));

function createDeviceWithCache(storedCache) {
  const device = createFakeDevice();
  device.storage.values.set('qalada.offlineCache', storedCache);
  return device;
}

function serializeNewsCache(data, version = 1) {
  const entry = { endpointName: 'listNewsPages', data, fetchedAt: 1, characterCount: 1 };
  return JSON.stringify({
    entries: JSON.stringify({ 'listNewsPages({})': entry }),
    _persist: JSON.stringify({ version }),
  });
}

test.each([
  [1, 'Старая новость'],
  [0, 'Нет соединения'],
])('an offline start with a cache of version %i shows "%s"', async (version, expectedText) => {
  const pages = [{ items: [buildArticle({ title: 'Старая новость' })] }];
  const device = createDeviceWithCache(serializeNewsCache({ pages }, version));
  device.network.hasNetwork = false;

  await renderApp({ device });

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

describe('after damage', () => {
  // redux-persist and React report the damage on the console.
  beforeEach(() =>
    ['log', 'error'].forEach((method) => jest.spyOn(console, method).mockImplementation()),
  );
  afterEach(() => jest.restoreAllMocks());

  test.each(['{"entries":', '{"entries":"[1]","_persist":"{\\"version\\":1}"}'])(
    'the corrupt cache %s is discarded',
    async (storedCache) => {
      await renderApp({ device: createDeviceWithCache(storedCache) });

      expect(await screen.findByText('Свежая новость')).toBeOnTheScreen();
    },
  );

  test('retry on the crash screen starts without the cache that caused the error', async () => {
    await renderApp({ device: createDeviceWithCache(serializeNewsCache({ pages: [null] })) });

    await press('Повторить');

    expect(await screen.findByText('Свежая новость')).toBeOnTheScreen();
  });
});

test('an unknown link offers the way to the first tab', async () => {
  await renderApp({ url: '/missing' });

  await press('На главную');

  expect(await screen.findByText('Свежая новость')).toBeOnTheScreen();
});

test('back from a screen opened by a link leads to the first tab', async () => {
  await renderApp({ url: '/news/deleted' });

  await press('Назад');

  expect(await screen.findByText('Свежая новость')).toBeOnTheScreen();
});
