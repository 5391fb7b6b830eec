import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { existsSync } from 'node:fs';
import path from 'node:path';
import { createInterface } from 'node:readline';

const SERVER_DIRECTORY = path.resolve(__dirname, '../server');
const PYTHON_PATH = path.join(SERVER_DIRECTORY, '.venv/bin/python');

export interface ApiProcess {
  url: string;
  /** Resolves when the process has ended, for any reason. */
  exited: Promise<unknown>;
  stop: () => Promise<void>;
}

/** Starts the dev server (`python -m dev`) with `options` and waits until it listens. */
export async function startApiProcess(
  options: string[],
  onLogLine?: (line: string) => void,
): Promise<ApiProcess> {
  if (!existsSync(PYTHON_PATH)) {
    throw new Error("The server's packages are missing. Run: poetry -C server install");
  }
  const child = spawn(PYTHON_PATH, ['-m', 'dev', ...options], { cwd: SERVER_DIRECTORY });
  const exited = once(child, 'close');

  const startupLog: string[] = [];
  let handleLogLine = (line: string): void => void startupLog.push(line);
  createInterface(child.stderr).on('line', (line) => handleLogLine(line));

  const url = await new Promise<string>((resolve, reject) => {
    createInterface(child.stdout).on('line', (line) => {
      const readyUrl = /^API ready at (\S+)/.exec(line)?.[1];
      if (readyUrl) resolve(readyUrl);
    });
    void exited.then(() => reject(new Error(startupLog.join('\n'))));
  });
  handleLogLine = (line) => onLogLine?.(line);

  return {
    url,
    exited,
    async stop() {
      child.kill('SIGTERM');
      await exited;
    },
  };
}
