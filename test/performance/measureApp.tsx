import { measureRenders } from 'reassure';

import * as textModule from '@/components/ui/Text';
import { createApp } from '@test/renderApp';

const RUN_COUNT = 3;

type App = Awaited<ReturnType<typeof createApp>>;

/**
 * Measures the commits and the render time of the whole app, from its start to the end of
 * `scenario`. An interaction's cost is the difference from a scenario that only opens the screen.
 * It also prints how many `Text` elements rendered, which varies far less than the time.
 */
export async function measureApp(
  options: Parameters<typeof createApp>[0],
  scenario: (app: App) => Promise<unknown>,
) {
  const textSpy = jest.spyOn(textModule, 'Text');
  let app: App;
  const Root = () => app.element;

  await measureRenders(<Root />, {
    runs: RUN_COUNT,
    async beforeEach() {
      textSpy.mockClear();
      app = await createApp(options);
    },
    scenario: () => scenario(app),
    afterEach: () => app.closeStore(),
  });

  const { currentTestName } = expect.getState();
  process.stdout.write(`${currentTestName}: ${textSpy.mock.calls.length} Text renders\n`);
  textSpy.mockRestore();
}
