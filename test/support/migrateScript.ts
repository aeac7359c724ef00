import {Connection} from '../../server/src/database/connection';
import {migrateDatabase} from '../../server/src/database/migrate';

const [databasePath, migrationsDirectory] = process.argv.slice(2);
migrateDatabase(new Connection(databasePath), migrationsDirectory);
