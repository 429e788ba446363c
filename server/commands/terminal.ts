import type { Database } from '../database/database';

/** Prints a message for the user. Standard output is kept for a command's result. */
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
    // `on` rather than `once`: npm forwards a Ctrl+C that the terminal has already sent.
    process.on('SIGTERM', () => resolve()).on('SIGINT', () => resolve());
  });
}
