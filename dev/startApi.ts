import {startDevServer} from './server/devServer';

const main = async () => {
  const server = await startDevServer({
    environment: {DATA_DIR: '.data/api', ...process.env},
  });
  console.log(`Guiara development API: ${server.url}`);
  process.once('SIGTERM', server.stop);
  process.once('SIGINT', server.stop);
};

main();
