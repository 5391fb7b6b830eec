import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { FlatList } from 'react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { createFakeDevice } from '@dev/device';
import { SAMPLE_PHOTO } from '@dev/device/mediaPicker';
import { completeSignIn, enterText, press } from '@test/actions';
import { acceptSignIn, buildSession } from '@test/factories/account';
import { buildMedia } from '@test/factories/media';
import { submitUpload } from '@test/mediaActions';
import { setUpMemoryServer } from '@test/memoryServer';
import { renderApp } from '@test/renderApp';

const server = setUpMemoryServer();
const session = buildSession();

beforeEach(() => {
  acceptSignIn(server);
  server.setRows('/media', [buildMedia()]);
  server.setRows('/me/media', []);
});

describe('the feed and the viewer', () => {
  const getPager = () => screen.UNSAFE_getByType(FlatList);

  test('a tile opens the viewer with the caption and the author', async () => {
    await renderApp({ url: '/media' });

    await press('Фото: Байтерек ночью');

    expect(await screen.findByText('Байтерек ночью')).toBeOnTheScreen();
    expect(screen.getByText('Данияр')).toBeOnTheScreen();
  });

  test('a video stops when its page is swiped away', async () => {
    const video = buildMedia({ id: 'video', type: 'video', fileUrl: 'clip.mp4' });
    server.setRows('/media', [video, buildMedia()]);
    await renderApp({ url: '/media/viewer?id=video' });
    await screen.findByTestId('video:clip.mp4');
    const contentOffset = { x: getPager().props.getItemLayout(null, 1).offset };

    await act(async () => getPager().props.onScroll({ nativeEvent: { contentOffset } }));

    expect(screen.queryByTestId('video:clip.mp4')).toBeNull();
  });

  test('a double tap zooms in and stops the paging', async () => {
    await renderApp({ url: '/media/viewer?id=media-1' });
    await screen.findByText('Данияр');

    await act(async () => fireGestureHandler(getByGestureTestId('doubleTap')));

    await waitFor(() => expect(getPager().props.scrollEnabled).toBe(false));
  });

  test('a video that fails to load offers a refresh', async () => {
    server.setRows('/media', [buildMedia({ type: 'video', fileUrl: 'clip.mp4' })]);
    await renderApp({ url: '/media/viewer?id=media-1' });
    fireEvent(await screen.findByTestId('video:clip.mp4'), 'error');

    await press('Обновить');

    expect(await screen.findByTestId('video:clip.mp4')).toBeOnTheScreen();
  });

  test('blocking the author closes the viewer', async () => {
    server.setReply('PUT /me/blocks/user-2', {});
    await renderApp({ url: '/media', session });
    await press('Фото: Байтерек ночью');
    await press('Пожаловаться или заблокировать');
    await press(/^Заблокировать/);
    server.setRows('/media', []);

    await press('Заблокировать');

    expect(await screen.findByText('Фото и видео пока нет')).toBeOnTheScreen();
  });

  test('a link to a missing item shows the not-found message', async () => {
    await renderApp({ url: '/media/viewer?id=missing' });

    expect(await screen.findByText('Страница не найдена')).toBeOnTheScreen();
  });

  test('the add button takes a guest through sign-in to the upload screen', async () => {
    await renderApp({ url: '/media' });

    await press('Добавить фото или видео');
    await completeSignIn();

    expect(await screen.findByText('Выберите фото или видео')).toBeOnTheScreen();
  });
});

describe('the upload screen', () => {
  const openUpload = (device = createFakeDevice()) =>
    renderApp({ url: '/media/upload', session, device });

  test('a sent file is announced as sent for review', async () => {
    await openUpload();

    await submitUpload();

    expect(await screen.findByText('Отправлено на проверку')).toBeOnTheScreen();
  });

  test('a file past a limit is refused with the limit named', async () => {
    const { device } = await openUpload();
    device.mediaPicker.nextMedia = { ...SAMPLE_PHOTO, type: 'video', durationSec: 61.5 };

    await press('Галерея');

    expect(await screen.findByText(/Максимум — 60 секунд/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Отправить на проверку' })).toBeDisabled();
  });

  test('a caption of 301 characters is a field error', async () => {
    await openUpload();

    await submitUpload('я'.repeat(301));

    expect(await screen.findByText('Не больше 300 символов.')).toBeOnTheScreen();
  });

  test('a denied camera permission leads to the settings', async () => {
    const { device } = await openUpload();
    device.mediaPicker.isCameraDenied = true;

    await press('Снять фото');
    await press('Открыть настройки');

    expect(device.links.settingsOpenCount).toBe(1);
  });

  test('a full disk keeps the file and the caption', async () => {
    const { device } = await openUpload();
    device.files.isDiskFull = true;

    await submitUpload('Закат');

    expect(await screen.findByText(/Освободите место/)).toBeOnTheScreen();
    expect(screen.getByDisplayValue('Закат')).toBeOnTheScreen();
  });

  test('a photo taken before the system destroyed the app is recovered', async () => {
    const device = createFakeDevice();
    device.mediaPicker.pendingMedia = SAMPLE_PHOTO;

    await openUpload(device);

    expect(await screen.findByLabelText('Выбранный файл')).toBeOnTheScreen();
  });

  test('leaving with a typed caption needs a confirmation', async () => {
    await renderApp({ url: '/media', session });
    await press('Добавить фото или видео');
    await enterText('Подпись', 'Закат');

    await press('Назад');
    expect(screen.getByDisplayValue('Закат', { includeHiddenElements: true })).toBeOnTheScreen();

    await press('Выйти');
    await waitFor(() =>
      expect(screen.queryByDisplayValue('Закат', { includeHiddenElements: true })).toBeNull(),
    );
  });
});

describe('the own list', () => {
  const rejected = buildMedia({ userId: 'user-1', status: 'rejected', rejectReason: 'повтор' });
  beforeEach(() => server.setRows('/me/media', [rejected]));

  test('a rejected item shows its reason after an offline restart', async () => {
    const app = await renderApp({ url: '/my/media', session });
    await screen.findByText('Отклонено');

    await app.restart({ hasNetwork: false });

    expect(await screen.findByText('Причина: повтор')).toBeOnTheScreen();
  });

  test('an item opens in the viewer', async () => {
    await renderApp({ url: '/my/media', session });

    await press(/Отклонено/);

    expect(await screen.findByText('Данияр')).toBeOnTheScreen();
  });

  test('a confirmed deletion removes the item', async () => {
    await renderApp({ url: '/my/media', session });
    await press('Удалить: Байтерек ночью');
    server.setRows('/me/media', []);

    await press('Удалить');

    expect(await screen.findByText('Вы ещё ничего не добавили')).toBeOnTheScreen();
    expect(server.getRequests('DELETE /media/media-1')).toHaveLength(1);
  });
});
