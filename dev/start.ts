/** `npm run dev`: the API with its worker, Metro for the phone, and the browser preview. */
import { networkInterfaces } from 'node:os';
import { parseArgs } from 'node:util';

import concurrently from 'concurrently';

import { startApiProcess } from './apiProcess';

const METRO_PORT = 8081;
const PREVIEW_PORT = 8082;

function findLanAddress(): string {
  const lanInterface = Object.values(networkInterfaces())
    .flat()
    .find((candidate) => candidate?.family === 'IPv4' && !candidate.internal);
  if (!lanInterface) throw new Error('--lan needs a network interface with an IPv4 address.');
  return lanInterface.address;
}

async function startDevelopment(): Promise<void> {
  const { values: flags } = parseArgs({
    options: { empty: { type: 'boolean' }, lan: { type: 'boolean' } },
  });
  const host = flags.lan ? findLanAddress() : '127.0.0.1';
  const apiOptions = [
    ...(flags.empty ? ['--empty'] : []),
    ...(flags.lan ? ['--host', '0.0.0.0', '--public-host', host] : []),
  ];
  const api = await startApiProcess(apiOptions, (line) => console.log(`[api] ${line}`));

  console.log(`
  Browser preview   http://localhost:${PREVIEW_PORT}
  Sign-in codes     ${api.url}/dev
  API               ${api.url}
  Metro (phone)     http://${flags.lan ? host : 'localhost'}:${METRO_PORT}
`);

  const env = { EXPO_PUBLIC_API_URL: api.url, EXPO_OFFLINE: '1' };
  const metroHostFlag = flags.lan ? '--lan' : '--localhost';
  const bundlers = concurrently(
    [
      { name: 'phone', command: `expo start --dev-client ${metroHostFlag} -p ${METRO_PORT}`, env },
      { name: 'preview', command: `expo start dev/preview --localhost -p ${PREVIEW_PORT}`, env },
    ],
    { killOthersOn: ['failure', 'success'] },
  );
  try {
    await Promise.race([bundlers.result, api.exited]);
  } catch {
    // The bundler has printed its own error.
    process.exitCode = 1;
  } finally {
    bundlers.commands.forEach((command) => command.kill());
    await api.stop();
  }
}

startDevelopment().catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
