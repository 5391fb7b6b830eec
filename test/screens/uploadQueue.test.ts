import { act, screen, waitFor } from '@testing-library/react-native';
import { AxiosError } from 'axios';

import { sessionStarted } from '@/store/session';
import { endSession } from '@/store/sessionThunks';
import { createFakeDevice } from '@dev/device';
import { SAMPLE_PHOTO } from '@dev/device/mediaPicker';
import { completeSignIn, press } from '@test/actions';
import { acceptSignIn, buildSession } from '@test/factories/account';
import { setUpMemoryServer } from '@test/memoryServer';
import { renderApp } from '@test/renderApp';

const server = setUpMemoryServer();
const session = buildSession();

/** What release 1.0 leaves in storage. Never edit it: phones in use hold this format. */
const STORED_QUEUE = String.raw`{"items":"[{\"id\":\"key-1\",\"userId\":\"user-1\",\"fileName\":\"key-1.jpg\",\"mimeType\":\"image/jpeg\",\"type\":\"photo\",\"caption\":\"Перед дождём\",\"durationSec\":null,\"rejection\":null}]","_persist":"{\"version\":1,\"rehydrated\":true}"}`;

beforeEach(() => {
  acceptSignIn(server);
  server.setRows('/media', []);
  server.setRows('/me/media', []);
});

async function createDeviceWithQueue({ hasNetwork = true } = {}) {
  const device = createFakeDevice();
  device.network.hasNetwork = hasNetwork;
  await device.storage.setItem('qalada.uploadQueue', STORED_QUEUE);
  await device.files.storeFile(SAMPLE_PHOTO.uri, 'key-1.jpg');
  return device;
}

async function startWithQueue({ hasNetwork = true, ...options } = {}) {
  const device = await createDeviceWithQueue({ hasNetwork });
  return renderApp({ url: '/my/media', session, device, ...options });
}

const getUploads = () => server.getRequests('POST /media');
const waitForNoFiles = ({ device }) => waitFor(() => expect(device.files.storedUris.size).toBe(0));

test('a queue stored by release 1.0 is sent at start with its key', async () => {
  await waitForNoFiles(await startWithQueue());

  expect(getUploads().map(({ headers }) => headers.get('Idempotency-Key'))).toEqual(['key-1']);
});

test.each([403, 429, 500])('after a %i the upload is sent by a tap', async (status) => {
  server.setReply('POST /media', {}, status);
  const app = await startWithQueue();
  await screen.findByText('Не отправилось');
  server.setReply('POST /media', { id: 'media-1', type: 'photo', status: 'pending' }, 201);

  await press(/Нажмите, чтобы повторить/);

  await waitForNoFiles(app);
  expect(getUploads()).toHaveLength(2);
});

test.each([413, 422])('a %i keeps its reason and ends the retries', async (status) => {
  server.setReply('POST /media', { message: 'Файл повреждён.' }, status);
  const app = await startWithQueue();
  await screen.findByText('Файл повреждён.');

  await app.restart();

  expect(await screen.findByText('Файл повреждён.')).toBeOnTheScreen();
  expect(getUploads()).toHaveLength(1);
});

test('an upload that keeps breaking stops after three attempts', async () => {
  const app = await startWithQueue({ hasNetwork: false });
  app.httpClient.interceptors.response.use((response) => {
    if (response.config.method === 'post') throw new AxiosError('', AxiosError.ERR_NETWORK);
    return response;
  });

  await app.setHasNetwork(true);

  await screen.findByText('Нажмите, чтобы повторить');
  expect(getUploads()).toHaveLength(3);
});

test('a running upload shows its progress and can be removed', async () => {
  server.fault = 'delay';
  const app = await startWithQueue();
  await screen.findByRole('progressbar', { name: /^Отправка/ });

  await press('Удалить: Перед дождём');
  await press('Удалить');

  await waitForNoFiles(app);
  expect(screen.queryByText('Перед дождём')).toBeNull();
});

describe('after a 401', () => {
  async function expireSession() {
    server.fault = 'unauthorized';
    const app = await startWithQueue();
    await screen.findByLabelText('Электронная почта');
    server.fault = 'none';
    return app;
  }

  test('the upload resumes after sign-in', async () => {
    await expireSession();

    await completeSignIn();

    expect(await screen.findByText('Отправлено на проверку')).toBeOnTheScreen();
  });

  test('the upload outlasts an abandoned sign-in', async () => {
    const { store } = await expireSession();
    await act(async () => store.dispatch(endSession()));

    await act(async () => store.dispatch(sessionStarted(session)));

    expect(await screen.findByText('Отправлено на проверку')).toBeOnTheScreen();
  });
});

test('another account neither sees nor sends the upload', async () => {
  const otherSession = buildSession({ id: 'user-2' });
  acceptSignIn(server, otherSession);

  await waitForNoFiles(await startWithQueue({ session: otherSession }));

  expect(await screen.findByText('Вы ещё ничего не добавили')).toBeOnTheScreen();
  expect(getUploads()).toEqual([]);
});

test('sign-out deletes the queue and its files', async () => {
  const app = await startWithQueue({ hasNetwork: false });
  await screen.findByText('В очереди');

  await act(async () => app.store.dispatch(endSession()));

  await waitForNoFiles(app);
  expect(app.store.getState().uploadQueue.items).toEqual([]);
});

test('a file that no upload refers to is deleted at start', async () => {
  const device = await createDeviceWithQueue({ hasNetwork: false });
  await device.files.storeFile(SAMPLE_PHOTO.uri, 'orphan.jpg');

  await renderApp({ session, device });

  await waitFor(() => expect([...device.files.storedUris.keys()]).toEqual(['key-1.jpg']));
});

test('an upload whose file is gone says so', async () => {
  const device = await createDeviceWithQueue();
  device.files.storedUris.clear();

  await renderApp({ url: '/my/media', session, device });

  expect(await screen.findByText(/Файла больше нет на телефоне/)).toBeOnTheScreen();
});
