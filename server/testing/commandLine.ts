import { type ChildProcess, spawn } from 'node:child_process';
import { once } from 'node:events';
import { devNull } from 'node:os';
import { createInterface } from 'node:readline';
import { text } from 'node:stream/consumers';

import { packagePath } from '../config/paths';

/** The built command, which `npm run build:cli` makes. */
export const commandFile = packagePath('dist/cli/main.js');

/** On a machine that also runs a city, its settings file must not reach a test. */
const noSettingsFile = { SETTINGS_FILE: devNull };

export interface Outcome {
  code: number | null;
  stdout: string;
  stderr: string;
}

/** The command sees `env` alone, so that a developer's own settings cannot reach a test. */
export async function runCommand(args: string[], env: NodeJS.ProcessEnv = {}, cwd?: string): Promise<Outcome> {
  const child = spawn(process.execPath, [commandFile, ...args], {
    env: { ...noSettingsFile, ...env },
    cwd,
    stdio: ['ignore', 'pipe', 'pipe'],
  });
  const [stdout, stderr] = await Promise.all([text(child.stdout), text(child.stderr), once(child, 'close')]);
  return { code: child.exitCode, stdout, stderr };
}

export interface ServerProcess {
  url: string;
  child: ChildProcess;
  /** All that it has printed. */
  output(): string;
  /** Resolves to the exit code. */
  stop(signal?: NodeJS.Signals): Promise<number | null>;
}

/** Starts a server, on a free port unless `env` names one, and waits until it listens. */
export function startServerProcess(args: string[], env: NodeJS.ProcessEnv, file = commandFile): Promise<ServerProcess> {
  const child = spawn(process.execPath, [file, ...args], { env: { PORT: '0', ...noSettingsFile, ...env } });
  const closed = once(child, 'close');
  let output = '';
  child.stderr.on('data', (chunk) => (output += chunk));

  async function stop(signal: NodeJS.Signals = 'SIGTERM'): Promise<number | null> {
    child.kill(signal);
    await closed;
    return child.exitCode;
  }

  return new Promise((resolve, reject) => {
    createInterface(child.stdout).on('line', (line) => {
      output += `${line}\n`;
      const url = /http:\/\/127\.0\.0\.1:\d+/.exec(line)?.[0];
      if (url) resolve({ url, child, output: () => output, stop });
    });
    void closed.then(() => reject(new Error(`The server ended before it listened:\n${output}`)));
  });
}
