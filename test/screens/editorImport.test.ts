import { screen } from '@testing-library/react-native';

import { press, pressWithoutAwaiting } from '@test/actions';
import { openEditor } from '@test/editorActions';
import { acceptSignIn } from '@test/factories/account';
import { buildEditorSummary, EDITOR_SESSION } from '@test/factories/editorContent';
import { holdResponse } from '@test/heldResponse';
import { setUpMemoryServer } from '@test/memoryServer';

const UPLOAD = 'POST /editor/organization-imports';
const REPORT_TITLE = 'Отчёт о загрузке';
const SPREADSHEET = { uri: 'data:text/csv;base64,', name: 'city.csv', mimeType: 'text/csv' };

const server = setUpMemoryServer();

beforeEach(() => {
  acceptSignIn(server, EDITOR_SESSION);
  server.setReply('GET /editor/summary', buildEditorSummary());
  server.setRows('/editor/organization-imports', []);
  server.setReply(UPLOAD, { id: 'import-1' }, 202);
});

/** Returns the function that delivers the upload's response. */
async function startUpload() {
  const { device, httpClient } = await openEditor('/import');
  const deliverResponse = holdResponse(httpClient, UPLOAD);
  device.documents.nextDocument = SPREADSHEET;
  await pressWithoutAwaiting('Выбрать файл');
  return deliverResponse;
}

test('a finished upload opens its report', async () => {
  const deliverResponse = await startUpload();

  await deliverResponse();

  expect(screen.getByRole('heading', { name: REPORT_TITLE })).toBeOnTheScreen();
});

test('an upload that finishes after the editor has left opens no report', async () => {
  const deliverResponse = await startUpload();
  await press('Назад');

  await deliverResponse();

  expect(screen.queryByRole('heading', { name: REPORT_TITLE })).toBeNull();
});
