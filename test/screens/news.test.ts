import { FlashList } from '@shopify/flash-list';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { press, pullToRefresh } from '@test/actions';
import { buildArticle } from '@test/factories/news';
import { setUpMemoryServer } from '@test/memoryServer';
import { renderApp } from '@test/renderApp';

const server = setUpMemoryServer();

describe('the list', () => {
  beforeEach(() =>
    server.setRows('/news', [
      buildArticle({ title: 'Открылся мост', bodyMd: 'Движение запущено.' }),
    ]),
  );

  test('a card opens its article', async () => {
    await renderApp();

    await press(/Открылся мост/);

    expect(await screen.findByText('Движение запущено.')).toBeOnTheScreen();
  });

  test('reaching the end requests the next page', async () => {
    server.setRows(
      '/news',
      Array.from({ length: 21 }, (_, index) =>
        buildArticle({ id: `id-${index}`, title: `Новость ${index}` }),
      ),
    );
    await renderApp();
    await screen.findByText('Новость 0');

    await act(async () => screen.UNSAFE_getByType(FlashList).props.onEndReached());

    await waitFor(() =>
      expect(server.getRequests('GET /news').at(-1).query.get('cursor')).toBe('20'),
    );
  });

  test('a slow call ends in a timeout message', async () => {
    server.fault = 'delay';

    await renderApp({ timeoutMs: 50 });

    expect(await screen.findByText('Сервер долго не отвечает')).toBeOnTheScreen();
  });

  test('retry loads the list after a server error', async () => {
    server.fault = 'fail';
    await renderApp();
    await screen.findByText('Что-то пошло не так');
    server.fault = 'none';

    await press('Повторить');

    expect(await screen.findByText('Открылся мост')).toBeOnTheScreen();
  });

  test('a failed refresh keeps the articles under a banner', async () => {
    await renderApp();
    await screen.findByText('Открылся мост');
    server.fault = 'fail';

    await pullToRefresh();

    expect(await screen.findByText(/Не удалось обновить/)).toBeOnTheScreen();
    expect(screen.getByText('Открылся мост')).toBeOnTheScreen();
  });

  test('cached articles appear before the server answers', async () => {
    const app = await renderApp();
    await screen.findByText('Открылся мост');
    server.fault = 'delay';

    await app.restart();

    expect(screen.getByText('Открылся мост')).toBeOnTheScreen();
  });

  test('an offline start shows the cached list with its time', async () => {
    const app = await renderApp();
    await screen.findByText('Открылся мост');

    await app.restart({ hasNetwork: false });

    expect(await screen.findByText(/Нет сети.*\d\d:\d\d/)).toBeOnTheScreen();
    expect(screen.getByText('Открылся мост')).toBeOnTheScreen();
  });

  test('offline, a scope that was never opened is filtered from the cached list', async () => {
    const countryArticle = buildArticle({ id: '2', title: 'Принят закон', scope: 'country' });
    server.setRows('/news', [buildArticle({ title: 'Открылся мост' }), countryArticle]);
    const app = await renderApp();
    await screen.findByText('Открылся мост');
    await app.setHasNetwork(false);

    fireEvent.press(screen.getAllByRole('button', { name: 'Казахстан' })[0]);

    expect(await screen.findByText('Принят закон')).toBeOnTheScreen();
    expect(screen.queryByText('Открылся мост')).toBeNull();
  });

  test('an unopened article of the first page is readable offline', async () => {
    const app = await renderApp();
    await waitFor(() =>
      expect(JSON.stringify(app.store.getState().offlineCache)).toContain('getArticle'),
    );

    await app.restart({ hasNetwork: false, url: '/news/article-1' });

    expect(await screen.findByText('Движение запущено.')).toBeOnTheScreen();
  });

  test('the list loads when the network returns', async () => {
    server.fault = 'unreachable';
    const app = await renderApp();
    await screen.findByText('Нет соединения');
    await app.setHasNetwork(false);
    server.fault = 'none';

    await app.setHasNetwork(true);

    expect(await screen.findByText('Открылся мост')).toBeOnTheScreen();
  });
});

describe('an article', () => {
  async function openArticle(fields) {
    server.setRows('/news', [buildArticle({ id: '7', ...fields })]);
    return renderApp({ url: '/news/7' });
  }

  test('share sends the link of its web page', async () => {
    const { device } = await openArticle({});

    await press('Поделиться');

    expect(device.links.sharedUrls).toEqual([expect.stringContaining('/share/news/7')]);
  });

  test('raw HTML stays text', async () => {
    await openArticle({ bodyMd: '<b>жирный</b>' });

    expect(await screen.findByText('<b>жирный</b>')).toBeOnTheScreen();
  });

  test.each([
    ['https://example.com/', ['https://example.com/']],
    ['intent://scan', []],
  ])('a link to %s opens %j', async (url, expectedUrls) => {
    const { device } = await openArticle({ bodyMd: `[ссылка](${url})` });

    fireEvent.press(await screen.findByText('ссылка'));

    expect(device.links.openedUrls).toEqual(expectedUrls);
  });

  test('a deleted article is reported as not found', async () => {
    await renderApp({ url: '/news/deleted' });

    expect(await screen.findByText('Страница не найдена')).toBeOnTheScreen();
  });
});
