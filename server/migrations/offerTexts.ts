import { type Migration, runStatements } from './statements';

export const addOfferTexts: Migration = (db) => runStatements(db, ``);
