import { type Migration, runStatements } from './statements';

export const reviseSigningIn: Migration = (db) => runStatements(db, ``);
