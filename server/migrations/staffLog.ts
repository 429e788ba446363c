import { type Migration, runStatements } from './statements';

export const addStaffLog: Migration = (db) => runStatements(db, ``);
