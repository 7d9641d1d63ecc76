import { defineConfig } from 'vitest/config';

const NEEDS_PLAY_BY_PLAY = '{src,tools}/**/*.mlb.test.ts';

export default defineConfig({
  test: {
    // The default leaves one core idle, which on two cores is half of them.
    maxWorkers: '100%',
    projects: [
      {
        test: {
          name: 'unit',
          include: ['{src,tools,dev}/**/*.test.ts'],
          exclude: [NEEDS_PLAY_BY_PLAY],
          isolate: false,
          testTimeout: 240_000,
        },
      },
      { test: { name: 'mlb', include: [NEEDS_PLAY_BY_PLAY], testTimeout: 900_000 } },
    ],
  },
});
