import { randomUUID } from 'node:crypto';

import type { ReportInput } from '@riffcue/contracts';
import { beforeEach, expect, it } from 'vitest';

import { parseOperatorCommand } from '../../apps/server/src/modules/moderation';
import { insertLiveSession } from '../support/insert-live-session';
import { insertTestPost } from '../support/insert-test-post';
import { runEntryPoint } from '../support/server-process';
import { joinTestSession } from '../support/test-live';
import { publishTestPost } from '../support/test-posts';
import { useTestServer } from '../support/test-server';
import { connectTestSocket, waitForDisconnect, waitForSocketEvent } from '../support/test-socket';
import { createTestUsers, signInAgain, type TestUser } from '../support/test-users';

const server = useTestServer();
let reporter: TestUser;
let reportedUser: TestUser;

beforeEach(async () => {
  await server.queryRows('DELETE FROM reports');
  [reporter, reportedUser] = await createTestUsers(server, 2);
});

async function runCommand(...commandArguments: string[]) {
  return parseOperatorCommand(commandArguments)(server.context);
}

function createReport(targetType: ReportInput['targetType'], targetId: string, details?: string) {
  return reporter.api.createReport({ body: { targetType, targetId, reason: 'spam', details } });
}

it('lists a reported post once with its video, and removes it with its media', async () => {
  const post = await publishTestPost(reportedUser, { caption: 'Buy followers' }, Buffer.alloc(100));
  await createReport('post', post.id, 'An advert');
  await createReport('post', post.id);

  const output = await runCommand('list-reports');
  for (const text of [
    `post ${post.id} of @${reportedUser.handle}`,
    '"Buy followers"',
    '"An advert"',
    post.videoUrl,
    '1 of 1',
  ]) {
    expect(output).toContain(text);
  }

  await runCommand('remove-post', post.id);
  await server.waitForJobs();
  await expect(reportedUser.api.getPost({ params: { id: post.id } })).rejects.toMatchObject({
    status: 404,
  });
  expect((await fetch(post.videoUrl!)).status).toBe(404);
  expect(await runCommand('list-reports')).toBe('No open reports.');
});

it('removes a reported comment, whose control characters the list escapes', async () => {
  const params = await insertTestPost(server, reporter);
  const { comment } = await reportedUser.api.createComment({
    params,
    body: { text: 'a\u001b[2J\n\u009b\u202eb' },
  });
  await createReport('comment', comment.id);
  expect(await runCommand('list-reports')).toContain('"a\\u001b[2J\\n\\u009b\\u202eb"');

  expect(await runCommand('remove-comment', comment.id)).toContain('Reports resolved: 1');
  expect((await reporter.api.listComments({ params })).items).toEqual([]);
});

it('keeps a report after a block and the target’s deletion, until it is dismissed', async () => {
  const post = await insertTestPost(server, reportedUser, { caption: 'Deleted later' });
  await reportedUser.api.blockUser({ params: { id: reporter.id } });
  await createReport('post', post.id);
  await reportedUser.api.deletePost({ params: post });

  const output = await runCommand('list-reports');
  expect(output).toContain('"Deleted later"');
  await runCommand('dismiss-report', output.match(/^Report (\S+)/)![1]);
  expect(await runCommand('list-reports')).toBe('No open reports.');
});

it('ends a reported stream', async () => {
  const sessionId = await insertLiveSession(server, reportedUser);
  const endEvent = waitForSocketEvent(
    (await joinTestSession(server, reporter, sessionId)).socket,
    'live:end',
  );
  await createReport('live_session', sessionId);

  expect(await runCommand('end-stream', sessionId)).toContain('Reports resolved: 1');
  expect(await endEvent).toEqual({ sessionId });
});

it('suspends a user from the operator process, and restores them', async () => {
  const params = await insertTestPost(server, reportedUser);
  const sessionId = await insertLiveSession(server, reportedUser);
  const endEvent = waitForSocketEvent(
    (await joinTestSession(server, reporter, sessionId)).socket,
    'live:end',
  );
  const disconnection = waitForDisconnect(await connectTestSocket(server, reportedUser));
  await createReport('user', reportedUser.id);

  const { stdout } = await runEntryPoint('operator', server.context.config, [
    'suspend-user',
    `@${reportedUser.handle}`,
  ]);

  expect(stdout).toBe(`Suspended @${reportedUser.handle}. Reports resolved: 1.`);
  await Promise.all([disconnection, endEvent]);
  await expect(signInAgain(server, reportedUser)).rejects.toMatchObject({
    code: 'account_suspended',
  });
  await expect(reporter.api.getPost({ params })).rejects.toMatchObject({ status: 404 });

  await runCommand('unsuspend-user', reportedUser.handle);
  await signInAgain(server, reportedUser);
  await expect(reportedUser.api.getCurrentUser()).rejects.toMatchObject({ status: 401 });
  expect((await reporter.api.getPost({ params })).post.id).toBe(params.id);
});

it('deletes the account of a suspended user', async () => {
  await insertTestPost(server, reportedUser);
  await runCommand('suspend-user', reportedUser.handle);

  await runCommand('delete-user', reportedUser.handle);
  await server.waitForJobs();

  expect(await server.queryRows('SELECT FROM users WHERE id = $1', [reportedUser.id])).toEqual([]);
});

it('rejects a report of oneself, an unpublished post or an unknown target', async () => {
  const post = await insertTestPost(server, reportedUser, { status: 'uploading' });
  await expect(createReport('user', reporter.id)).rejects.toMatchObject({ status: 422 });
  await expect(createReport('post', post.id)).rejects.toMatchObject({ status: 404 });
  await expect(createReport('comment', randomUUID())).rejects.toMatchObject({ status: 404 });
});

it('explains an unknown command, a malformed argument and a missing target', async () => {
  await expect(runCommand('ban')).rejects.toThrow('Usage: npm run operator');
  await expect(runCommand('remove-post', '12')).rejects.toThrow('"12" is not a valid post-id');
  await expect(runCommand('suspend-user', 'nobody')).rejects.toThrow('User @nobody does not exist');
});
