// Upgrades the database that its argument names, and is killed once every migration has run but none is committed.
import { openOrCreateDatabase } from '../database/open';

const database = await openOrCreateDatabase(process.argv[2] ?? '', (message) => {
  if (message.includes('saving')) process.kill(process.pid, 'SIGKILL');
});
await database.close();
