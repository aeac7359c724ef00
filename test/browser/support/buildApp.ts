import {createViteConfig} from '../../../dev/viteConfig';

/** Bundles the browser app once per run, with React's development warnings on. */
const buildApp = async () => {
  process.env.NODE_ENV = 'development';
  const {build} = await import('vite');
  await build({...createViteConfig(), mode: 'development'});
};

export default buildApp;
