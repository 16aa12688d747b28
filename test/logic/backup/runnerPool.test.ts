import { createRunnerPool } from '../../../drivers/work/createRunnerPool';

const CONTENT = new Uint8Array(1);

function createPool(run: () => Promise<never>) {
  const runners = [{ run: jest.fn(run) }, { run: jest.fn(run) }];
  return {
    pool: createRunnerPool(runners),
    getTaskCounts: () => runners.map(runner => runner.run.mock.calls.length),
  };
}

test('concurrent tasks are spread over the runners', () => {
  const { pool, getTaskCounts } = createPool(() => new Promise(() => {}));
  pool.run('deflateEntry', CONTENT);
  pool.run('deflateEntry', CONTENT);
  pool.run('deflateEntry', CONTENT);
  expect(getTaskCounts()).toEqual([2, 1]);
});

test('a runner is free again after its task fails', async () => {
  const { pool, getTaskCounts } = createPool(() => Promise.reject(new Error()));
  await expect(pool.run('deflateEntry', CONTENT)).rejects.toThrow();
  await expect(pool.run('deflateEntry', CONTENT)).rejects.toThrow();
  expect(getTaskCounts()).toEqual([2, 0]);
});
