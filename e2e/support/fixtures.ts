import { test as baseTest, expect } from '@playwright/test';
import { startStaticServer } from './staticServer';

export const EXPORT_DIRECTORIES = {
  production: process.env.E2E_EXPORT_DIRECTORY ?? 'dist',
  dev: process.env.E2E_DEV_EXPORT_DIRECTORY ?? 'dev/dist',
};

interface AppFixtures {
  /** The entry point whose export is served. Select `dev` with `test.use` to inject failures. */
  entryPoint: keyof typeof EXPORT_DIRECTORIES;
  /** Any console error or uncaught exception fails the test, unless it matches a pattern passed to this function. */
  allowErrors: (pattern: RegExp) => void;
}

export const test = baseTest.extend<AppFixtures>({
  entryPoint: ['production', { option: true }],

  baseURL: async ({ entryPoint }, provideFixture) => {
    const server = await startStaticServer(EXPORT_DIRECTORIES[entryPoint]);
    await provideFixture(server.url);
    server.close();
  },

  allowErrors: [
    async ({ context }, provideFixture) => {
      const errors: string[] = [];
      const allowedPatterns: RegExp[] = [];
      context.on('weberror', (webError) => errors.push(webError.error().stack || webError.error().message));
      context.on('console', (message) => {
        // Chromium logs GL errors as warnings.
        const isGlError = /GL_INVALID_|WebGL: INVALID_/.test(message.text());
        if (message.type() === 'error' || isGlError) errors.push(message.text());
      });
      await provideFixture((pattern) => allowedPatterns.push(pattern));
      const unexpectedErrors = errors.filter((error) => !allowedPatterns.some((pattern) => pattern.test(error)));
      expect(unexpectedErrors, 'console errors and uncaught exceptions').toEqual([]);
    },
    { auto: true },
  ],
});

export { expect };
