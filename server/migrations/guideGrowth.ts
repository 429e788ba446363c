import { type Migration, runStatements } from './statements';

export const addGuideGrowth: Migration = (db) => runStatements(db, ``);
