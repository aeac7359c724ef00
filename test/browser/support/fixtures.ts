import {expect, test as base} from '@playwright/test';
import {OWNER_ACCOUNT} from '../../../dev/accounts';
import {seedSampleClinic} from '../../../dev/sampleClinic/seedSampleClinic';
import {createViteConfig} from '../../../dev/viteConfig';
import {createClinic} from '../../support/clinic';
import {startTestServer} from '../../support/server';

export const test = base.extend({
  server: [
    async ({}, provide) => {
      const server = await startTestServer();
      await provide(server);
      await server.stop();
    },
    {scope: 'worker'},
  ],

  appUrl: [
    async ({server}, provide) => {
      const {preview} = await import('vite');
      const webServer = await preview({
        ...createViteConfig(server.url),
        preview: {port: 0},
      });
      await provide(webServer.resolvedUrls.local[0]);
      await webServer.close();
    },
    {scope: 'worker'},
  ],

  /** Shared by the worker's tests, which must not change it. */
  sampleClinic: [
    async ({server}, provide) => {
      await server.dependencies.database.runWrite(db =>
        seedSampleClinic(db, new Date()),
      );
      const owner = await server.signIn(OWNER_ACCOUNT);
      const [organization] = (await owner.get('/organizations')).items;
      await provide({
        organization,
        api: owner.selectOrganization(organization.id),
      });
    },
    {scope: 'worker'},
  ],

  baseURL: ({appUrl}, provide) => provide(appUrl),

  clinic: async ({server}, provide) => provide(await createClinic(server)),

  /** Fails the test on an uncaught exception, or on a console warning or error. */
  page: async ({page}, provide) => {
    const problems = [];
    page.on('pageerror', error => problems.push(error.stack));
    page.on('console', message => {
      // Chromium itself logs every refused or failed request.
      const isNetworkLog = message.text().startsWith('Failed to load resource');
      if (['warning', 'error'].includes(message.type()) && !isNetworkLog) {
        problems.push(message.text());
      }
    });
    await provide(page);
    expect(problems).toEqual([]);
  },
});

export {expect};
