import { eq } from 'drizzle-orm';
import { invariant } from 'es-toolkit';
import type { Database } from '../database/openDatabase';
import { users } from '../database/schema';

/** Resolves to the id of the existing or new user. */
export async function upsertUser(database: Database, email: string): Promise<string> {
  const [user] = await database
    .insert(users)
    .values({ email })
    // Unlike DO NOTHING, an update makes RETURNING yield the existing row.
    .onConflictDoUpdate({ target: users.email, set: { email } })
    .returning();
  invariant(user, 'The user upsert returned no row');
  return user.id;
}

export async function getUserEmail(database: Database, userId: string): Promise<string> {
  const [user] = await database.select().from(users).where(eq(users.id, userId));
  invariant(user, `User not found: userId=${userId}`);
  return user.email;
}

/** Cascades to the user's sessions, checkout, subscription and payments. */
export async function deleteUser(database: Database, userId: string): Promise<void> {
  await database.delete(users).where(eq(users.id, userId));
}
