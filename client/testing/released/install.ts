// Import this first: it leaves the phone as release 0.1.0 did, before any of the app has read it.
import { phone, sqlite } from '../fakePhone';
import stored from './0.1.0.json';

const database = sqlite.openDatabaseSync();
database.execSync('create table shelf (key text primary key, value text not null)');
for (const { key, value } of stored.rows) database.runSync('insert into shelf values (?, ?)', key, value);
phone.secrets = new Map(Object.entries(stored.secureStore));
