import { expect, it } from 'vitest';
import { setUpTestServer } from '../testing/test-server';
import { StatementPipeline } from './statement-pipeline';

const server = setUpTestServer();

it('has completed every statement in order when flush resolves', async () => {
  const pipeline = new StatementPipeline(server.database);
  await pipeline.send('CREATE TABLE numbers (value integer)', []);
  await pipeline.send('INSERT INTO numbers SELECT $1 FROM pg_sleep(0.05)', [1]);
  await pipeline.send('UPDATE numbers SET value = value + $1', [2]);

  await pipeline.flush();

  const { rows } = await server.database.query('TABLE numbers');
  expect(rows).toEqual([{ value: 3 }]);
});

it('rejects the next send after a failed statement', async () => {
  const pipeline = new StatementPipeline(server.database);
  await pipeline.send('SELECT 1 / $1', [0]);

  await expect(pipeline.send('SELECT 1', [])).rejects.toThrow(
    'division by zero',
  );
});

it('rejects flush when the last statement fails', async () => {
  const pipeline = new StatementPipeline(server.database);
  await pipeline.send('SELECT 1 / $1', [0]);

  await expect(pipeline.flush()).rejects.toThrow('division by zero');
});
