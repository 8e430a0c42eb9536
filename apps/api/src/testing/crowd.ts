import type { Connection } from '../db/engine';
import { hashToken, newToken } from '../platform/tokens';

/** Many signed-in fictional users at once, without hashing a password for each. Gives their tokens. */
export async function givenCrowd(db: Pick<Connection, 'query'>, size: number): Promise<string[]> {
  const tokens = Array.from({ length: size }, () => newToken());
  await db.query(
    `with crowd as (select gen_random_uuid() as id, hash from unnest($1::text[]) as hash),
      made as (insert into users (id, email, display_name, created_at)
        select id, id || '@example.test', 'Test Rescuer', now() from crowd)
    insert into sessions (token_hash, user_id, created_at, renewed_at)
      select hash, id, now(), now() from crowd`,
    [tokens.map(hashToken)],
  );
  return tokens;
}
