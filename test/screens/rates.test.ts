import { FlashList } from '@shopify/flash-list';
import { act, screen, waitFor } from '@testing-library/react-native';
import { AppState } from 'react-native';

import { createFakeDevice } from '@dev/device';
import { enterText, press } from '@test/actions';
import { buildOffice, buildOfficialRate, buildQuote, HOUR_MS } from '@test/factories/rates';
import { setUpMemoryServer } from '@test/memoryServer';
import { renderApp } from '@test/renderApp';

const server = setUpMemoryServer();

const findRow = (name: RegExp) => screen.findByRole('button', { name });

function waitForCacheKey({ store }, pattern: RegExp) {
  return waitFor(() =>
    expect(Object.keys(store.getState().offlineCache.entries).join()).toMatch(pattern),
  );
}

describe('exchange offices', () => {
  const bestOffice = buildOffice({ isBestSell: true, lat: 51.2 });
  const nearOffice = buildOffice({
    organizationId: 'office-2',
    name: 'Самал',
    buy: '468.80',
    sell: '470.50',
    isBestBuy: true,
  });

  beforeEach(() => server.setRows('/rates/offices', [bestOffice, nearOffice]));

  test('an amount shows the best total and the difference of another office', async () => {
    await renderApp({ url: '/rates' });

    await enterText('Сумма в USD', '2 000');

    expect(await screen.findByText('= 939 800 ₸')).toBeOnTheScreen();
    expect(await findRow(/Самал/)).toHaveTextContent(/\+1\s200\s₸941\s000\s₸/);
  });

  test('selling compares the totals at the buy rates', async () => {
    await renderApp({ url: '/rates' });
    await enterText('Сумма в USD', '2000');

    await press(/Продать доллары/, 'radio');

    expect(await findRow(/Алтын/)).toHaveTextContent(/−1\s600\s₸936\s000\s₸/);
  });

  test('an amount that is not a number is a field error', async () => {
    await renderApp({ url: '/rates' });

    await enterText('Сумма в USD', '4,6,9');

    expect(await screen.findByRole('alert')).toHaveTextContent(/Введите число/);
  });

  test.each(['closed', 'unknown'])('open now hides an office that is %s', async (state) => {
    server.setRows('/rates/offices', [
      bestOffice,
      { ...nearOffice, openStatus: { state, changesAt: null } },
    ]);
    await renderApp({ url: '/rates' });
    await findRow(/Самал/);

    await press('Открыто сейчас');

    expect(screen.getByText('1 обменник')).toBeOnTheScreen();
    expect(screen.queryByText('Самал')).toBeNull();
  });

  test('nearest first asks for the position and reorders the offices', async () => {
    await renderApp({ url: '/rates' });
    await findRow(/Самал/);

    await press('Рядом');

    // The list positions its rows by layout, so their order in the tree does not change.
    await waitFor(() =>
      expect(screen.UNSAFE_getByType(FlashList).props.data).toEqual([nearOffice, bestOffice]),
    );
  });

  test('a pin on the map carries the rate and opens the card of its office', async () => {
    server.setRows('/rates/offices', [{ ...bestOffice, lat: 51.15 }, nearOffice]);
    await renderApp({ url: '/exchange-map' });

    await press('Самал, 470,50');

    expect(await findRow(/^Самал$/)).toHaveTextContent(/468,80470,50/);
  });

  test('a cluster on the map carries the best rate of its offices', async () => {
    server.setRows('/rates/offices', [{ ...bestOffice, lat: 51.1301 }, nearOffice]);

    await renderApp({ url: '/exchange-map' });

    expect(await findRow(/^2 места, 469,90$/)).toBeOnTheScreen();
  });

  test('an offline restart keeps the selection and the rates', async () => {
    const app = await renderApp({ url: '/rates' });
    await press('€ EUR');
    await press(/Продать евро/, 'radio');
    await enterText('Сумма в EUR', '10');
    await findRow(/Самал/);

    await app.restart({ hasNetwork: false });

    expect(await screen.findByText(/Нет сети. Данные обновлены/)).toBeOnTheScreen();
    expect(screen.getByRole('radio', { name: /Продать евро/ })).toBeChecked();
    expect(screen.getByText('= 4 688 ₸')).toBeOnTheScreen();
  });

  test('a currency that was never opened is readable offline', async () => {
    const app = await renderApp({ url: '/rates' });
    await waitForCacheKey(app, /RUB","sort":"bestSell/);
    await app.restart({ hasNetwork: false });

    await press('₽ RUB');

    expect(await findRow(/Самал/)).toBeOnTheScreen();
  });

  test('an aged response loses its expired rate and its best badge', async () => {
    server.setRows('/rates/offices', [
      buildOffice({ isBestSell: true }, Date.now() - 25 * HOUR_MS),
      buildOffice({ organizationId: 'office-2', name: 'Самал' }, Date.now() - 73 * HOUR_MS),
    ]);

    await renderApp({ url: '/rates' });

    expect(await findRow(/Алтын/)).toHaveTextContent(/Устарел/);
    expect(screen.queryByText(/Выгоднее всех|Самал/)).toBeNull();
  });

  test('retry loads the offices after a server error', async () => {
    server.fault = 'fail';
    await renderApp({ url: '/rates' });
    await screen.findByText('Что-то пошло не так');
    server.fault = 'none';

    await press('Повторить');

    expect(await findRow(/Алтын/)).toBeOnTheScreen();
  });
});

