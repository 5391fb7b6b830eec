import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { TextInput } from 'react-native';

import { rateDraftWritten } from '@/store/rateDrafts';
import { completeSignIn, enterText, press, pullToRefresh } from '@test/actions';
import { acceptSignIn, buildSession } from '@test/factories/account';
import { buildEditorRate } from '@test/factories/editorRates';
import { setUpMemoryServer } from '@test/memoryServer';
import { renderApp } from '@test/renderApp';

const server = setUpMemoryServer();
const session = buildSession({ role: 'editor' });
const PATH = '/editor/office-rates';
const RATES = [
  buildEditorRate(),
  buildEditorRate({ organizationId: 'office-2', name: 'Самал', buy: '468.0000' }),
  buildEditorRate({ currency: 'EUR', buy: null, sell: null, updatedAt: null, staleAt: null }),
];

const openGrid = () => renderApp({ url: '/editor/rates', session });
const listSentItems = () => server.getRequests(`PUT ${PATH}`).map(({ body }) => body.items);

beforeEach(() => {
  acceptSignIn(server, session);
  server.setRows(PATH, RATES);
  server.setReply(`PUT ${PATH}`, { items: [] });
});

test('one save sends the edited and the unchanged rows of all currencies as strings', async () => {
  await openGrid();
  await press('Курс не изменился: Самал', 'checkbox');
  await press('EUR', 'tab');
  await enterText('Покупка: Жетысу', '1 545,5');
  await enterText('Продажа: Жетысу', '1550.25');

  await press('Сохранить (2)');

  await screen.findByText('Сохранено 2 курса');
  expect(listSentItems()).toEqual([
    [
      { organizationId: 'office-2', currency: 'USD', buy: '468', sell: '470.9', confirmed: false },
      {
        organizationId: 'office-1',
        currency: 'EUR',
        buy: '1545.5',
        sell: '1550.25',
        confirmed: false,
      },
    ],
  ]);
  expect(screen.getByRole('button', { name: 'Сохранить' })).toBeDisabled();
});

test('an invalid row in another currency is shown, and nothing is sent', async () => {
  await openGrid();
  await enterText('Продажа: Самал', '407,50');
  await press('EUR', 'tab');

  await press('Сохранить (1)');

  expect(await screen.findByText('Продажа не может быть ниже покупки.')).toBeOnTheScreen();
  expect(listSentItems()).toEqual([]);
});

test('only the rows that the server questioned are sent as confirmed', async () => {
  const fields = { 'items.1.buy': 'Далеко от курса Нацбанка.' };
  server.setReply(`PUT ${PATH}`, { code: 'confirmation_required', fields }, 422);
  await openGrid();
  await enterText('Покупка: Жетысу', '467');
  await enterText('Покупка: Самал', '400');
  await press('Сохранить (2)');
  await screen.findByText('Проверьте курсы');
  server.setReply(`PUT ${PATH}`, { items: [] });

  await press('Всё верно, сохранить');

  await screen.findByText('Сохранено 2 курса');
  expect(listSentItems()[1].map(({ confirmed }) => confirmed)).toEqual([false, true]);
});

test("the server's error stays on its row until the row is edited", async () => {
  const fields = { 'items.0.buy': 'Слишком много знаков.' };
  server.setReply(`PUT ${PATH}`, { code: 'invalid_input', fields }, 422);
  await openGrid();
  await enterText('Покупка: Самал', '467,12345');
  await press('Сохранить (1)');
  await screen.findByText('Слишком много знаков.');

  await enterText('Покупка: Самал', '467,12');

  expect(screen.queryByText('Слишком много знаков.')).toBeNull();
});

test('typed values survive a failed save and a restart', async () => {
  const app = await openGrid();
  await enterText('Покупка: Самал', '469,10');
  server.setReply(`PUT ${PATH}`, { code: 'internal_error' }, 500);
  await press('Сохранить (1)');
  await screen.findByText('Попробуйте ещё раз чуть позже.');

  await app.restart();

  expect(await screen.findByLabelText('Покупка: Самал')).toHaveDisplayValue('469,10');
});

test('typed values survive a 401 and are not resent', async () => {
  await openGrid();
  await enterText('Покупка: Самал', '469,10');
  server.fault = 'unauthorized';
  await press('Сохранить (1)');
  await screen.findByLabelText('Электронная почта');
  server.fault = 'none';

  await completeSignIn();

  expect(await screen.findByLabelText('Покупка: Самал')).toHaveDisplayValue('469,10');
  expect(listSentItems()).toHaveLength(1);
});

describe("yesterday's draft", () => {
  beforeEach(async () => {
    const { store } = await openGrid();
    const action = rateDraftWritten(RATES[0], { buy: '460', sell: '465' });
    action.payload.draft.editedAt -= 20 * 60 * 60 * 1000;
    await act(async () => store.dispatch(action));
    await screen.findByText(/мог устареть/);
  });

  test('can be saved only after the editor keeps it', async () => {
    expect(screen.queryByRole('button', { name: /Сохранить/ })).toBeNull();

    await press('Оставить');

    expect(screen.getByRole('button', { name: 'Сохранить (1)' })).toBeEnabled();
  });

  test('gives way to the stored rate when it is discarded', async () => {
    await press('Сбросить');

    expect(screen.getByLabelText('Покупка: Жетысу')).toHaveDisplayValue('467,50');
  });
});

test("a draft does not silently overwrite a colleague's newer rate", async () => {
  await openGrid();
  await press('Курс не изменился: Жетысу', 'checkbox');
  server.setRows(PATH, [buildEditorRate({ buy: '466', updatedAt: '2027-01-03T05:00:00Z' })]);

  await pullToRefresh();

  expect(await screen.findByText(/мог устареть/)).toBeOnTheScreen();
});

test('typing re-renders no other row', async () => {
  await openGrid();
  const { onChangeText } = (await screen.findByLabelText('Покупка: Самал')).props;

  await enterText('Покупка: Жетысу', '46');
  await enterText('Покупка: Жетысу', '466');

  expect(screen.getByLabelText('Покупка: Самал').props.onChangeText).toBe(onChangeText);
});

test('the next-field button moves from a selling price to the next office', async () => {
  await openGrid();
  fireEvent(await screen.findByLabelText('Продажа: Жетысу'), 'focus');

  await press('Следующее поле');

  const focusedInput = jest.mocked(TextInput.prototype.focus).mock.contexts.at(-1);
  expect(focusedInput.props['aria-label']).toBe('Покупка: Самал');
});

test('the search hides other offices and keeps their edits', async () => {
  await openGrid();
  await enterText('Покупка: Самал', '469');

  await enterText('Найти обменник', 'жеты');

  expect(screen.getAllByLabelText(/^Покупка: /)).toHaveLength(1);
  expect(screen.getByRole('button', { name: 'Сохранить (1)' })).toBeEnabled();
});

test('a rate is removed after a confirmation', async () => {
  await openGrid();
  await press('Убрать курс: Самал');

  await press('Убрать курс');

  await waitFor(() => expect(server.getRequests(`DELETE ${PATH}/office-2/USD`)).toHaveLength(1));
});

test('an empty grid offers to add an office', async () => {
  server.setRows(PATH, []);
  await openGrid();

  await press('Добавить организацию');

  expect(await screen.findByText('Новая организация')).toBeOnTheScreen();
});
