import type { QueryResultRow } from 'pg';

export interface Statement<Row> {
  name: string;
  text: string;
  /** The names behind `$1`, `$2` and so on. */
  parameters: string[];
  /** Never set: it carries the row's type to `run`. */
  row?: Row;
}

export type Run = <Row extends QueryResultRow>(
  statement: Statement<Row>,
  values?: object,
) => Promise<Row[]>;

/** Every statement that has been declared. */
export const STATEMENTS: Statement<unknown>[] = [];

/** Declares a statement, which each connection prepares once. Write a parameter as `$name`. */
export function sql<Row extends QueryResultRow = QueryResultRow>(written: string): Statement<Row> {
  const parameters: string[] = [];
  const text = written.replace(/\$(\w+)/g, (_, name: string) => {
    if (!parameters.includes(name)) parameters.push(name);
    return `$${parameters.indexOf(name) + 1}`;
  });
  const statement = { name: `s${STATEMENTS.length}`, text, parameters };
  STATEMENTS.push(statement);
  return statement;
}

export function valuesFor({ parameters }: Statement<unknown>, values: object = {}): unknown[] {
  return parameters.map((name) => {
    if (!(name in values)) throw new TypeError(`A statement was given no ${name}.`);
    return values[name as keyof typeof values];
  });
}
