import { expect, it } from 'vitest';

import { listIds } from '../support/collect-pages';
import { insertTestPost } from '../support/insert-test-post';
import { useTestServer } from '../support/test-server';
import { createTestUser } from '../support/test-users';

const server = useTestServer();

const GEAR = [
  { type: 'instrument', name: 'Telecaster' },
  { type: 'pedal', name: 'Blues Driver' },
  { type: 'amp', name: 'AC15' },
];

async function saveGear({ api, handle, displayName }, gear) {
  const body = { handle, displayName, instruments: ['guitar'], skillLevel: 'pro', gear };
  return (await api.updateProfile({ body })).user.gear;
}

it('adds, renames, reorders and removes items in one request that is safe to repeat', async () => {
  const user = await createTestUser(server, { gear: GEAR });
  const [guitar, , amp] = user.gear;
  const gear = [amp, { type: 'other', name: 'Capo' }, { ...guitar, name: 'Esquire' }];

  const savedGear = await saveGear(user, gear);

  expect(savedGear).toMatchObject(gear);
  expect(await saveGear(user, gear)).toEqual(savedGear);
});

it('keeps two items of the same name apart', async () => {
  const user = await createTestUser(server, { gear: [GEAR[1]] });
  expect(new Set(listIds(await saveGear(user, [GEAR[1], GEAR[1]]))).size).toBe(2);
});

it('refuses the id of another user’s item and changes nothing', async () => {
  const owner = await createTestUser(server, { gear: GEAR });
  const nonOwner = await createTestUser(server, { skillLevel: 'beginner' });

  await expect(saveGear(nonOwner, [{ ...owner.gear[0], name: 'Mine' }])).rejects.toMatchObject({
    status: 422,
    fields: { gear: expect.any(String) },
  });
  expect((await owner.api.getCurrentUser()).user.gear).toEqual(owner.gear);
  expect((await nonOwner.api.getCurrentUser()).user.skillLevel).toBe('beginner');
});

it('lists the published posts of an item, also after its removal from the profile', async () => {
  const user = await createTestUser(server, { gear: GEAR });
  const [guitar, pedal] = user.gear;
  const post = await insertTestPost(server, user, { gearIds: [guitar.id, pedal.id] });
  await insertTestPost(server, user, { gearIds: [guitar.id] });
  await insertTestPost(server, user, { gearIds: [pedal.id], status: 'processing' });

  expect(await saveGear(user, [])).toEqual([]);

  const { items } = await user.api.listGearPosts({ params: { id: pedal.id } });
  expect(items).toMatchObject([{ id: post.id, gearItems: [guitar, pedal] }]);
});

it('completes a name from the items that other users list most often', async () => {
  for (const name of ['Höfner 500/1', 'Höfner 500/1', 'hofner 500/1', 'Hofner Club']) {
    await createTestUser(server, { gear: [{ type: 'instrument', name }] });
  }
  await saveGear(
    await createTestUser(server, { gear: [{ type: 'amp', name: 'Hofner removed' }] }),
    [],
  );
  const { api } = await createTestUser(server, { gear: [{ type: 'amp', name: 'Hofner own' }] });
  const listNames = async (query) =>
    (await api.suggestGearNames({ query })).items.map((item) => item.name);

  expect(await listNames({ q: 'HOF' })).toEqual(['Höfner 500/1', 'Hofner Club']);
  expect(await listNames({ q: 'clu' })).toEqual(['Hofner Club']);
  expect(await listNames({ q: 'hof', type: 'pedal' })).toEqual([]);
  expect(await listNames({ q: '%' })).toEqual([]);
  expect(await listNames({ q: '' })).toEqual([]);
});
