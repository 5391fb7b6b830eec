import { screen } from '@testing-library/react-native';

import { enterText, press } from '@test/actions';
import { acceptSignIn, buildSession } from '@test/factories/account';
import { setUpMemoryServer } from '@test/memoryServer';
import { renderApp } from '@test/renderApp';

const server = setUpMemoryServer();
const session = buildSession({ role: 'editor' });
const HOUSE = { label: 'проспект Абая, 5', lat: 51.16, lng: 71.41, precision: 'house' };
const STREET = { label: 'улица Абая', lat: 51.17, lng: 71.42, precision: 'street' };

async function typeAddress(reply: object, status = 200) {
  acceptSignIn(server, session);
  server.setReply('GET /editor/geocode', reply, status);
  const app = await renderApp({ url: '/editor/organizations/new', session });
  await enterText('Адрес', 'Абая 5');
  return app;
}

test('a house fills in the address and the pin, and both survive a restart', async () => {
  const app = await typeAddress({ items: [HOUSE, STREET] });
  await press(HOUSE.label);

  const { device } = await app.restart();

  expect(await screen.findByLabelText('Адрес')).toHaveDisplayValue(HOUSE.label);
  expect(device.map.region).toMatchObject({ lat: HOUSE.lat, lng: HOUSE.lng });
});

test('a street keeps the typed house number and asks to move the pin', async () => {
  await typeAddress({ items: [STREET] });

  await press(/Только улица/);

  expect(screen.getByText(/метка стоит на улице/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Адрес')).toHaveDisplayValue('Абая 5');
});

test.each([
  [{ items: [], isAddressTableEmpty: false }, 200, /Такой адрес не найден/],
  [{ code: 'internal_error' }, 500, /Не удалось получить подсказки/],
])('the reply %j points to the map', async (reply, status, message) => {
  await typeAddress(reply, status);

  expect(await screen.findByText(message)).toBeOnTheScreen();
});
