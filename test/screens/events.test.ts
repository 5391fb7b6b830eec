import { screen, waitFor } from '@testing-library/react-native';

import { press } from '@test/actions';
import { buildEvent, getInstantAfter } from '@test/factories/events';
import { setUpMemoryServer } from '@test/memoryServer';
import { renderApp } from '@test/renderApp';

const server = setUpMemoryServer();

const RUNNING = { startsAt: getInstantAfter(-100), endsAt: getInstantAfter(200) };

afterEach(() => jest.restoreAllMocks());

describe('the list', () => {
  test('the period and the category reach the request', async () => {
    server.setRows('/events', []);
    await renderApp({ url: '/events' });

    await press('Выходные', 'tab');
    await press('Выставки');

    await waitFor(() =>
      expect(Object.fromEntries(server.getRequests('GET /events').at(-1).query)).toEqual({
        period: 'weekend',
        category: 'exhibition',
      }),
    );
  });

  test('an empty filtered list offers to drop the filters', async () => {
    server.setRows('/events', []);
    await renderApp({ url: '/events' });
    await press('Кино');

    await press('Показать всю афишу');

    expect(await screen.findByText('Событий пока нет')).toBeOnTheScreen();
  });

  test('a running exhibition is listed under today with its last day', async () => {
    server.setRows('/events', [buildEvent(RUNNING)]);

    await renderApp({ url: '/events' });

    expect(await screen.findByText(/^до \d+ /)).toBeOnTheScreen();
    expect(screen.getByRole('heading', { name: /^Сегодня, / })).toBeOnTheScreen();
  });

  test('a page of only running exhibitions loads the next page by itself', async () => {
    const exhibitions = Array.from({ length: 20 }, (_, index) =>
      buildEvent({ ...RUNNING, id: `id-${index}` }),
    );
    server.setRows('/events', [...exhibitions, buildEvent()]);

    await renderApp({ url: '/events' });

    await waitFor(() =>
      expect(server.getRequests('GET /events').at(-1).query.get('cursor')).toBe('20'),
    );
  });

  test('a cancelled event stays listed with a badge', async () => {
    server.setRows('/events', [buildEvent({ status: 'cancelled' })]);

    await renderApp({ url: '/events' });

    expect(await screen.findByText('Отменено')).toBeOnTheScreen();
  });
});

describe('after an offline restart', () => {
  async function cacheEvents() {
    server.setRows('/events', [buildEvent()]);
    const app = await renderApp({ url: '/events' });
    await waitFor(() =>
      expect(JSON.stringify(app.store.getState().offlineCache)).toMatch('getEvent'),
    );
    return app;
  }

  test('an event that was never opened is readable', async () => {
    await (await cacheEvents()).restart({ hasNetwork: false });

    await press(/Вечер симфонической музыки/);

    expect(await screen.findByText('В программе Чайковский.')).toBeOnTheScreen();
  });

  test.each([
    ['Театр', 'button', 'Вечер симфонической музыки'],
    ['Кино', 'button', 'Таких событий нет'],
    ['Сегодня', 'tab', 'Таких событий нет'],
  ])('the unopened filter "%s" applies to the cached list', async (name, role, expectedText) => {
    await (await cacheEvents()).restart({ hasNetwork: false });

    await press(new RegExp(`^${name}$`), role);

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });

  test('cached events that have ended are not listed', async () => {
    const app = await cacheEvents();
    jest.spyOn(Date, 'now').mockReturnValue(Date.parse(getInstantAfter(51)));

    await app.restart({ hasNetwork: false });

    expect(await screen.findByText('Афиша устарела')).toBeOnTheScreen();
  });
});

describe('an event', () => {
  function openEvent(fields = {}) {
    server.setRows('/events', [buildEvent(fields)]);
    return renderApp({ url: '/events/event-1' });
  }

  test('goes to the calendar with its times and venue', async () => {
    const times = { startsAt: getInstantAfter(5), endsAt: getInstantAfter(8) };
    const { device } = await openEvent(times);

    await press('Добавить в календарь');

    expect(device.calendar.savedEvents).toMatchObject([
      {
        startDate: new Date(times.startsAt),
        endDate: new Date(times.endsAt),
        location: 'Филармония',
      },
    ]);
  });

  test('explains a denied calendar permission', async () => {
    const { device } = await openEvent();
    device.calendar.isPermissionDenied = true;

    await press('Добавить в календарь');

    expect(await screen.findByText(/Нет доступа к календарю/)).toBeOnTheScreen();
  });

  test('opens its ticket link', async () => {
    const { device } = await openEvent({ ticketUrl: 'https://example.com/tickets' });

    await press('Купить билеты');

    expect(device.links.openedUrls).toEqual(['https://example.com/tickets']);
  });

  test('is shared as a link to its page', async () => {
    const { device } = await openEvent();

    await press('Поделиться');

    expect(device.links.sharedUrls).toEqual([expect.stringContaining('/share/events/event-1')]);
  });

  test.each([
    [{ status: 'cancelled' }, 'Событие отменено.'],
    [{ startsAt: getInstantAfter(-3), endsAt: getInstantAfter(-1) }, 'Событие уже прошло.'],
  ])('with %j has a note in place of its actions', async (fields, note) => {
    await openEvent({ ...fields, ticketUrl: 'https://example.com/tickets' });

    expect(await screen.findByText(note)).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /календарь|билеты/ })).toBeNull();
  });

  test.each([
    [{ lat: 51.1, lng: 71.4 }, 1],
    [{ lat: null, lng: null }, 0],
  ])('at %j has %i map links', async (position, linkCount) => {
    await openEvent(position);
    await screen.findByText('Филармония');

    expect(screen.queryAllByText('Показать на карте')).toHaveLength(linkCount);
  });

  test('links to its organization', async () => {
    await openEvent({ organizationId: 'org-1', organizationName: 'Астана Опера' });

    await press(/Астана Опера/);

    await waitFor(() => expect(server.getRequests('GET /organizations/org-1')).not.toEqual([]));
  });

  test('that was deleted shows the not-found message', async () => {
    await openEvent({ id: 'another' });

    expect(await screen.findByText('Страница не найдена')).toBeOnTheScreen();
  });
});
