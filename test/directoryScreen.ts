import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { createFakeDevice } from '@dev/device';

import { enterText } from './actions';
import { buildCategory, buildOrganization } from './factories/organizations';
import { setUpMemoryServer } from './memoryServer';
import { renderApp } from './renderApp';

export const SEARCH_LABEL = 'Поиск по справочнику';

/** Serves three categories, two tags and the organization "Шипа". */
export function setUpDirectoryServer() {
  const server = setUpMemoryServer();

  function setPins(items, fields = {}) {
    const page = { items, clusters: [], truncated: false, correctedQuery: null };
    server.setReply('GET /organizations/pins', { ...page, ...fields });
  }

  function expectLastQuery(expected, route = 'GET /organizations') {
    return waitFor(() =>
      expect(Object.fromEntries(server.getRequests(route).at(-1).query)).toEqual(expected),
    );
  }

  beforeEach(() => {
    server.setRows('/categories', [
      buildCategory(),
      buildCategory({ id: 'food', nameRu: 'Еда', icon: 'food' }),
      buildCategory({ id: 'cafe', nameRu: 'Кафе', icon: 'food', parentId: 'food' }),
    ]);
    server.setRows('/tags', [
      { id: '1', label: '24/7' },
      { id: '2', label: 'доставка' },
    ]);
    server.setRows('/organizations', [buildOrganization()]);
    setPins([buildOrganization()]);
  });

  return { server, setPins, expectLastQuery };
}

export async function openDirectory(location = {}) {
  const device = createFakeDevice();
  Object.assign(device.location, location);
  const app = await renderApp({ url: '/directory', device });
  await screen.findByText('Шипа');
  return app;
}

export async function searchFor(text) {
  await enterText(SEARCH_LABEL, text);
  await act(async () => fireEvent(screen.getByLabelText(SEARCH_LABEL), 'submitEditing'));
  await screen.findByText('Карта');
}
