import fc from 'fast-check';
import { beforeAll, expect, it } from 'vitest';

import { collectPages, listIds } from '../support/collect-pages';
import { insertTestPost } from '../support/insert-test-post';
import { insertTestUsers } from '../support/insert-test-users';
import { useTestServer } from '../support/test-server';
import { createTestUser } from '../support/test-users';

const server = useTestServer();
const nameByPostId = new Map();
let viewer;

function buildChordMarks(progression) {
  return progression.split(' ').map((chord, index) => ({ atMs: index * 500, chord }));
}

async function listPostNames(query) {
  return (await viewer.api.explorePosts({ query })).items.map((post) => nameByPostId.get(post.id));
}

async function listHandles(q) {
  const users = await collectPages((cursor) => viewer.api.searchUsers({ query: { q, cursor } }));
  return users.map((user) => user.handle);
}

beforeAll(async () => {
  viewer = await createTestUser(server, { handle: 'viewer', displayName: 'Viewer' });
  const guitarist = await createTestUser(server, {
    handle: 'riff_cat',
    displayName: 'Zoë Núñez',
    skillLevel: 'pro',
    gear: [{ type: 'pedal', name: 'Blues Driver' }],
  });
  const drummer = await createTestUser(server, { handle: 'riffxcat', displayName: 'Søren' });
  const drums = { instrument: 'drums', tuning: '' };
  const posts = {
    ballad: [
      guitarist,
      {
        caption: 'Café ballad, don’t rush',
        category: 'lesson',
        difficulty: 'beginner',
        tuning: 'Standard',
        chordMarks: buildChordMarks('Am F C G/B'),
      },
    ],
    heavy: [
      guitarist,
      {
        caption: '100% fuzz 🎸',
        category: 'riff',
        difficulty: 'pro',
        tuning: 'Drop D',
        tabText: 'D|--0--|',
        gearIds: listIds(guitarist.gear),
        chordMarks: buildChordMarks('Am Bb F'),
      },
    ],
    rudiments: [
      drummer,
      { ...drums, caption: '1000 ПАРАДИДЛОВ', category: 'lesson', difficulty: 'pro' },
    ],
    groove: [
      drummer,
      { ...drums, caption: 'ドラム練習 #groove', category: 'jam', difficulty: 'beginner' },
    ],
  };
  for (const [name, [author, fields]] of Object.entries(posts)) {
    nameByPostId.set((await insertTestPost(server, author, fields)).id, name);
  }
  await insertTestPost(server, drummer, {
    ...drums,
    caption: 'Café',
    category: 'lesson',
    status: 'processing',
  });
});

it.each([
  [{}, ['groove', 'rudiments', 'heavy', 'ballad']],
  [{ instrument: 'drums', category: 'lesson' }, ['rudiments']],
  [{ instrument: 'piano' }, []],
  [{ category: 'lesson', difficulty: 'beginner' }, ['ballad']],
  [{ tuning: 'drop d' }, ['heavy']],
  [{ hasTab: true }, ['heavy']],
  [{ hasTab: true, category: 'lesson' }, []],
  [{ q: 'Am F', difficulty: 'pro' }, ['heavy']],
])('filters posts by %j', async (filters, expectedNames) => {
  expect(await listPostNames(filters)).toEqual(expectedNames);
});

it.each([
  ['CAFE', ['ballad']],
  ['cafe\u0301 BALL', ['ballad']],
  ["don't", ['ballad']],
  ['парадидл', ['rudiments']],
  ['練習', ['groove']],
  ['#groove', ['groove']],
  ['🎸', ['heavy']],
  ['@riff_cat', ['heavy', 'ballad']],
  ['nunez', ['heavy', 'ballad']],
  ['blues driver', ['heavy']],
  ['100', ['rudiments', 'heavy']],
  ['100%', ['heavy']],
  ['%', ['heavy']],
  ['c%e', []],
  ['caf_', []],
  ['?!', []],
  ['Am F C G', ['ballad']],
  ['am - f - c - g', ['ballad']],
  ['Am-F-C-G', ['ballad']],
  ['Am, F', ['heavy', 'ballad']],
  ['A# Am', ['heavy']],
  ['Am Dm', []],
])('finds posts by the text %s', async (q, expectedNames) => {
  expect(await listPostNames({ q })).toEqual(expectedNames);
});

