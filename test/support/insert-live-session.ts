import type { TestServer } from './start-test-server';

/** Inserts a session in the `live` state that has no media, and returns its id. */
export async function insertLiveSession(
  { queryRows }: Pick<TestServer, 'queryRows'>,
  host: { id: string },
) {
  await queryRows('DELETE FROM live_sessions WHERE host_id = $1', [host.id]);
  const [{ id }] = await queryRows(
    `INSERT INTO live_sessions (host_id, title, instrument, tuning, started_at, last_signal_at)
     VALUES ($1, 'Test jam', 'drums', '', now(), now() + interval '1 hour') RETURNING id`,
    [host.id],
  );
  await queryRows(`UPDATE live_sessions SET state = 'live' WHERE id = $1`, [id]);
  return String(id);
}
