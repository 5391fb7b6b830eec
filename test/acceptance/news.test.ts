import { screen } from '@testing-library/react-native';

import { EDITOR_EMAIL } from '@dev/apiClient';
import { press, pullToRefresh } from '@test/actions';
import { setUpRealApi } from '@test/realApi';
import { renderApp } from '@test/renderApp';

const api = setUpRealApi();

test('check 1: a fresh install shows that there is no news yet', async () => {
  await renderApp({ apiUrl: api.url });

  expect(await screen.findByText('Новостей пока нет')).toBeOnTheScreen();
});

test('check 2: a published city article appears under City and not under Country', async () => {
  await renderApp({ apiUrl: api.url });
  await press('Город');
  await screen.findByText('Новостей пока нет');
  const editor = await api.signIn(EDITOR_EMAIL);
  await editor.post('/editor/news', {
    title: 'Открылся мост',
    bodyMd: 'Текст',
    scope: 'city',
    status: 'published',
  });

  await pullToRefresh();
  expect(await screen.findByText('Открылся мост')).toBeOnTheScreen();

  await press('Казахстан');
  await screen.findByText('Новостей пока нет');
  expect(screen.queryByText('Открылся мост')).toBeNull();
});
