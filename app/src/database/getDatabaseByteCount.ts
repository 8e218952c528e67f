import { sql } from 'drizzle-orm';
import type { Queryable } from './createDatabase';

export async function getDatabaseByteCount(database: Queryable): Promise<number> {
  const [row] = await database.values<[number]>(
    sql`select page_count * page_size from pragma_page_count, pragma_page_size`,
  );
  return row?.[0] ?? 0;
}
