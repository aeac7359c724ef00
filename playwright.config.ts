import {defineConfig} from '@playwright/test';
import {findChromium} from './dev/findChromium';

export default defineConfig({
  testDir: 'test/browser',
  globalSetup: './test/browser/support/buildApp.ts',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  workers: 2,
  timeout: 120_000,
  expect: {timeout: 15_000},
  reporter: 'list',
  use: {
    launchOptions: {
      executablePath: findChromium(),
      args: ['--use-fake-device-for-media-stream'],
    },
    viewport: {width: 390, height: 844},
    locale: 'en-US',
    timezoneId: 'America/Sao_Paulo',
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
  },
});
