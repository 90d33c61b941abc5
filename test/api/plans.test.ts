import { expect, onTestFinished, test } from 'vitest';
import { createPool } from '../../backend/src/database/pool';
import { STATEMENTS } from '../../backend/src/database/statement';
import { createLogger } from '../../backend/src/lib/logger';
import '../../backend/src/postgresStore';
import { createTestDatabase } from '../support/sql';

/** Tables of short-lived rows, which their purge reads whole. */
const SWEPT =
  /^\s*WITH gone AS \(\s*DELETE FROM (passkey_challenges|sign_in_codes|contact_reveals|reports|alerts) /;

const nodesOf = (plan) => [plan, ...(plan.Plans ?? []).flatMap(nodesOf)];

// A connection plans each statement once, so a plan from a new database is used as it fills.
test.each(['never analysed', 'analysed while empty'])(
  'on tables %s, every statement enters each index by its first column',
  async (state) => {
    const database = await createTestDatabase();
    const pool = createPool(database.url, createLogger('silent'), 1);
    onTestFinished(() => pool.end().then(database.drop));
    if (state === 'analysed while empty') await pool.query('SET statement_timeout = 0; ANALYZE');
    const { rows } = await pool.query(
      'SELECT indexrelid::regclass::text AS name, pg_get_indexdef(indexrelid, 1, true) AS first FROM pg_index',
    );
    const firstColumn = Object.fromEntries(
      rows.map(({ name, first }) => [name, first.replace(/^\w+\((\w+).*/, '$1')]),
    );
    const readsAll = (node) =>
      node['Node Type'] === 'Seq Scan' ||
      (node['Index Name'] === 'rides_ranked' && !node['Order By']) ||
      (node['Index Name'] && !node['Index Cond']?.includes(`(${firstColumn[node['Index Name']]}`));

    const faults = [];
    for (const { query, parameters } of STATEMENTS) {
      const { name, text } = query;
      if (SWEPT.test(text)) continue;
      await pool.query(`PREPARE ${name} AS ${text}`);
      const values = parameters.length > 0 ? `(${parameters.map(() => 'NULL')})` : '';
      const [{ Plan }] = (await pool.query(`EXPLAIN (FORMAT JSON) EXECUTE ${name}${values}`))
        .rows[0]['QUERY PLAN'];
      // The queue of offers is read from its head.
      for (const node of nodesOf(Plan).filter(
        (node) => readsAll(node) && node['Relation Name'] !== 'ride_offers',
      ))
        faults.push(`${node['Index Name'] ?? node['Relation Name']} for ${parameters}`);
    }
    expect(STATEMENTS.length).toBeGreaterThan(50);
    expect(faults).toEqual([]);
  },
);
