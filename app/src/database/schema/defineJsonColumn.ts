import { customType } from 'drizzle-orm/sqlite-core';
import type { z } from 'zod';

type JsonColumnType<TData> = ReturnType<typeof customType<{ data: TData; driverData: string }>>;

/** Returns a column type that stores JSON text and validates it with `schema` on each read. */
export function defineJsonColumn<TData>(schema: z.ZodType<TData>): JsonColumnType<TData> {
  return customType<{ data: TData; driverData: string }>({
    dataType: () => 'text',
    toDriver: (value) => JSON.stringify(value),
    fromDriver: (json) => schema.parse(JSON.parse(json)),
  });
}
