import { ExpoSpeechRecognitionModule as recognizer } from 'expo-speech-recognition';

import { speech } from './speech';

jest.mock('expo-speech-recognition', () => {
  const emitter = new (jest.requireActual('node:events'))();
  return {
    ExpoSpeechRecognitionModule: {
      emit: (name, event) => emitter.emit(`speech-${name}`, event),
      addListener(name, listener) {
        emitter.on(`speech-${name}`, listener);
        return { remove: () => emitter.off(`speech-${name}`, listener) };
      },
      isRecognitionAvailable: jest.fn(() => true),
      start: jest.fn(),
      abort: jest.fn(),
    },
  };
});

beforeEach(() => jest.clearAllMocks());

const flushPromises = () => new Promise((resolve) => setImmediate(resolve));

async function startSession(locale = 'ru-RU') {
  const controller = new AbortController();
  const onTranscript = jest.fn();
  const outcome = speech.listen({ locale, onTranscript, signal: controller.signal });
  await flushPromises();
  return { controller, onTranscript, outcome };
}

test('a partial result is reported', async () => {
  const { onTranscript } = await startSession();

  recognizer.emit('result', { isFinal: false, results: [{ transcript: 'апте' }] });
  recognizer.emit('end');

  expect(onTranscript).toHaveBeenCalledWith('апте');
});

test.each([
  ['not-allowed', 'denied'],
  ['language-not-supported', 'unsupportedLanguage'],
  ['speech-timeout', 'noSpeech'],
  ['aborted', undefined],
])('the code %s ends the session with %s', async (error, expected) => {
  const { outcome } = await startSession();

  recognizer.emit('error', { error });
  recognizer.emit('end');

  expect(await outcome).toBe(expected);
});

test('a phone without a recognizer reports that it is unavailable', async () => {
  recognizer.isRecognitionAvailable.mockReturnValueOnce(false);

  expect(await (await startSession()).outcome).toBe('unavailable');
});

test('a new session starts only after the aborted one has ended', async () => {
  (await startSession('kk-KZ')).controller.abort();
  await startSession('ru-RU');
  expect(recognizer.abort).toHaveBeenCalledTimes(1);
  expect(recognizer.start).toHaveBeenCalledTimes(1);

  recognizer.emit('end');
  await flushPromises();
  recognizer.emit('end');

  expect(recognizer.start).toHaveBeenLastCalledWith(expect.objectContaining({ lang: 'ru-RU' }));
});
