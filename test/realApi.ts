import { DevApiClient } from '@dev/apiClient';
import { type ApiProcess, startApiProcess } from '@dev/apiProcess';

/** Runs the real API on its own PostgreSQL database, emptied before each test of the file. */
export function setUpRealApi(): DevApiClient {
  const client = new DevApiClient('');
  let apiProcess: ApiProcess;

  beforeAll(async () => {
    apiProcess = await startApiProcess(['--temporary', '--empty', '--port', '0']);
    client.url = apiProcess.url;
  });
  beforeEach(() => client.reset());
  afterAll(() => apiProcess.stop());

  return client;
}
