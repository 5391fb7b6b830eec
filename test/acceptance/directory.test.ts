import { act, screen, waitFor } from '@testing-library/react-native';

import { EDITOR_EMAIL } from '@dev/apiClient';
import { createFakeDevice } from '@dev/device';
import { enterText, press } from '@test/actions';
import { setUpRealApi } from '@test/realApi';
import { renderApp } from '@test/renderApp';

const SEARCH_LABEL = 'Поиск по справочнику';
const DISTANCE = /\d\s(м|км)$/;

const api = setUpRealApi();

async function createOrganizations(...organizations) {
  const editor = await api.signIn(EDITOR_EMAIL);
  for (const fields of organizations) {
    await editor.post('/editor/organizations', {
      address: 'проспект Абая, 50',
      lat: 51.14,
      lng: 71.44,
      ...fields,
    });
  }
}

function openDirectory(device = createFakeDevice()) {
  return renderApp({ url: '/directory', apiUrl: api.url, device });
}

test('check 6: two selected tags show only the organization that has both', async () => {
  await createOrganizations(
    { name: 'Ночная', tags: ['24/7', 'pharmacy'] },
    { name: 'Дневная', tags: ['pharmacy'] },
  );
  await openDirectory();
  await press('Теги');
  await press('pharmacy');
  await screen.findByText('Дневная');

  await press('24/7');

  await waitFor(() => expect(screen.queryByText('Дневная')).toBeNull());
  expect(screen.getByText('Ночная')).toBeOnTheScreen();
});

test('check 7: a denied microphone is explained and the text field stays usable', async () => {
  await createOrganizations({ name: 'Шипа' }, { name: 'Арман' });
  const { device } = await openDirectory();
  await screen.findByText('Арман');
  device.speech.isPermitted = false;

  await press('Голосовой поиск');
  expect(await screen.findByText(/Нет доступа к микрофону/)).toBeOnTheScreen();

  await enterText(SEARCH_LABEL, 'шипа');
  await waitFor(() => expect(screen.queryByText('Арман')).toBeNull());
  expect(await screen.findByText('Шипа')).toBeOnTheScreen();
});

test('check 11: with location denied the map centres on the city and no distance appears', async () => {
  await createOrganizations({ name: 'Шипа' });
  const device = createFakeDevice();
  device.location.permission = 'denied';
  const { data: config } = await api.guest.get('/config');
  await openDirectory(device);
  await enterText(SEARCH_LABEL, 'шипа');
  await screen.findByText('Карта');
  expect(screen.queryByText(DISTANCE)).toBeNull();
  expect(screen.queryByText('Сначала ближайшие')).toBeNull();

  await press('Карта');
  await press('Шипа');

  expect(device.map.region).toMatchObject(config.city.center);
  expect(await screen.findByText('Маршрут')).toBeOnTheScreen();
  expect(screen.queryByText(DISTANCE)).toBeNull();
  expect(screen.queryByTestId('user-position')).toBeNull();
});

test('at 01:00, Kazakh typed in Russian letters starts a route to an open pharmacy in three taps', async () => {
  const everyDay = (open, close) => [0, 1, 2, 3, 4, 5, 6].map((day) => ({ day, open, close }));
  await createOrganizations(
    { name: 'Дәріхана «Күн»', hours: everyDay('09:00', '21:00') },
    { name: 'Дәріхана «Түн»', hours: everyDay('20:00', '03:00'), lat: 51.15, lng: 71.45 },
  );
  const nextOneAtNight = new Date().setUTCHours(24 + 20, 0, 0, 0);
  await api.setClockOffset(Math.round((nextOneAtNight - Date.now()) / 1000));
  const { device } = await openDirectory();
  device.links.installedSchemes = ['dgis'];
  await enterText(SEARCH_LABEL, 'дарихана');
  await screen.findByRole('button', { name: 'Маршрут: Дәріхана «Күн»' });

  await press('Открыто сейчас');
  await waitFor(() => expect(screen.queryByText('Дәріхана «Күн»')).toBeNull());
  await press('Маршрут: Дәріхана «Түн»');
  await press('2ГИС');

  expect(device.links.openedUrls).toEqual(['dgis://2gis.ru/routeSearch/rsType/car/to/71.45,51.15']);
});

test('a dictated phrase with a typo shows the corrected results', async () => {
  await createOrganizations({ name: 'Аптека' });
  const { device } = await openDirectory();
  await press('Голосовой поиск');

  await act(async () => device.speech.session.sendTranscript('аптнка'));
  await act(async () => device.speech.session.end());

  expect(await screen.findByText('Показаны результаты по запросу «аптека»')).toBeOnTheScreen();
});
