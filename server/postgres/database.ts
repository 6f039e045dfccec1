import type { Pool, PoolClient, QueryResultRow } from "pg";

export type Query = <Row extends QueryResultRow>(
  text: string,
  ...values: unknown[]
) => Promise<Row[]>;

const statementNames = new Map<string, string>();

/** Statements are named, so that each connection parses them once. */
export function queryOn(connection: Pool | PoolClient): Query {
  return async (text, ...values) => {
    const name = statementNames.get(text) ?? `statement${statementNames.size}`;
    statementNames.set(text, name);
    return (await connection.query({ name, text, values })).rows;
  };
}

export async function inTransaction<Result>(
  pool: Pool,
  work: (query: Query) => Promise<Result>,
): Promise<Result> {
  const client = await pool.connect();
  try {
    await client.query("BEGIN");
    const result = await work(queryOn(client));
    await client.query("COMMIT");
    client.release();
    return result;
  } catch (error) {
    // Closing the connection rolls back, whatever state it is in.
    client.release(true);
    throw error;
  }
}
