import { screen } from '@testing-library/react-native';

import { enterText, press } from './actions';

/** Submits the fake picker's file from the upload screen. */
export async function submitUpload(caption = 'Перед дождём') {
  await press('Галерея');
  await screen.findByLabelText('Выбранный файл');
  await enterText('Подпись', caption);
  await press('Отправить на проверку');
}
