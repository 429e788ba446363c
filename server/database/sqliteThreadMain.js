// Plain JavaScript, because Node loads a worker thread's file without compiling it, in the tests too.
import Sqlite from 'better-sqlite3';

/** @type {Sqlite.Database | undefined} */
let connection;

/** @param {{ file: string, readonly: boolean, sql: string, parameters: unknown[] }} query */
export default function run({ file, readonly, sql, parameters }) {
  try {
    connection ??= new Sqlite(file, { readonly, fileMustExist: true });
    const statement = connection.prepare(sql);
    if (!statement.reader) statement.run(parameters);
    return { rows: statement.reader ? statement.all(parameters) : [] };
  } catch (error) {
    // Sent as plain fields, because SQLite's error class is lost between threads.
    const { message, code } = /** @type {{ message: string, code: string }} */ (error);
    return { message, code };
  }
}

export function close() {
  connection?.close();
}
