import { mkdir, open, readdir, readFile, rename, rm, writeFile } from 'node:fs/promises';
import { dirname, join, resolve } from 'node:path';

import {
  type BinStatus,
  binStatusSchema,
  calls,
  type Category,
  type Fill,
  fillSchema,
  idSchema,
} from '@recycling/contract';
import { validate as isUuid } from 'uuid';
import * as z from 'zod';

import { bagSchema, referenceSchema } from './inputLine';

const confirmationSchema = bagSchema.extend({
  ...referenceSchema.shape,
  scanId: idSchema,
  binId: idSchema,
  /** By the wall clock. */
  depositedAt: z.number().optional().catch(undefined),
});
export type Confirmation = z.infer<typeof confirmationSchema>;

const settingsSchema = calls.readBinSettings.reply.extend({ binId: idSchema });

interface StateFiles {
  status: BinStatus;
  fill: Fill;
  settings: z.infer<typeof settingsSchema>;
}

const suffix = '.json';
// The files hold live tokens.
const flushed = { flush: true, mode: 0o600 };

/** A flushed file can still vanish in a power cut until the folder that names it is flushed too. */
async function flushFolder(path: string): Promise<void> {
  const folder = await open(path);
  await folder.sync().finally(() => folder.close());
}

/** What must outlive a power cut. Each confirmation has a file of its own, so no write can damage another. */
export class QueueFolder {
  private constructor(readonly path: string) {}

  static async open(given: string): Promise<QueueFolder> {
    const path = resolve(given);
    try {
      const topmostNew = await mkdir(path, { recursive: true, mode: 0o700 });
      for (let made = path; topmostNew && made.startsWith(topmostNew); made = dirname(made)) {
        await flushFolder(dirname(made));
      }
    } catch (error) {
      throw new Error(`--queue: cannot use the folder ${path}: ${(error as Error).message}`, { cause: error });
    }
    return new QueueFolder(path);
  }

  async add(confirmation: Confirmation): Promise<void> {
    await writeFile(this.fileOf(confirmation), JSON.stringify(confirmation), flushed);
    await flushFolder(this.path);
  }

  remove(confirmation: Confirmation): Promise<void> {
    return rm(this.fileOf(confirmation), { force: true });
  }

  /** Oldest first. A file that cannot be read stays where it is, since another agent may be writing it. */
  async leftovers(onUnreadable: (file: string) => void): Promise<Confirmation[]> {
    const names = (await readdir(this.path)).filter(
      (name) => name.endsWith(suffix) && isUuid(name.slice(0, -suffix.length)),
    );
    const confirmations: Confirmation[] = [];
    for (const file of names.sort().map((name) => join(this.path, name))) {
      try {
        confirmations.push(confirmationSchema.parse(JSON.parse(await readFile(file, 'utf8'))));
      } catch (error) {
        if ((error as NodeJS.ErrnoException).code !== 'ENOENT') onUnreadable(file);
      }
    }
    return confirmations;
  }

  /** Replaces a state file atomically. The status is a bare word, and the others are JSON. */
  async save<Name extends keyof StateFiles>(name: Name, value: StateFiles[Name]): Promise<void> {
    const temporary = join(this.path, `${name}.${process.pid}`);
    await writeFile(temporary, typeof value === 'string' ? value : JSON.stringify(value), flushed);
    await rename(temporary, join(this.path, name));
    await flushFolder(this.path);
  }

  async status(): Promise<BinStatus> {
    return binStatusSchema.catch('online').parse(await this.read('status', String));
  }

  async fill(): Promise<Fill | undefined> {
    return fillSchema.safeParse(await this.read('fill', JSON.parse)).data;
  }

  async readCategories(binId: string): Promise<Category[] | undefined> {
    const settings = settingsSchema.safeParse(await this.read('settings', JSON.parse)).data;
    return settings?.binId === binId ? settings.categories : undefined;
  }

  private read(name: keyof StateFiles, parse: (text: string) => unknown): Promise<unknown> {
    return readFile(join(this.path, name), 'utf8')
      .then(parse)
      .catch(() => undefined);
  }

  private fileOf({ scanId }: Confirmation): string {
    return join(this.path, scanId + suffix);
  }
}
