import { expect, onTestFinished } from 'vitest';

import { runCommand, type ServerProcess, startServerProcess } from './commandLine';
import { Resident } from './people';
import { type TestEnvironment, prepareEnvironment, TownWithDatabase } from './testCity';
import { postgresUrl } from './temporaryDatabase';

/** For tests that make more calls than any household or bin may. */
export const looseLimits = { RATE_LIMIT_FACTOR: '10000' };

/** Real `serve` processes, which take the calls in turn: two on PostgreSQL, one on SQLite. */
export class ServerFleet extends TownWithDatabase {
  /** Oldest first. */
  readonly servers: ServerProcess[] = [];
  private turn = 0;

  private constructor(
    environment: TestEnvironment,
    private readonly serverEnv: NodeJS.ProcessEnv,
  ) {
    super(environment);
  }

  /** It runs until the test ends. */
  static async start(env: NodeJS.ProcessEnv = {}, given?: TestEnvironment): Promise<ServerFleet> {
    const environment = given ?? (await prepareEnvironment());
    const fleet = new ServerFleet(environment, { ...environment.env, ...env });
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
export async function auditedDisposals({ environment }: TownWithDatabase): Promise<string[]> {
  expect(await runCommand(['audit'], environment.env)).toMatchObject({ code: 0 });
  const rows = await environment.database.read.selectFrom('disposals').select('codeId').execute();
  return rows.map(({ codeId }) => codeId).sort();
}
