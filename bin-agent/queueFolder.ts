import { existsSync } from 'node:fs';
import { mkdir, open, readdir, readFile, rename, rm, writeFile } from 'node:fs/promises';
import { dirname, join, resolve } from 'node:path';
import { isDeepStrictEqual } from 'node:util';

import { binStatusSchema, calls, type Category, idSchema } from '@recycling/contract';
import { validate as isUuid } from 'uuid';
import * as z from 'zod';

import { bagSchema, type BinState, binStateSchema, refSchema } from './inputLine';

const timeSchema = z.number().optional().catch(undefined);
const confirmationSchema = bagSchema.extend({
  ref: refSchema,
  scanId: idSchema,
  binId: idSchema,
  /** When the bag went in, by the bin's wall clock. */
  depositedAt: timeSchema,
  /** The same by the server's clock, if that run knew the server's time. */
  serverTime: timeSchema,
});
export type Confirmation = z.infer<typeof confirmationSchema>;

const settingsSchema = calls.readBinSettings.reply.extend({ binId: idSchema });

const suffix = '.json';
const retryMs = 1000;

/** A flushed file can still vanish in a power cut until the folder that names it is flushed too. */
async function flushFolder(path: string): Promise<void> {
  const folder = await open(path);
  await folder.sync().finally(() => folder.close());
}

/** A power cut leaves the old content or the new, and never a part. */
async function replaceFile(file: string, content: string): Promise<void> {
  const temporary = `${file}.${process.pid}`;
  try {
    // The files hold live tokens.
    await writeFile(temporary, content, { flush: true, mode: 0o600 });
    await rename(temporary, file);
  } catch (error) {
    await rm(temporary, { force: true });
    throw error;
  }
  await flushFolder(dirname(file));
}

/**
 * Stores what must survive a power cut. Each confirmation has its own file, so no write can damage another. A write
 * never throws: on a full disk it is kept in memory, and retried until it succeeds.
 */
export class QueueFolder {
  /** The content that each file should have, and does not have yet. */
  private readonly unsaved = new Map<string, string>();
  private turn: Promise<void> = Promise.resolve();
  private retry: NodeJS.Timeout | undefined;
  private isFailing = false;

  private constructor(
    readonly path: string,
    private readonly log: (message: string) => void,
  ) {}

  static async open(given: string, log: (message: string) => void = () => undefined): Promise<QueueFolder> {
    const path = resolve(given);
    try {
      const topmostNew = await mkdir(path, { recursive: true, mode: 0o700 });
      for (let made = path; topmostNew && made.startsWith(topmostNew); made = dirname(made)) {
        await flushFolder(dirname(made));
      }
    } catch (error) {
      throw new Error(`--queue: cannot use the folder ${path}: ${(error as Error).message}`, { cause: error });
    }
    return new QueueFolder(path, log);
  }

  add(confirmation: Confirmation): Promise<void> {
    return this.write(confirmation.scanId + suffix, JSON.stringify(confirmation));
  }

  has({ scanId }: Confirmation): boolean {
    return existsSync(join(this.path, scanId + suffix));
  }

  remove({ scanId }: Confirmation): void {
    this.unsaved.delete(scanId + suffix);
    this.turn = this.turn
      .then(() => rm(join(this.path, scanId + suffix), { force: true }))
      .catch(({ message }: Error) => this.log(`Cannot remove a sent confirmation from the queue: ${message}`));
  }

  /** Oldest first. A file that cannot be read stays where it is. */
  async leftovers(): Promise<Confirmation[]> {
    const names = (await readdir(this.path)).filter(
      (name) => name.endsWith(suffix) && isUuid(name.slice(0, -suffix.length)),
    );
    const confirmations: Confirmation[] = [];
    for (const file of names.sort().map((name) => join(this.path, name))) {
      try {
        confirmations.push(confirmationSchema.parse(JSON.parse(await readFile(file, 'utf8'))));
      } catch (error) {
        if ((error as NodeJS.ErrnoException).code !== 'ENOENT') this.log(`Skipping ${file}, which is incomplete.`);
      }
    }
    return confirmations;
  }

  saveSettings(settings: z.infer<typeof settingsSchema>): void {
    void this.write('settings', JSON.stringify(settings));
  }

  async readCategories(binId: string): Promise<Category[] | undefined> {
    const settings = settingsSchema.safeParse(await this.read('settings')).data;
    return settings?.binId === binId ? settings.categories : undefined;
  }

  /** Writes only what has changed, to spare the bin's flash memory. */
  saveState({ status, fill, ...health }: BinState, { status: oldStatus, fill: oldFill, ...oldHealth }: BinState): void {
    if (status !== oldStatus) void this.write('status', status);
    if (!isDeepStrictEqual(fill, oldFill)) void this.write('fill', JSON.stringify(fill));
    if (!isDeepStrictEqual(health, oldHealth)) void this.write('health', JSON.stringify(health));
  }

  async readState(): Promise<BinState> {
    const status = binStatusSchema.catch('online').parse(await this.read('status', String));
    return binStateSchema.parse({ ...((await this.read('health')) as object), status, fill: await this.read('fill') });
  }

  /** Settles when every write so far is on disk, or has failed once more. */
  flush(): Promise<void> {
    for (const name of this.unsaved.keys()) this.turn = this.turn.then(() => this.store(name));
    return this.turn;
  }

  private write(name: string, content: string): Promise<void> {
    this.unsaved.set(name, content);
    this.turn = this.turn.then(() => this.store(name));
    return this.turn;
  }

  private async store(name: string): Promise<void> {
    const content = this.unsaved.get(name);
    if (content === undefined) return;
    try {
      await replaceFile(join(this.path, name), content);
      if (this.unsaved.get(name) === content) this.unsaved.delete(name);
      this.isFailing = false;
    } catch (error) {
      if (!this.isFailing) this.log(`Cannot write to the queue folder, and will keep trying: ${String(error)}`);
      this.isFailing = true;
      clearTimeout(this.retry);
      this.retry = setTimeout(() => void this.flush(), retryMs).unref();
    }
  }

  private read(name: string, parse: (text: string) => unknown = JSON.parse): Promise<unknown> {
    return readFile(join(this.path, name), 'utf8')
      .then(parse)
      .catch(() => undefined);
  }
}
