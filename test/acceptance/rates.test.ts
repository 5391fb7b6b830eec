import { screen } from '@testing-library/react-native';

import { EDITOR_EMAIL, USER_EMAIL } from '@dev/apiClient';
import { press } from '@test/actions';
import { setUpRealApi } from '@test/realApi';
import { renderApp } from '@test/renderApp';

jest.mock('expo-crypto', () => jest.requireActual('node:crypto'));

const api = setUpRealApi();

async function createOffice(name: string, rate: { buy: string; sell: string }) {
  const editor = await api.signIn(EDITOR_EMAIL);
  const { data: office } = await editor.post('/editor/organizations', {
    name,
    address: 'Абая, 5',
    lat: 51.13,
    lng: 71.43,
    isExchangeOffice: true,
  });
  await editor.put('/editor/office-rates', {
    items: [{ organizationId: office.id, currency: 'USD', ...rate }],
  });
}

function stepQuote(value: string, minutesAgo = 0) {
  return api.guest.post('/dev/quotes', { symbol: 'USDKZT', value, minutesAgo });
}

test('check 3: by best sell, the office at 469.90 is listed before the one at 470.50', async () => {
  await createOffice('Обменник Алтын', { buy: '468.00', sell: '469.90' });
  await createOffice('Обменник Самал', { buy: '468.80', sell: '470.50' });
  await renderApp({ apiUrl: api.url, url: '/rates' });

  await press('$ USD');
  await press(/лучшая продажа/, 'radio');

  const rows = await screen.findAllByRole('button', { name: /Обменник / });
  expect(rows).toHaveLength(2);
  expect(rows[0]).toHaveTextContent(/Алтын.*469,90.*Выгоднее всех/);
  expect(rows[1]).toHaveTextContent(/Самал.*470,50/);
});

test('check 4: a rate that was updated 30 hours ago carries the stale badge', async () => {
  await api.setClockOffset(-30 * 60 * 60);
  await createOffice('Обменник Алтын', { buy: '468.00', sell: '469.90' });
  await api.setClockOffset(0);
  await createOffice('Обменник Самал', { buy: '468.80', sell: '470.50' });

  await renderApp({ apiUrl: api.url, url: '/rates' });

  expect(await screen.findByRole('button', { name: /Алтын/ })).toHaveTextContent(/Устарел/);
  expect(screen.getByRole('button', { name: /Самал/ })).not.toHaveTextContent(/Устарел/);
});

test('check 5: a move from 470 to 475.5 sends one push and no second one within the hour', async () => {
  await stepQuote('470', 50);
  const session = await api.createSession(USER_EMAIL);
  const { device } = await renderApp({ apiUrl: api.url, url: '/quotes/USDKZT', session });
  await press('Сообщить о резком изменении');
  await press('1%');
  await press('За 1 час', 'tab');
  await press('Сохранить');
  await screen.findByText('Уведомление сохранено');

  await stepQuote('475.5');
  const { data: firstPushes } = await api.guest.get('/dev/pushes');
  await api.setClockOffset(55 * 60);
  await stepQuote('490');
  const { data: laterPushes } = await api.guest.get('/dev/pushes');

  expect(firstPushes).toMatchObject([
    { to: device.notifications.pushToken, body: expect.stringMatching(/470,00.*475,50/) },
  ]);
  expect(laterPushes).toEqual(firstPushes);
});
