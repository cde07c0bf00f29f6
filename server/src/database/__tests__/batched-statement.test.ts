import { describe, expect, it, vi } from 'vitest';
import { createTestContext } from '../../../test/support/test-database.ts';
import { createBatchedStatement } from '../batched-statement.ts';

const VALUES = Array.from({ length: 210 }, (_value, index) => index);

async function halveEvenValues() {
  const { pool } = await createTestContext();
  const query = vi.spyOn(pool, 'query');
  const halveValue = createBatchedStatement<
    { value: number },
    { half: number }
  >(pool, {
    name: 'halveValues',
    text: `select index, value / 2 as half from json_to_recordset($1) as (index integer, value integer)
     where value % 2 = 0 order by value desc`,
  });
  return {
    query,
    rows: await Promise.all(VALUES.map(value => halveValue({ value }))),
  };
}

describe('a batched statement', () => {
  it('gives each request its own row, or none', async () => {
    const { rows } = await halveEvenValues();

    expect(rows.map(row => row?.half)).toEqual(
      VALUES.map(value => (value % 2 ? undefined : value / 2)),
    );
  });

  it('runs once per 100 concurrent requests', async () => {
    const { query } = await halveEvenValues();

    expect(query).toHaveBeenCalledTimes(3);
  });
});
