import { defineConfig } from 'vitest/config';

export default defineConfig({ test: { include: ['backend/test/realModel/*.check.ts'], testTimeout: 1_800_000 } });
