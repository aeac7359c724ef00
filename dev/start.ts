import {writeFileSync} from 'node:fs';
import path from 'node:path';
import {seedSampleClinic} from './sampleClinic/seedSampleClinic';
import {startDevServer} from './server/devServer';
import {createViteConfig} from './viteConfig';

const DATA_DIRECTORY = process.env.DATA_DIR ?? '.data/dev';
const STATEMENT_PATH = path.join(DATA_DIRECTORY, 'vitalis-statement.csv');

const main = async () => {
  const api = await startDevServer({
    environment: {
      PORT: '0',
      LOG_LEVEL: 'warn',
      ...process.env,
      DATA_DIR: DATA_DIRECTORY,
    },
  });
  const {database} = api.dependencies;
  if (!database.runRead(db => db.findRow('SELECT id FROM users'))) {
    console.log('Creating the sample clinic…');
    const {pendingStatement} = await database.runWrite(db =>
      seedSampleClinic(db, new Date()),
    );
    writeFileSync(STATEMENT_PATH, pendingStatement);
  }

  const {createServer} = await import('vite');
  const vite = await createServer(createViteConfig(api.url));
  await vite.listen();
  console.log(`
Guiara:           ${vite.resolvedUrls?.local[0]}
API:              ${api.url}
Sample statement: ${STATEMENT_PATH} (agreement Vitalis Saúde)
Sample photo:     dev/sampleGuide.jpg
`);
};

main();