describe('the market', () => {
  beforeEach(() => {
    server.setRows('/quotes', [buildQuote()]);
    server.setRows(
      '/quotes/USDKZT/history',
      [
        { at: '2027-01-04T09:00:00Z', value: '464.00' },
        { at: '2027-01-10T09:00:00Z', value: '470.50' },
      ],
      { unit: 'KZT', minimum: '463.80', maximum: '471.10', changePct: '1.40' },
    );
  });

  test('without a feed it shows the no-data state', async () => {
    server.setRows('/quotes', []);

    await renderApp({ url: '/rates?segment=market' });

    expect(await screen.findByText('Котировок пока нет')).toBeOnTheScreen();
  });

  test('a live message updates the open screen', async () => {
    const { device } = await renderApp({ url: '/rates?segment=market' });
    await screen.findByText('470,50 ₸');
    server.setRows('/quotes', [buildQuote({ value: '475.50' })]);

    await act(async () => device.sockets.connections[0].onMessage({ type: 'quotes' }));

    expect(await screen.findByText('475,50 ₸')).toBeOnTheScreen();
  });

  test('the socket is closed in the background', async () => {
    const addListener = jest.mocked(AppState.addEventListener).mockClear();
    const { device } = await renderApp({ url: '/rates?segment=market' });
    expect(device.sockets.connections).toMatchObject([{ url: 'ws://127.0.0.1:9/live' }]);

    await act(async () => addListener.mock.calls.forEach(([, listener]) => listener('background')));

    expect(device.sockets.connections).toEqual([]);
  });

  test('a quote opens a chart with a summary for screen readers', async () => {
    await renderApp({ url: '/rates?segment=market' });

    await press(/USD\/KZT/);

    const summary =
      'График за 7 дней: с 464,00 ₸ до 470,50 ₸, изменение +1,40%. Минимум 463,80 ₸, максимум 471,10 ₸.';
    expect(await screen.findByRole('img', { name: summary })).toBeOnTheScreen();
  });

  test('choosing a range requests its history', async () => {
    await renderApp({ url: '/quotes/USDKZT' });

    await press('30 дней', 'tab');

    await screen.findByText('+1,40% за 30 дней');
    expect(server.getRequests('GET /quotes/USDKZT/history').at(-1).query.get('range')).toBe('30d');
  });

  test('the quotes are readable offline after a visit to the offices', async () => {
    server.setRows('/rates/offices', []);
    const app = await renderApp({ url: '/rates' });
    await waitForCacheKey(app, /listQuotes/);

    await app.restart({ url: '/rates?segment=market', hasNetwork: false });

    expect(await screen.findByText(/Нет сети. Данные обновлены/)).toBeOnTheScreen();
    expect(screen.getByText('470,50 ₸')).toBeOnTheScreen();
  });

  test('an unknown symbol is not found', async () => {
    await renderApp({ url: '/quotes/BTC' });

    expect(await screen.findByText('Страница не найдена')).toBeOnTheScreen();
  });

  test('a tapped push opens its quote', async () => {
    const { device } = await renderApp();

    await act(async () => device.notifications.tapPush({ symbol: 'USDKZT' }));

    expect(await screen.findByRole('heading', { name: 'USD/KZT' })).toBeOnTheScreen();
  });

  test('a push that launches the app opens its quote', async () => {
    const device = createFakeDevice();
    device.notifications.tapPush({ symbol: 'USDKZT' });

    await renderApp({ device });

    expect(await screen.findByRole('heading', { name: 'USD/KZT' })).toBeOnTheScreen();
  });
});

describe('the National Bank', () => {
  const sumRate = buildOfficialRate({
    currency: 'UZS',
    nameRu: 'Узбекский сум',
    nameKk: 'Өзбек сомы',
    rateKzt: '3.87',
    quant: 100,
    unitRate: '0.0387',
  });

  beforeEach(() => server.setRows('/official-rates', [buildOfficialRate(), sumRate]));

  test('the strip in the News header opens the rates with both dates', async () => {
    await renderApp();

    await press(/Курс Нацбанка на 8 ноября/);

    expect(
      await screen.findByText(/^Установлен в пятницу, 6 ноября.*Действует на 8 ноября/),
    ).toBeOnTheScreen();
  });

  test('every currency is readable offline after the strip was shown', async () => {
    const app = await renderApp();
    await waitForCacheKey(app, /listOfficialRates/);

    await app.restart({ url: '/rates?segment=official', hasNetwork: false });

    expect(await screen.findByText(/Нет сети. Данные обновлены/)).toBeOnTheScreen();
    expect(screen.getByText('Узбекский сум')).toBeOnTheScreen();
  });

  test.each(['СУМ uzs', 'озбек'])('the search %j keeps one currency', async (search) => {
    await renderApp({ url: '/rates?segment=official' });
    await screen.findByText('Доллар США');

    await enterText('Найти валюту', search);

    expect(await screen.findByText('0,0387 ₸')).toBeOnTheScreen();
    expect(screen.queryByText('Доллар США')).toBeNull();
  });

  test.each([
    ['Сумма в UZS', '1 000', 'Сумма в тенге', '38,70'],
    ['Сумма в тенге', '387', 'Сумма в UZS', '10 000'],
  ])('the converter turns %s %s into %s %s', async (source, text, target, expected) => {
    await renderApp({ url: '/rates?segment=official' });
    await press(/Узбекский сум/);

    await enterText(source, text);

    expect(screen.getByLabelText(target)).toHaveDisplayValue(expected);
  });
});
