import { existsSync } from 'node:fs';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { demoCalls } from '../../dev/demoCalls';
import { packagePath } from '../../server/config/paths';
import { Caller } from '../../server/testing/caller';
import { type ServerProcess, startServerProcess } from '../../server/testing/commandLine';
import { StandInBin, Town } from '../../server/testing/people';

function startDemoProcess(checkout: string, folder: string, env: NodeJS.ProcessEnv = {}): Promise<ServerProcess> {
  const [main, args] = [join(checkout, 'dev/main.ts'), ['--no-households', '--data', folder]];
  // The benchmark compares with 0.2.0, whose demo is a command of its server.
  if (!existsSync(main)) return startServerProcess(['demo', ...args], env, join(checkout, 'dist/cli/main.js'));
  return startServerProcess(args, { ...env, NODE_OPTIONS: '--import tsx' }, main);
}

/** What `npm run dev` starts, on a throw-away database: the real server, with a mailbox and a movable clock. */
export class DemoCity extends Town {
  private readonly controls = new Caller(() => `${this.url}/demo`);

  private constructor(
    private readonly checkout: string,
    private readonly folder: string,
    private server: ServerProcess,
  ) {
    super();
  }

  static async start(checkout = packagePath('')): Promise<DemoCity> {
    const folder = await mkdtemp(join(tmpdir(), 'recycling-e2e-'));
    return new DemoCity(checkout, folder, await startDemoProcess(checkout, folder));
  }

  get url(): string {
    return this.server.url;
  }

  /** The settings with which `runCommand` reaches this city's database. */
  get env(): NodeJS.ProcessEnv {
    return { DATABASE_URL: join(this.folder, 'demo.sqlite') };
  }

  async latestPasscode(email: string): Promise<string> {
    const letter = (await this.controls.call(demoCalls.readDemo)).letters.find(({ to }) => to === email);
    if (!letter) throw new Error(`No mail for ${email}`);
    return letter.passcode;
  }

  /** One of the sample bins: b1 takes everything, b3 glass alone. Asking again ends the earlier key. */
  async bin(id = 'b1'): Promise<StandInBin> {
    const { key } = await this.controls.call(demoCalls.borrowBinKey, { params: { id } });
    return new StandInBin(() => this.url, key, id);
  }

  advanceHours(hours: number): Promise<void> {
    return this.controls.call(demoCalls.advanceClock, { body: { hours } });
  }

  async stop(signal?: NodeJS.Signals): Promise<void> {
    await this.server.stop(signal);
  }

  /** After `stop`: the same database at the same address. */
  async startAgain(settings: NodeJS.ProcessEnv = {}): Promise<void> {
    this.server = await startDemoProcess(this.checkout, this.folder, { ...settings, PORT: new URL(this.url).port });
  }

  async remove(): Promise<void> {
    await this.stop('SIGKILL');
    await rm(this.folder, { recursive: true, force: true });
  }
}
