import type { QueryResultRow } from 'pg';

export interface Statement<Row> {
  query: { name: string; text: string };
  /** For `$1`, `$2` and so on, the keys that lead to each one's value. */
  parameters: string[][];
  /** Never set: it carries the row's type to `run`. */
  row?: Row;
}

export type Run = <Row extends QueryResultRow>(
  statement: Statement<Row>,
  values?: object,
) => Promise<Row[]>;

/** Every statement that has been declared. */
export const STATEMENTS: Statement<unknown>[] = [];

/**
 * Declares a statement, which each connection prepares once. Write a parameter as `$name`, or as a
 * path such as `$ride.fare.amount`, which is null wherever it leads through null.
 */
export function sql<Row extends QueryResultRow = QueryResultRow>(written: string): Statement<Row> {
  const paths: string[] = [];
  const text = written.replace(/\$([\w.]+)/g, (_, path: string) => {
    if (!paths.includes(path)) paths.push(path);
    return `$${paths.indexOf(path) + 1}`;
  });
  const parameters = paths.map((path) => path.split('.'));
  const statement = { query: { name: `s${STATEMENTS.length}`, text }, parameters };
  STATEMENTS.push(statement);
  return statement;
}

function fieldOf(holder: object | null, key: string): object | null {
  if (holder && !(key in holder)) throw new TypeError(`A statement was given no ${key}.`);
  return holder && holder[key as keyof object];
}

export function valuesFor({ parameters }: Statement<unknown>, values: object = {}): unknown[] {
  return parameters.map((keys) => keys.reduce(fieldOf, values));
}
