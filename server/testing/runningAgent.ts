import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { createInterface } from 'node:readline';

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

/** The built `bin-agent`, with the caller in the firmware's place. */
export class RunningAgent {
  readonly replies: AgentReply[] = [];
  stderr = '';
  readonly exitCode: Promise<number | null>;
  private readonly child;
  private readonly askers = new Map<unknown, (reply: AgentReply) => void>();
  private linesWritten = 0;

  constructor({ server, bin, queue, flags = [], program = [commandFile, 'bin-agent'], env }: AgentSetup) {
    const args = [...program, '--server', server, '--bin', bin.id, '--queue', queue, ...flags];
    this.child = spawn(process.execPath, args, { env: { BIN_KEY: bin.key, ...env } });
    this.exitCode = once(this.child, 'close').then(() => this.child.exitCode);
    createInterface(this.child.stdout).on('line', (text) => {
      const answer = JSON.parse(text) as AgentReply;
      const { line, ...reply } = answer;
      this.replies.push(answer);
      this.askers.get(line)?.(reply);
    });
    this.child.stderr.on('data', (chunk) => (this.stderr += chunk));
  }

  get pid(): number | undefined {
    return this.child.pid;
  }

  /** An object goes as JSON. */
  write(...lines: (string | object)[]): this {
    this.linesWritten += lines.length;
    this.child.stdin.write(lines.map((line) => `${typeof line === 'string' ? line : JSON.stringify(line)}\n`).join(''));
    return this;
  }

  /** Writes a line and waits for its answer, which comes without the line's number. */
  ask(text: string | object): Promise<AgentReply> {
    return new Promise((resolve) => this.askers.set(this.write(text).linesWritten, resolve));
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
