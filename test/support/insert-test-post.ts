import type { CreatePostInput, PostStatus } from '@riffcue/contracts';

import type { TestServer } from './start-test-server';

/** Inserts a post, published by default, that has no media files. For tests that need many posts. */
export async function insertTestPost(
  server: Pick<TestServer, 'queryRows'>,
  author: { id: string },
  {
    status = 'published',
    caption = 'Test post',
    category = 'riff',
    instrument = 'guitar',
    tuning = 'Standard',
    difficulty = 'beginner',
    tabText,
    chordMarks = [],
    gearIds = [],
  }: Partial<CreatePostInput> & { status?: PostStatus } = {},
) {
  const [row] = await server.queryRows(
    `WITH post AS (
       INSERT INTO posts (author_id, status, caption, category, instrument, tuning, difficulty, tab_text,
         duration_ms, video_key, thumbnail_key, published_at, failure_code)
       VALUES ($1, $2, $3, $4, $5, $6, $7, $8, 20000,
         CASE $2 WHEN 'published' THEN 'test/video.mp4' END,
         CASE $2 WHEN 'published' THEN 'test/thumbnail.jpg' END,
         CASE $2 WHEN 'published' THEN now() END,
         CASE $2 WHEN 'failed' THEN 'processing_failed' END)
       RETURNING id
     ), marks AS (
       INSERT INTO chord_marks (post_id, mark_index, at_ms, chord)
       SELECT id, n - 1, (mark ->> 'atMs')::integer, mark ->> 'chord'
       FROM post, json_array_elements($9) WITH ORDINALITY AS marks (mark, n)
     ), gear AS (
       INSERT INTO post_gear (post_id, sort_index, gear_id)
       SELECT id, n - 1, gear_id FROM post, unnest($10::uuid[]) WITH ORDINALITY AS items (gear_id, n)
     )
     SELECT id FROM post`,
    [
      author.id,
      status,
      caption,
      category,
      instrument,
      tuning,
      difficulty,
      tabText,
      JSON.stringify(chordMarks),
      gearIds,
    ],
  );
  return { id: String(row?.id) };
}
