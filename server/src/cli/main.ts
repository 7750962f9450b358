import { program } from 'commander';
import { deleteCurator, insertCurator } from '../auth/queries.js';
import { emailSchema } from '../auth/schemas.js';
import { databaseConfigSchema, loadConfig } from '../config.js';
import { migrateDatabase } from '../db/migrate.js';
import { exitWithError } from '../exit-with-error.js';
import { loadGazetteer } from '../geocode/load-gazetteer.js';
import { parseInput } from '../http/validation.js';
import { importNearbyCommand } from './import-nearby.js';
import { runWithPool } from './run-with-pool.js';

const parseEmail = (text: string) => parseInput(emailSchema, text);

program.name('npm run cli --').description('Operator commands. Each one reads DATABASE_URL.');

program
  .command('migrate')
  .description('apply pending migrations and load the bundled gazetteer')
  .action(async () => {
    const migrationNames = await migrateDatabase(loadConfig(databaseConfigSchema).DATABASE_URL);
    console.log(migrationNames.length > 0 ? `Applied ${migrationNames.join(', ')}.` : 'No pending migrations.');
    if (await runWithPool(loadGazetteer)) console.log('Loaded the gazetteer.');
  });

program
  .command('add-curator')
  .description('allow an email address to sign in as a curator')
  .argument('<email>', 'email address', parseEmail)
  .action(async (email: string) => {
    const curatorId = await runWithPool((pool) => insertCurator(pool, email));
    console.log(curatorId ? `Added curator ${email}.` : `${email} is already a curator.`);
  });

program
  .command('remove-curator')
  .description('remove a curator and revoke their sessions')
  .argument('<email>', 'email address', parseEmail)
  .action(async (email: string) => {
    if (!(await runWithPool((pool) => deleteCurator(pool, email)))) throw new Error(`${email} is not a curator.`);
    console.log(`Removed curator ${email}.`);
  });

program.addCommand(importNearbyCommand);

await program.parseAsync().catch(exitWithError);