it.each([
  ['RIFF', ['riff_cat', 'riffxcat']],
  ['@Riff_C', ['riff_cat']],
  ['cat', ['riff_cat']],
  ['zoe', ['riff_cat']],
  ['soren', ['riffxcat']],
  ['blues dr', ['riff_cat']],
  ['%', []],
  ['', []],
])('finds users by the text %s', async (q, expectedHandles) => {
  expect(await listHandles(q)).toEqual(expectedHandles);
});

it('pages users from the exact handle through names to gear', async () => {
  const gearOwner = await createTestUser(server, {
    handle: 'aaa',
    gear: [{ type: 'amp', name: 'Vox' }],
  });
  await createTestUser(server, { handle: 'vox', gear: [{ type: 'amp', name: 'Vox' }] });
  const nameMatches = await insertTestUsers(server, 40, 'fan', 'Vox fan');

  expect(await listHandles('@vox')).toEqual([
    'vox',
    ...nameMatches.map((user) => user.handle).sort(),
    gearOwner.handle,
  ]);
});

it('pages gear owners whose handles sort past the rows that a scan reads', async () => {
  await insertTestUsers(server, 510, 'player', 'Player');
  const owners = await insertTestUsers(server, 25, 'rocker', 'Rocker');
  await server.queryRows(
    `INSERT INTO gear_items (user_id, type, name, sort_index)
     SELECT unnest($1::uuid[]), 'amp', 'Hiwatt', 0`,
    [owners.map((owner) => owner.id)],
  );

  expect(await listHandles('hiwatt')).toEqual(owners.map((owner) => owner.handle).sort());
});

it('follows edits of the caption, chords, handle and gear', async () => {
  const author = await createTestUser(server, {
    handle: 'oldname',
    gear: [{ type: 'amp', name: 'Oldamp' }],
  });
  const { id } = await insertTestPost(server, author, {
    caption: 'Oldcaption',
    gearIds: listIds(author.gear),
    chordMarks: buildChordMarks('E7'),
  });
  nameByPostId.set(id, 'edited');
  async function expectReplaced(previousText, nextText) {
    expect(await listPostNames({ q: previousText })).toEqual([]);
    expect(await listPostNames({ q: nextText })).toEqual(['edited']);
  }

  await author.api.updatePost({
    params: { id },
    body: { caption: 'Newcaption', chordMarks: buildChordMarks('B7') },
  });
  await expectReplaced('oldcaption', 'newcaption');
  await expectReplaced('E7', 'B7');

  const profile = {
    handle: 'newname',
    displayName: 'Name',
    instruments: ['bass'],
    skillLevel: 'pro',
  };
  await author.api.updateProfile({ body: profile });
  await expectReplaced('oldname', 'newname');
  await author.api.updateProfile({
    body: { ...profile, gear: [{ ...author.gear[0], name: 'Newamp' }] },
  });
  await expectReplaced('oldamp', 'newamp');

  await author.api.deletePost({ params: { id } });
  expect(await listPostNames({ q: 'newcaption' })).toEqual([]);
});

it('treats query syntax as text', async () => {
  const text = fc.string({
    unit: fc.constantFrom(...`'"\\&|!():*<->=%_@{}, aЖ\u0301ʼ＼`),
    maxLength: 12,
  });
  await fc.assert(
    fc.asyncProperty(text, async (q) => {
      expect(await listPostNames({ q, tuning: `x${q}` })).toEqual([]);
      expect(await listHandles(`unmatched ${q}`)).toEqual([]);
    }),
    { seed: 1, numRuns: 50 },
  );
});
