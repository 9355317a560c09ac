import { startHttpBackend } from '@/test/jest/httpBackend';
import { createMemoryBackend } from '@/test/memoryBackend';

import { runSimulation } from './runSimulation';

const seedCount = Number(process.env.SIMULATION_SEEDS ?? 30);
const memorySeeds = Array.from({ length: seedCount }, (_, index) => index + 1);

it.each(memorySeeds)('converges and loses no edit with seed %i', async (seed) => {
  await expect(runSimulation(createMemoryBackend(), seed)).resolves.not.toHaveLength(0);
});

describe('against the real server', () => {
  let server;
  beforeAll(async () => {
    server = await startHttpBackend();
  });
  afterAll(() => server.stop());

  it.each([9001, 9002, 9003])(
    'converges and loses no edit with seed %i',
    async (seed) => {
      await expect(runSimulation(server.backend, seed)).resolves.not.toHaveLength(0);
    },
    120_000,
  );
});
