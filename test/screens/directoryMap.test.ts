import { act, screen } from '@testing-library/react-native';

import { enterText, press } from '@test/actions';
import { openDirectory, SEARCH_LABEL, setUpDirectoryServer } from '@test/directoryScreen';
import { buildOrganization } from '@test/factories/organizations';
import { renderApp } from '@test/renderApp';

const PIN_ROUTE = 'GET /organizations/pins';

const { server, setPins, expectLastQuery } = setUpDirectoryServer();

function moveMap(device, lngDelta) {
  return act(async () => device.map.moveTo({ lat: 51, lng: 71, latDelta: lngDelta, lngDelta }));
}

test('a pin outside the list loads its card, which calls the organization', async () => {
  const organization = buildOrganization({ id: 'arman', name: 'Арман', phone: '103' });
  setPins([organization]);
  server.setReply('GET /organizations/arman', organization);
  const { device } = await openDirectory();
  await press('Карта');

  await press('Арман');
  await press('Позвонить');

  expect(device.links.openedUrls).toEqual(['tel:103']);
});

test('it opens on the user when the position is known', async () => {
  const { device } = await openDirectory({ permission: 'granted' });

  await press('Карта');

  expect(device.map.region).toMatchObject(device.location.position);
  expect(screen.getByTestId('user-position')).toBeOnTheScreen();
});

test('organizations in one building are offered as a list', async () => {
  setPins([buildOrganization(), buildOrganization({ id: 'arman', name: 'Арман' })]);
  await openDirectory();
  await press('Карта');

  await press('2 места');

  expect(screen.getByText('По этому адресу')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Арман' })).toBeOnTheScreen();
});

test('a cluster zooms in until its pins separate', async () => {
  setPins([buildOrganization(), buildOrganization({ id: 'arman', name: 'Арман', lng: 71.432 })]);
  await openDirectory();
  await press('Карта');

  await press('2 места');

  expect(await screen.findByRole('button', { name: 'Арман' })).toBeOnTheScreen();
  expect(screen.queryByText('По этому адресу')).toBeNull();
});

test('it offers the nearest result when none is in the viewport', async () => {
  setPins([buildOrganization({ lat: 51.3, lng: 71.7 })]);
  const { device } = await openDirectory();
  await press('Карта');

  await press('Показать ближайшее место');

  expect(device.map.region).toMatchObject({ lat: 51.3, lng: 71.7 });
});

test('a link with invalid coordinates shows that the page is missing', async () => {
  await renderApp({ url: '/location?lat=91&lng=abc' });

  expect(await screen.findByText('Страница не найдена')).toBeOnTheScreen();
});

test('no viewport is requested while the map holds every pin', async () => {
  const { device } = await openDirectory();
  await press('Карта');
  await screen.findByRole('button', { name: 'Шипа' });

  await moveMap(device, 0.05);
  await enterText(SEARCH_LABEL, 'шипа');

  await expectLastQuery({ q: 'шипа', mode: 'all', zoom: '12' }, PIN_ROUTE);
  expect(server.getRequests(PIN_ROUTE).filter(({ query }) => query.has('west'))).toEqual([]);
});

describe('with server clusters', () => {
  const cluster = { lat: 51.12, lng: 71.41, count: 300 };

  async function openClusteredMap(fields = {}) {
    setPins([buildOrganization()], { clusters: [cluster], ...fields });
    const { device } = await openDirectory();
    await press('Карта');
    await server.waitForRequest(PIN_ROUTE, 2);
    await screen.findByRole('button', { name: /^300 мест/ });
    return device;
  }

  test('a move requests the viewport at its zoom', async () => {
    const device = await openClusteredMap();

    await moveMap(device, 1);

    await expectLastQuery(
      expect.objectContaining({ west: '70.25', east: '71.75', zoom: '10' }),
      PIN_ROUTE,
    );
  });

  test('at street level the pins are requested without clusters', async () => {
    const device = await openClusteredMap();

    await moveMap(device, 0.001);

    const request = await server.waitForRequest(PIN_ROUTE, 3);
    expect(request.query.has('zoom')).toBe(false);
  });

  test('a press on a cluster zooms in on it', async () => {
    const device = await openClusteredMap();
    const previousWidth = device.map.region.lngDelta;

    await press('300 мест');

    expect(device.map.region).toMatchObject({
      lat: expect.closeTo(cluster.lat, 5),
      lng: expect.closeTo(cluster.lng, 5),
    });
    expect(device.map.region.lngDelta).toBeLessThan(previousWidth / 2);
  });

  test('the counts of a truncated response are shown as lower bounds', async () => {
    await openClusteredMap({ truncated: true });

    expect(screen.getByRole('button', { name: '300 мест или больше' })).toHaveTextContent('300+');
  });

  test('the card stays open when its pin is merged into a cluster', async () => {
    const device = await openClusteredMap();
    await press('Шипа');
    setPins([], { clusters: [{ ...cluster, count: 301 }] });

    await moveMap(device, 2);

    await screen.findByRole('button', { name: '301 место' });
    expect(screen.getByText('Маршрут')).toBeOnTheScreen();
  });

  test('the card closes when a new search omits its pin', async () => {
    await openClusteredMap();
    await press('Шипа');
    setPins([], { clusters: [{ ...cluster, count: 301 }] });

    await enterText(SEARCH_LABEL, 'кафе');

    await screen.findByRole('button', { name: '301 место' });
    expect(screen.queryByText('Маршрут')).toBeNull();
  });

  test('a failed viewport request keeps the clusters and offers a retry', async () => {
    const device = await openClusteredMap();
    server.fault = 'fail';

    await moveMap(device, 2);

    expect(await screen.findByText('Повторить')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: /^30\d мест/ })).toBeOnTheScreen();
  });
});
