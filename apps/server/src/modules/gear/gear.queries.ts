import type { GearItem, GearItemInput, GearType } from '@riffcue/contracts';

import type { Queryable } from '../../infra/database/database';

const SUGGESTION_COUNT = 6;
/** Popularity is counted over this many matches, which bounds the cost of a short prefix. */
const SUGGESTION_SAMPLE_SIZE = 500;

/** Returns the user's items, removed ones included, that share an id or a name with inputs. */
export async function selectMatchingGear(
  queryable: Queryable,
  userId: string,
  inputs: readonly GearItemInput[],
): Promise<GearItem[]> {
  const { rows } = await queryable.query<GearItem>(
    `SELECT id, type, name FROM gear_items
     WHERE user_id = $1 AND (id = ANY ($2) OR name = ANY ($3))
     ORDER BY sort_index`,
    [userId, inputs.flatMap((input) => input.id ?? []), inputs.map((input) => input.name)],
  );
  return rows;
}

/** Makes items the profile's list. Other items keep their rows for the posts that list them. */
export async function upsertProfileGear(
  queryable: Queryable,
  userId: string,
  items: readonly GearItem[],
): Promise<void> {
  await queryable.query(
    `WITH removed AS (
       UPDATE gear_items SET sort_index = NULL
       WHERE user_id = $1 AND sort_index IS NOT NULL AND id <> ALL ($2)
     )
     INSERT INTO gear_items (id, user_id, type, name, sort_index)
     SELECT id, $1, type, name, item_number - 1
     FROM unnest($2::uuid[], $3::text[], $4::text[]) WITH ORDINALITY AS items (id, type, name, item_number)
     ON CONFLICT (id) DO UPDATE
       SET type = excluded.type, name = excluded.name, sort_index = excluded.sort_index`,
    [
      userId,
      items.map((item) => item.id),
      items.map((item) => item.type),
      items.map((item) => item.name),
    ],
  );
}

/** Returns the names that other users list most often, each in its most frequent spelling. */
export async function selectGearSuggestions(
  queryable: Queryable,
  viewerId: string,
  searchText: string,
  type: GearType | undefined,
): Promise<Omit<GearItem, 'id'>[]> {
  const { rows } = await queryable.query<Omit<GearItem, 'id'>>(
    `SELECT mode() WITHIN GROUP (ORDER BY type) AS type,
       mode() WITHIN GROUP (ORDER BY name COLLATE "C") AS name
     FROM (
       SELECT type, name, search_document FROM gear_items
       WHERE search_document @@ build_search_query($2) AND sort_index IS NOT NULL
         AND ($3::text IS NULL OR type = $3) AND user_id <> $1 AND is_user_visible($1, user_id)
       LIMIT $4
     ) AS matches
     GROUP BY search_document
     ORDER BY count(*) DESC, name
     LIMIT $5`,
    [viewerId, searchText, type, SUGGESTION_SAMPLE_SIZE, SUGGESTION_COUNT],
  );
  return rows;
}
