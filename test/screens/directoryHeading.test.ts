import { screen } from '@testing-library/react-native';

import { buildOrganization } from '@test/factories/organizations';
import { setUpMemoryServer } from '@test/memoryServer';
import { renderApp } from '@test/renderApp';

const server = setUpMemoryServer();

beforeEach(() => {
  server.setRows('/categories', []);
  server.setRows('/tags', []);
});

test.each([
  ['Места в городе', { ratingAverage: null, ratingCount: 0 }],
  ['С высоким рейтингом', { ratingAverage: '4.5', ratingCount: 2 }],
])('the start screen is headed "%s" when its first place has %j', async (heading, rating) => {
  server.setRows('/organizations', [buildOrganization(rating)]);

  await renderApp({ url: '/directory' });

  await screen.findByText('Шипа');
  expect(screen.getByRole('heading', { name: heading })).toBeOnTheScreen();
});
