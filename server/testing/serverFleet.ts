import { expect, onTestFinished } from 'vitest';

import { runCommand, type ServerProcess, startServerProcess } from './commandLine';
import { Resident } from './people';
import { type Grounds, prepareGrounds, TownWithDatabase } from './testCity';
import { postgresUrl } from './throwAwayDatabase';

/** For tests that make more calls than any household or bin may. */
export const looseLimits = { RATE_LIMIT_FACTOR: '10000' };

/** Real `serve` processes, which take the calls in turn: two on PostgreSQL, one on SQLite. */
export class ServerFleet extends TownWithDatabase {
  /** Oldest first. */
  readonly servers: ServerProcess[] = [];
  private turn = 0;

  private constructor(
    grounds: Grounds,
    private readonly serverEnv: NodeJS.ProcessEnv,
  ) {
    super(grounds);
  }

  /** It runs until the test ends. */
  static async start(env: NodeJS.ProcessEnv = {}, given?: Grounds): Promise<ServerFleet> {
    const grounds = given ?? (await prepareGrounds());
    const fleet = new ServerFleet(grounds, { ...grounds.env, ...env });
    onTestFinished(async () => void (await Promise.all(fleet.servers.map((server) => server.stop('SIGKILL')))));
    await Promise.all(Array.from({ length: postgresUrl ? 2 : 1 }, () => fleet.addServer()));
    return fleet;
  }

  get url(): string {
    this.turn += 1;
    return this.urlOf(this.turn % this.servers.length);
  }

  urlOf(index: number): string {
    const server = this.servers[index];
    if (!server) throw new Error('No server is up.');
    return server.url;
  }

  /** The same resident, calling one server only. */
  at(index: number, { token, user }: Resident): Resident {
    return new Resident(() => this.urlOf(index), token, user);
  }

  async addServer(): Promise<void> {
    this.servers.push(await startServerProcess(['serve'], this.serverEnv));
  }

  /** Resolves to its exit code. */
  async stopOldest(signal: NodeJS.Signals): Promise<number | null | undefined> {
    return this.servers.shift()?.stop(signal);
  }
}

/** The ids of the codes that have been credited, once `audit` has vouched for the ledger. */
export async function auditedDisposals({ grounds }: TownWithDatabase): Promise<string[]> {
  expect(await runCommand(['audit'], grounds.env)).toMatchObject({ code: 0 });
  const rows = await grounds.database.read.selectFrom('disposals').select('codeId').execute();
  return rows.map(({ codeId }) => codeId).sort();
}
