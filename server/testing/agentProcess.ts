import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { createInterface } from 'node:readline';

import { onTestFinished } from 'vitest';

import { commandFile } from './commandLine';

export interface AgentSetup {
  server: string;
  bin: { id: string; key: string };
  queue: string;
  flags?: string[];
  /** What Node runs, in place of the installed command. */
  program?: string[];
  env?: NodeJS.ProcessEnv;
}

/** The confirmations in a queue folder, as their files have them. */
export const queuedIn = (queue: string): string[] =>
  readdirSync(queue)
    .filter((name) => name.endsWith('.json'))
    .map((name) => readFileSync(join(queue, name), 'utf8'));

type AgentReply = Record<string, unknown>;

/** The built `bin-agent`, with the test in the firmware's place. It ends with the test at the latest. */
export class AgentProcess {
  readonly replies: AgentReply[] = [];
  stderr = '';
  readonly exitCode: Promise<number | null>;
  private readonly child;
  private readonly output;
  private linesWritten = 0;

  constructor({ server, bin, queue, flags = [], program = [commandFile, 'bin-agent'], env }: AgentSetup) {
    const args = [...program, '--server', server, '--bin', bin.id, '--queue', queue, ...flags];
    this.child = spawn(process.execPath, args, { env: { BIN_KEY: bin.key, ...env } });
    this.exitCode = once(this.child, 'close').then(() => this.child.exitCode);
    this.output = createInterface(this.child.stdout).on('line', (line) => this.replies.push(JSON.parse(line)));
    this.child.stderr.on('data', (chunk) => (this.stderr += chunk));
    onTestFinished(async () => void (await this.stop('SIGKILL')));
  }

  /** An object goes as JSON. */
  write(...lines: (string | object)[]): this {
    this.linesWritten += lines.length;
    this.child.stdin.write(lines.map((line) => `${typeof line === 'string' ? line : JSON.stringify(line)}\n`).join(''));
    return this;
  }

  /** Writes a line and waits for its answer, which comes without the line's number. */
  async ask(text: string | object): Promise<AgentReply> {
    const number = this.write(text).linesWritten;
    for (;;) {
      const { line, ...reply } = this.replies.find((candidate) => candidate.line === number) ?? {};
      if (line) return reply;
      await once(this.output, 'line');
    }
  }

  endInput(): Promise<number | null> {
    this.child.stdin.end();
    return this.exitCode;
  }

  stop(signal: NodeJS.Signals): Promise<number | null> {
    this.child.kill(signal);
    return this.exitCode;
  }
}
