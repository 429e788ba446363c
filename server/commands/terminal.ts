import type { Database } from '../database/database';

/** For people. Standard output is kept for a command's result. */
export function tell(message: string): void {
  process.stderr.write(`${message}\n`);
}

export async function usingDatabase<Result>(
  opening: Promise<Database>,
  work: (database: Database) => Promise<Result>,
): Promise<Result> {
  const database = await opening;
  try {
    return await work(database);
  } finally {
    await database.close();
  }
}

export function stopSignal(): Promise<void> {
  return new Promise((resolve) => {
    // Heard every time: npm passes on a Ctrl+C that the terminal has sent already.
    process.on('SIGTERM', () => resolve()).on('SIGINT', () => resolve());
  });
}
