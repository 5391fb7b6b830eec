import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Switch } from 'react-native';

import { createFakeDevice } from '@dev/device';
import { completeSignIn, enterText, press, signInAfterRejection } from '@test/actions';
import { acceptSignIn, buildSession } from '@test/factories/account';
import { buildAlert, buildQuote } from '@test/factories/rates';
import { setUpMemoryServer } from '@test/memoryServer';
import { renderApp } from '@test/renderApp';

jest.mock('expo-crypto', () => ({ randomUUID: () => 'new-alert' }));

const server = setUpMemoryServer();
const session = buildSession();
const THRESHOLD_LABEL = 'Изменение не меньше, %';

const getBodies = (route: string) => server.getRequests(route).map(({ body }) => body);

function createDevice(notificationFields: object) {
  const device = createFakeDevice();
  Object.assign(device.notifications, notificationFields);
  return device;
}

beforeEach(() => {
  acceptSignIn(server, session);
  server.setReply('PATCH /me', session.user);
  server.setReply('PUT /alerts/new-alert', buildAlert());
  server.setRows('/quotes', [buildQuote()]);
  server.setRows('/me/alerts', []);
});

describe('alert setup', () => {
  async function openSetup(options: object = { session }) {
    const app = await renderApp({ url: '/quotes/USDKZT', ...options });
    await press('Сообщить о резком изменении');
    return app;
  }

  test('saving sends the alert and the push token', async () => {
    const { device } = await openSetup();
    await press('Увеличить порог');
    await press('За 24 часа', 'tab');

    await press('Сохранить');

    await screen.findByText('Уведомление сохранено');
    expect(getBodies('PUT /alerts/new-alert')).toEqual([
      { symbol: 'USDKZT', thresholdPct: 1.5, window: '24h', enabled: true },
    ]);
    expect(getBodies('PATCH /me')).toEqual([{ pushToken: device.notifications.pushToken }]);
  });

  test('a threshold out of range is a field error and cannot be saved', async () => {
    await openSetup();

    await enterText(THRESHOLD_LABEL, '25');

    expect(screen.getByText(/Введите число от 0,5 до 20/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Сохранить' })).toBeDisabled();
  });

  test('a denied permission shows a note whose button opens the settings', async () => {
    const { device } = await openSetup({
      session,
      device: createDevice({ promptResult: 'denied' }),
    });
    await press('Сохранить');
    await screen.findByText(/Уведомления запрещены на этом телефоне/);

    await press('Открыть настройки');

    expect(device.links.settingsOpenCount).toBe(1);
  });

  test('an unreachable push service is reported', async () => {
    await openSetup({ session, device: createDevice({ pushToken: null }) });

    await press('Сохранить');

    expect(await screen.findByText(/Не удалось подключить этот телефон/)).toBeOnTheScreen();
  });

  test('the alert of a guest is saved after the sign-in', async () => {
    await openSetup({});
    await press('2%');
    await press('Сохранить');

    await completeSignIn();

    await screen.findByText('Уведомление сохранено');
    expect(getBodies('PUT /alerts/new-alert')).toMatchObject([{ thresholdPct: 2 }]);
  });

  test('a 401 leads to the sign-in and back to the typed threshold', async () => {
    await openSetup();
    await enterText(THRESHOLD_LABEL, '0,75');

    await signInAfterRejection(server, () => press('Сохранить'));

    expect(await screen.findByLabelText(THRESHOLD_LABEL)).toHaveDisplayValue('0,75');
  });

  test('another account that signs in after a 401 does not get the open form', async () => {
    const { store } = await openSetup();
    acceptSignIn(server, buildSession({ id: 'user-3' }));

    await signInAfterRejection(server, () => press('Сохранить'));

    await screen.findByRole('button', { name: 'Сообщить о резком изменении' });
    expect(store.getState().session.user.id).toBe('user-3');
    expect(screen.queryByLabelText(THRESHOLD_LABEL)).toBeNull();
  });

  test('saving offline explains and sends nothing', async () => {
    const app = await openSetup();
    await app.setHasNetwork(false);

    await press('Сохранить');

    expect(await screen.findByText(/Это действие станет доступно/)).toBeOnTheScreen();
    expect(getBodies('PUT /alerts/new-alert')).toEqual([]);
  });
});

describe('my alerts', () => {
  test('the first alert can be created from the empty list', async () => {
    await renderApp({ url: '/my/alerts', session });

    await press('Добавить уведомление');
    await press(/Золото/);
    await press('Сохранить');

    await screen.findByText('Уведомление сохранено');
    expect(getBodies('PUT /alerts/new-alert')).toMatchObject([{ symbol: 'XAU' }]);
  });

  test('the switch disables an alert without asking for permission', async () => {
    server.setRows('/me/alerts', [buildAlert()]);
    server.setReply('PUT /alerts/alert-1', buildAlert({ enabled: false }));
    const { device } = await renderApp({ url: '/my/alerts', session });
    const toggle = await screen.findByLabelText('USD/KZT, От 1% за час');
    server.setRows('/me/alerts', [buildAlert({ enabled: false })]);

    await act(async () => fireEvent(toggle, 'valueChange', false));

    await waitFor(() => expect(screen.queryByText('Разрешить')).toBeNull());
    expect(getBodies('PUT /alerts/alert-1')).toMatchObject([{ enabled: false }]);
    expect(device.notifications.permission).toBe('undetermined');
  });

  describe('a switch that meets a 401', () => {
    const UPDATE = 'PUT /alerts/alert-1';
    const findToggle = () => screen.findByLabelText('USD/KZT, От 1% за час');
    const isSwitchedOn = () => screen.UNSAFE_getByType(Switch).props.value;

    beforeEach(async () => {
      server.setRows('/me/alerts', [buildAlert()]);
      server.setReply(UPDATE, buildAlert({ enabled: false }));
      await renderApp({ url: '/my/alerts', session });
    });

    async function switchOffAndSignIn() {
      const toggle = await findToggle();
      await signInAfterRejection(server, async () => void fireEvent(toggle, 'valueChange', false));
    }

    test('it is sent again after the sign-in', async () => {
      await switchOffAndSignIn();

      expect((await server.waitForRequest(UPDATE, 2)).body.enabled).toBe(false);
      expect(isSwitchedOn()).toBe(false);
    });

    test('it is not sent for another account', async () => {
      await findToggle();
      acceptSignIn(server, buildSession({ id: 'user-3' }));

      await switchOffAndSignIn();

      await findToggle();
      await waitFor(() => expect(isSwitchedOn()).toBe(true));
      expect(server.getRequests(UPDATE)).toHaveLength(1);
    });
  });

  test('moving an alert to a window in use warns of the replacement', async () => {
    server.setRows('/me/alerts', [
      buildAlert(),
      buildAlert({ id: 'alert-2', window: '24h', thresholdPct: 5 }),
    ]);
    await renderApp({ url: '/my/alerts', session });
    await press(/От 1% за час/);

    await press('За 24 часа', 'tab');

    expect(screen.getByText(/уже есть уведомление с порогом 5%/)).toBeOnTheScreen();
  });

  test('an alert is deleted after a confirmation', async () => {
    server.setRows('/me/alerts', [buildAlert()]);
    server.setRows('/alerts', [buildAlert()]);
    await renderApp({ url: '/my/alerts', session });
    await press(/От 1% за час/);
    await press('Удалить уведомление');
    server.setRows('/me/alerts', []);

    await press('Удалить');

    expect(await screen.findByText('Уведомлений пока нет')).toBeOnTheScreen();
    expect(server.getRequests('DELETE /alerts/alert-1')).toHaveLength(1);
  });

  test('a sign-in registers the push token if the permission is already granted', async () => {
    const device = createDevice({ permission: 'granted' });
    await renderApp({ url: '/my/alerts', device });
    await press('Войти');

    await completeSignIn();

    await waitFor(() =>
      expect(getBodies('PATCH /me')).toEqual([{ pushToken: device.notifications.pushToken }]),
    );
  });
});
