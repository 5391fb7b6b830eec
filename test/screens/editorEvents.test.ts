import { act, screen } from '@testing-library/react-native';

import { press } from '@test/actions';
import { openEditor } from '@test/editorActions';
import { acceptSignIn } from '@test/factories/account';
import {
  buildEditorEvent,
  buildEditorSummary,
  EDITOR_SESSION,
} from '@test/factories/editorContent';
import { setUpMemoryServer } from '@test/memoryServer';

const server = setUpMemoryServer();

beforeEach(() => {
  acceptSignIn(server, EDITOR_SESSION);
  server.setReply('GET /editor/summary', buildEditorSummary());
  server.setRows('/editor/events', [buildEditorEvent()]);
});

describe('the event form', () => {
  const UPDATE = 'PUT /editor/events/event-1';

  test('a new event needs a title, a category, a start and a venue', async () => {
    await openEditor('/events/new');

    await press('Опубликовать');

    expect(await screen.findAllByText('Заполните это поле.')).toHaveLength(4);
  });

  test('choosing an organization links it and names the venue', async () => {
    server.setRows('/organizations', [{ id: 'hall', name: 'Филармония', address: 'Абая, 5' }]);
    await openEditor('/events/event-1');
    await press('Выбрать из справочника');
    await press(/Филармония/);

    await press('Сохранить');

    const { body } = await server.waitForRequest(UPDATE);
    expect(body).toMatchObject({ organizationId: 'hall', venueText: 'Филармония' });
  });

  test('a pin is sent as the position of a free-text venue', async () => {
    const { device } = await openEditor('/events/event-1');
    await press('Отметить на карте');
    await screen.findByTestId('map');
    await act(async () => device.map.pressAt({ lat: 51.16, lng: 71.42 }));
    await press('Готово');

    await press('Сохранить');

    expect((await server.waitForRequest(UPDATE)).body).toMatchObject({ lat: 51.16, lng: 71.42 });
  });

  test('cancelling saves the event with the cancelled status', async () => {
    await openEditor('/events/event-1');

    await press('Статус');
    await press('Отменить событие');

    expect((await server.waitForRequest(UPDATE)).body).toMatchObject({
      status: 'cancelled',
      version: 1,
    });
  });

  test("the server's field error appears under its field", async () => {
    const fields = { endsAt: 'Окончание должно быть позже начала.' };
    server.setReply(UPDATE, { code: 'invalid_input', fields }, 422);
    await openEditor('/events/event-1');

    await press('Сохранить');

    expect(await screen.findByText(fields.endsAt)).toBeOnTheScreen();
  });
});
