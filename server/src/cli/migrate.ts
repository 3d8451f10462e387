import { migrateDatabase } from '../database/migrate-database.js';

const { DATABASE_URL } = process.env;
if (!DATABASE_URL) throw new Error('DATABASE_URL is not set');

const names = await migrateDatabase(DATABASE_URL);
console.log(names.length > 0 ? `Applied ${names.join(', ')}` : 'The database is up to date');
