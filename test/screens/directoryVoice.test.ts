import { act, fireEvent, screen } from '@testing-library/react-native';

import { press } from '@test/actions';
import { openDirectory, SEARCH_LABEL, setUpDirectoryServer } from '@test/directoryScreen';

setUpDirectoryServer();

test('partial results fill the field while it listens', async () => {
  const { device } = await openDirectory();
  await press('Голосовой поиск');
  expect(screen.getByText('Говорите…')).toBeOnTheScreen();

  await act(async () => device.speech.session.sendTranscript('апте'));

  expect(screen.getByLabelText(SEARCH_LABEL, { includeHiddenElements: true })).toHaveDisplayValue(
    'апте',
  );
});

test('"Done" stops listening', async () => {
  const { device } = await openDirectory();
  await press('Голосовой поиск');

  await press('Готово');

  expect(device.speech.session).toBeUndefined();
});

test('unsupported Kazakh offers to listen in Russian', async () => {
  const { device } = await openDirectory();
  await press('Голосовой поиск');
  await act(async () => fireEvent.press(screen.getByText('Қазақша')));
  expect(device.speech.session.locale).toBe('kk-KZ');
  await act(async () => device.speech.session.end('unsupportedLanguage'));

  await press('Сказать по-русски');

  expect(device.speech.session.locale).toBe('ru-RU');
});

test.each([
  ['noSpeech', /Не удалось расслышать/],
  ['network', /нужен интернет/],
  ['unavailable', /выключено или недоступно/],
])('the error %s is explained', async (error, message) => {
  const { device } = await openDirectory();
  await press('Голосовой поиск');

  await act(async () => device.speech.session.end(error));

  expect(screen.getByText(message)).toBeOnTheScreen();
});
