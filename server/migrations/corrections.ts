import { type Migration, runStatements } from './statements';

export const addCorrections: Migration = (db) => runStatements(db, ``);
