import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['{core,bank,backend}/test/**/*.test.ts', 'mobile/test/stores/**/*.test.ts'],
    testTimeout: 300_000,
    hookTimeout: 300_000,
  },
});
