import { screen, waitFor } from '@testing-library/react-native';
import { AxiosError } from 'axios';

import { USER_EMAIL } from '@dev/apiClient';
import { SAMPLE_PHOTO } from '@dev/device/mediaPicker';
import { submitUpload } from '@test/mediaActions';
import { setUpRealApi } from '@test/realApi';
import { renderApp } from '@test/renderApp';

const api = setUpRealApi();

async function openUploadScreen() {
  const session = await api.createSession(USER_EMAIL);
  return renderApp({ apiUrl: api.url, url: '/media/upload', session });
}

async function queuePhotoOffline() {
  const app = await openUploadScreen();
  await app.setHasNetwork(false);
  await submitUpload('Байтерек ночью');
  await screen.findByText('В очереди');
  return app;
}

async function expectOnePendingItem({ device }) {
  await waitFor(() => expect(device.files.storedUris.size).toBe(0));
  expect(await screen.findByText('На проверке')).toBeOnTheScreen();
  expect(screen.getAllByText('Байтерек ночью')).toHaveLength(1);
  const { data } = await (await api.signIn(USER_EMAIL)).get('/me/media');
  expect(data.items).toMatchObject([{ caption: 'Байтерек ночью', status: 'pending' }]);
}

test('check 9: a photo uploaded in airplane mode is queued, then pending once online', async () => {
  const app = await queuePhotoOffline();

  await app.setHasNetwork(true);

  await expectOnePendingItem(app);
});

test('check 9: a queued photo survives a restart', async () => {
  const app = await (await queuePhotoOffline()).restart({ url: '/my/media' });
  await screen.findByText('В очереди');

  await app.setHasNetwork(true);

  await expectOnePendingItem(app);
});

test('check 9: a retry after a lost response creates no second item', async () => {
  const app = await queuePhotoOffline();
  let uploadCount = 0;
  app.httpClient.interceptors.response.use((response) => {
    if (response.config.method === 'post' && ++uploadCount === 1) {
      throw new AxiosError('Network Error', AxiosError.ERR_NETWORK);
    }
    return response;
  });

  await app.setHasNetwork(true);

  await expectOnePendingItem(app);
  expect(uploadCount).toBe(2);
});

test('a file that is no picture shows the reason that the server gives', async () => {
  const { device } = await openUploadScreen();
  device.mediaPicker.nextMedia = { ...SAMPLE_PHOTO, uri: `data:image/jpeg;base64,${btoa('text')}` };

  await submitUpload();

  expect(await screen.findByText(/Формат файла не поддерживается/)).toBeOnTheScreen();
});
