import { type Migration, runStatements } from './statements';

export const addStaffWrites: Migration = (db) => runStatements(db, ``);
