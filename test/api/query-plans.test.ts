import { beforeAll, describe, expect, it, vi } from 'vitest';

import { generateBulkData } from '../support/bulk-data';
import { useTestServer } from '../support/test-server';

/** Includes the session lookup. */
const MAX_QUERY_COUNT = 7;

const server = useTestServer({ environment: { SERVER_ROLES: 'api' } });
let users;

beforeAll(async () => {
  users = await generateBulkData(server.url, server.context.config.databaseUrl, {
    userCount: 10_000,
    postCount: 100_000,
    likeCount: 30_000,
    commentCount: 10_000,
    followCount: 20_000,
    heavyFollowingCount: 1_000,
  });
}, 300_000);

function listPlanNodes(node) {
  return [node, ...(node.Plans ?? []).flatMap(listPlanNodes)];
}

/** Runs sendRequest, then runs each of its statements again under EXPLAIN ANALYZE. */
async function explainRequest(sendRequest) {
  const { read, write } = server.context.database;
  const spies = [vi.spyOn(read, 'query'), vi.spyOn(write, 'query')];
  const page = await sendRequest();
  const calls = spies.flatMap((spy) => spy.mock.calls);
  vi.restoreAllMocks();

  const scans = [];
  for (const [statement, values] of calls) {
    const [row] = await server.queryRows(
      `EXPLAIN (ANALYZE, TIMING false, FORMAT JSON) ${statement.text ?? statement}`,
      values ?? statement.values,
    );
    for (const node of listPlanNodes(row['QUERY PLAN'][0].Plan)) {
      const rowCount =
        (node['Actual Rows'] + (node['Rows Removed by Filter'] ?? 0)) * node['Actual Loops'];
      if (node['Relation Name'])
        scans.push({ type: node['Node Type'], table: node['Relation Name'], rowCount });
    }
  }
  return { page, queryCount: calls.length, scans };
}

/** Checks up to three pages and returns the number of items on them. */
async function checkPagePlans(fetchPage, maxRowCount) {
  let cursor;
  let itemCount = 0;
  for (let pageIndex = 0; pageIndex < 3 && cursor !== null; pageIndex++) {
    const { page, queryCount, scans } = await explainRequest(() => fetchPage(cursor));
    expect(queryCount).toBeLessThanOrEqual(MAX_QUERY_COUNT);
    // Tables that hold a few rows, such as sessions, are cheapest to read sequentially.
    expect(
      scans.filter((scan) => scan.rowCount > (scan.type === 'Seq Scan' ? 10 : maxRowCount)),
    ).toEqual([]);
    itemCount += page.items.length;
    cursor = page.nextCursor;
  }
  return itemCount;
}

describe('query plans with 100,000 posts', () => {
  it.each([
    ['listFollowingFeed', 'heavyFollower'],
    ['listFollowingFeed', 'quietFollower'],
    ['listDiscoverFeed', 'heavyFollower'],
    ['listUserPosts', 'popularUser'],
    ['listGearPosts', 'popularUser'],
    ['listFollowers', 'popularUser'],
    ['listFollowing', 'heavyFollower'],
    ['explorePosts', 'heavyFollower'],
  ])('reads a bounded number of indexed rows for %s of %s', async (endpointName, userName) => {
    const { api, id, gear } = users[userName];
    const params = { id: endpointName === 'listGearPosts' ? gear[0].id : id };
    const itemCount = await checkPagePlans(
      (cursor) => api[endpointName]({ params, query: { cursor } }),
      1_000,
    );
    expect(itemCount).toBeGreaterThan(40);
  });

  it.each([
    [{ instrument: 'drums', category: 'lesson' }, true],
    [{ instrument: 'bass', category: 'jam', difficulty: 'pro', hasTab: true }, true],
    [{ instrument: 'drums', tuning: 'DADGAD' }, false],
    [{ q: 's' }, true],
    [{ q: 'Am F C G' }, true],
    [{ q: 'cafe nord' }, true],
    [{ q: 'slow fast' }, false],
    [{ q: 'zq' }, false],
    [{ q: '?!' }, false],
  ])('reads at most 5,000 rows per scan to explore %j', async (filters, hasResults) => {
    const itemCount = await checkPagePlans(
      (cursor) => users.popularUser.api.explorePosts({ query: { ...filters, cursor } }),
      5_000,
    );
    expect(itemCount > 0).toBe(hasResults);
  });

  it.each(['a', '_', 'zoe', 'fender', 'nord m7', 'zq'])(
    'uses indexes to search users for %s',
    async (q) => {
      const itemCount = await checkPagePlans(
        (cursor) => users.popularUser.api.searchUsers({ query: { q, cursor } }),
        5_000,
      );
      expect(itemCount > 0).toBe(q !== 'zq');
    },
  );

  it.each(['a', 'zoe', 'zq'])('uses indexes to search followers for %s', async (q) => {
    const { api, id } = users.popularUser;
    // A search may read the index entries of all 10,000 followers.
    const itemCount = await checkPagePlans(
      (cursor) => api.listFollowers({ params: { id }, query: { q, cursor } }),
      10_000,
    );
    expect(itemCount > 0).toBe(q !== 'zq');
  });

  it('reads a bounded number of indexed rows to suggest users', async () => {
    expect(await checkPagePlans(() => users.heavyFollower.api.listSuggestedUsers(), 1_000)).toBe(
      10,
    );
  });
});
