import { act, screen } from '@testing-library/react-native';
import { measureFunction } from 'reassure';

import { createClusterIndex } from '@/utils/clusters';
import { createFakeDevice } from '@dev/device';
import { enterText, press } from '@test/actions';
import { buildSession } from '@test/factories/account';
import { buildEditorRate } from '@test/factories/editorRates';
import { buildArticle } from '@test/factories/news';
import { buildCategory, buildOrganization } from '@test/factories/organizations';
import { setUpMemoryServer } from '@test/memoryServer';
import { renderApp } from '@test/renderApp';

import { measureApp } from './measureApp';

const PAGE_SIZE = 20;
const server = setUpMemoryServer();

jest.setTimeout(600_000);

function buildRows<Row>(count: number, buildRow: (index: number) => Row): Row[] {
  return Array.from({ length: count }, (_, index) => buildRow(index));
}

/** Serves a page of search results that starts with `firstName`; the other rows never change. */
function setResults(firstName: string) {
  server.setRows(
    '/organizations',
    buildRows(PAGE_SIZE, (index) => {
      const name = index === 0 ? firstName : `Аптека ${index}`;
      return buildOrganization({ id: name, name });
    }),
  );
}

async function openDirectory() {
  setResults('Шипа');
  await screen.findByText('Шипа');
}

beforeEach(() => server.setRows('/categories', [buildCategory()]));

describe('directory search', () => {
  const options = { url: '/directory' };

  async function searchFor(text: string) {
    setResults(`Результат: ${text}`);
    await enterText('Поиск по справочнику', text);
    await screen.findByText(`Результат: ${text}`);
  }

  async function openResults() {
    await openDirectory();
    await searchFor('а');
  }

  test('show the first results', () => measureApp(options, openResults));

  test('show the first results, type 5 letters with new results for each', () =>
    measureApp(options, async () => {
      await openResults();
      for (const text of ['ап', 'апт', 'апте', 'аптек', 'аптека']) await searchFor(text);
    }));
});

describe('rate grid of 100 offices', () => {
  const session = buildSession({ role: 'editor' });
  const options = { url: '/editor/rates', session };
  const openGrid = () => screen.findByLabelText('Покупка: Обменник 0');

  beforeEach(() => {
    server.setReply('GET /me', session.user);
    server.setReply('GET /editor/office-rates', {
      items: buildRows(100, (index) =>
        buildEditorRate({ organizationId: `office-${index}`, name: `Обменник ${index}` }),
      ),
    });
  });

  test('open', () => measureApp(options, openGrid));

  test('open, type 6 characters', () =>
    measureApp(options, async () => {
      await openGrid();
      for (const text of ['4', '46', '468', '468,', '468,2', '468,25']) {
        await enterText('Покупка: Обменник 0', text);
      }
    }));
});

describe('5,000 pins', () => {
  // Irrational steps spread the pins evenly over the city, the same in every run.
  const pins = buildRows(5000, (index) =>
    buildOrganization({
      id: `pin-${index}`,
      lat: 51.05 + 0.15 * ((index * Math.SQRT2) % 1),
      lng: 71.3 + 0.25 * ((index * Math.PI) % 1),
    }),
  );

  async function openMap() {
    await openDirectory();
    await press('Карта');
    await screen.findAllByLabelText(/^\d+ /);
  }

  beforeEach(() =>
    server.setReply('GET /organizations/pins', {
      items: pins,
      clusters: [],
      truncated: false,
      correctedQuery: null,
    }),
  );

  test('build the cluster index', () => measureFunction(() => createClusterIndex(pins)));

  test('open the map', () => measureApp({ url: '/directory' }, openMap));

  test('open the map, pan 5 times', () =>
    measureApp({ url: '/directory' }, async ({ device: { map } }) => {
      await openMap();
      for (let panCount = 0; panCount < 5; panCount += 1) {
        await act(async () => map.moveTo({ ...map.region, lng: map.region.lng + 0.01 }));
      }
    }));
});

test('cold start from the cache while the server does not answer', async () => {
  const device = createFakeDevice();
  server.setRows(
    '/news',
    buildRows(PAGE_SIZE, (index) => buildArticle({ id: `${index}`, title: `Новость ${index}` })),
  );
  const app = await renderApp({ device });
  await screen.findByText('Новость 0');
  await app.close();
  server.fault = 'delay';

  await measureApp({ device }, () => screen.findByText('Новость 0'));
});
