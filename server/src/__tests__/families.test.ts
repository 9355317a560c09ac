import {
  signUpCoParent,
  signUpOwner,
  signUpUser,
  TEST_FAMILY,
  type ApiClient,
  type ApiMember,
} from '@/test/support/apiClient';
import { addUploadedPhoto, buildPlanCreation } from '@/test/support/apiFixtures';
import { waitUntil } from '@/test/support/waitUntil';

import { createPopulatedFamily } from './support/routeTable';
import { countStatuses, setUpTestServer } from './support/testServer';

const server = setUpTestServer();
let owner: ApiMember;

beforeEach(async () => {
  owner = await signUpOwner(server.url);
});

const joinFamily = (client: ApiClient, code = owner.family.inviteCode) =>
  client.sendRequest('POST', '/families/join', { code });
const removeMember = (caller: ApiMember, member: ApiMember) =>
  caller.sendRequest('DELETE', `${caller.familyPath}/members/${member.user.id}`);
const readFamily = async (member: ApiMember) => (await member.pullChanges()).records.family;

async function listTablesContaining(text: string): Promise<string[]> {
  const rows = await server.database.query(
    `SELECT tablename FROM pg_tables WHERE schemaname = 'public'
       AND strpos(query_to_xml(format('TABLE %I.%I', schemaname, tablename), false, false, '')::text, $1) > 0`,
    [text],
  );
  return rows.map((row) => row.tablename);
}

describe('joining', () => {
  test('a code ignores case, spaces and dashes', async () => {
    const code = ` ${[...owner.family.inviteCode.toLowerCase()].join('-')} `;
    const response = await joinFamily(await signUpUser(server.url), code);
    expect(response.body.family.id).toBe(owner.family.id);
  });

  test('a code is not found after seven days', async () => {
    await server.database.query(
      `UPDATE families SET invite_expires_at = invite_expires_at - interval '7 days'`,
    );
    const response = await joinFamily(await signUpUser(server.url));
    expect(response.status).toBe(404);
    expect(response.body.error.fields).toEqual({ code: 'Code not found' });
  });

  test('a regenerated code replaces the old one', async () => {
    const { body } = await owner.sendRequest('POST', `${owner.familyPath}/invite-code`);
    const account = await signUpUser(server.url);
    expect((await joinFamily(account)).status).toBe(404);
    expect((await joinFamily(account, body.family.inviteCode)).status).toBe(200);
  });

  test('ten people joining at once leave six members', async () => {
    const accounts = await Promise.all(Array.from({ length: 10 }, () => signUpUser(server.url)));
    const statuses = await countStatuses(10, (index) => joinFamily(accounts[index]!));
    expect(statuses).toEqual({ 200: 5, 409: 5 });
    expect((await readFamily(owner)).memberIds).toHaveLength(6);
  });

  test('a repeated join succeeds and is announced once', async () => {
    const account = await signUpUser(server.url, 'Sam');
    expect(await countStatuses(3, () => joinFamily(account))).toEqual({ 200: 3 });
    expect(server.notifyMembers.mock.calls).toEqual([
      [owner.family.id, expect.objectContaining({ body: 'Sam joined your family' })],
    ]);
  });

  test('a member of another family cannot join', async () => {
    expect((await joinFamily(await signUpOwner(server.url))).status).toBe(409);
  });

  test('concurrent creations by one user make one family', async () => {
    const account = await signUpUser(server.url);
    const statuses = await countStatuses(3, () =>
      account.sendRequest('POST', '/families', TEST_FAMILY),
    );
    expect(statuses).toEqual({ 200: 1, 409: 2 });
  });
});

describe('leaving and removal', () => {
  test('removing a member changes the invite code', async () => {
    const coParent = await signUpCoParent(owner);
    await removeMember(owner, coParent);
    expect((await joinFamily(coParent)).status).toBe(404);
  });

  test('a write is rejected if its author is removed while it waits for the lock', async () => {
    const coParent = await signUpCoParent(owner);

    const { write } = await server.database.runTransaction(async (transaction) => {
      await transaction.query('SELECT FROM families WHERE id = $1 FOR UPDATE', [owner.family.id]);
      const pendingWrite = coParent.sendOperation(buildPlanCreation());
      await waitUntil(async () => {
        const waiters = await server.database.query(
          `SELECT FROM pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock'`,
        );
        return waiters.length > 0;
      });
      await transaction.query('DELETE FROM memberships WHERE user_id = $1', [coParent.user.id]);
      return { write: pendingWrite };
    });

    expect((await write).body.error.code).toBe('family_not_found');
  });

  test.each([
    ['leaves', () => removeMember(owner, owner)],
    ['deletes their account', () => owner.sendRequest('DELETE', '/account')],
  ])('the longest-standing member takes over when the owner %s', async (_action, removeOwner) => {
    const first = await signUpCoParent(owner);
    const second = await signUpCoParent(owner);
    await removeOwner();
    expect(await readFamily(second)).toMatchObject({
      ownerId: first.user.id,
      memberIds: [first.user.id, second.user.id],
    });
  });

  test('when the last two members leave at once, one has to stay', async () => {
    const members = [owner, await signUpCoParent(owner)];
    const statuses = await countStatuses(2, (index) =>
      removeMember(members[index]!, members[index]!),
    );
    expect(statuses).toEqual({ 204: 1, 409: 1 });
  });

  test('a member’s photos stay when they delete their account', async () => {
    const coParent = await signUpCoParent(owner);
    const { mediaId } = await addUploadedPhoto(coParent);
    await coParent.sendRequest('DELETE', '/account');
    expect((await owner.sendRequest('GET', `/media/${mediaId}`)).status).toBe(200);
  });
});

describe('ownership', () => {
  const transferOwnership = (caller: ApiMember, member: ApiMember) =>
    caller.sendRequest('PUT', `${caller.familyPath}/owner`, { memberId: member.user.id });

  test.each([
    ['remove a member', (caller: ApiMember) => removeMember(caller, owner)],
    ['delete the family', (caller: ApiMember) => caller.sendRequest('DELETE', caller.familyPath)],
    ['take ownership', (caller: ApiMember) => transferOwnership(caller, caller)],
  ])('a co-parent cannot %s', async (_action, sendRequest) => {
    expect((await sendRequest(await signUpCoParent(owner))).status).toBe(403);
  });

  test('the owner can pass ownership on', async () => {
    const coParent = await signUpCoParent(owner);
    await transferOwnership(owner, coParent);
    expect((await readFamily(owner)).ownerId).toBe(coParent.user.id);
  });

  test.each<[string, (coParent: ApiMember) => Promise<unknown>]>([
    ['a join', () => signUpCoParent(owner)],
    ['a departure', (coParent) => removeMember(coParent, coParent)],
    ['a new owner', (coParent) => transferOwnership(owner, coParent)],
    ['a new code', (coParent) => coParent.sendRequest('POST', `${owner.familyPath}/invite-code`)],
    ['a new name', (coParent) => coParent.sendRequest('PATCH', '/account', { displayName: 'Jo' })],
  ])('the next poll reports %s', async (_change, makeChange) => {
    const coParent = await signUpCoParent(owner);
    const before = await owner.pullChanges();
    await makeChange(coParent);
    expect((await owner.pullChanges(before.cursor)).records).not.toEqual(before.records);
  });
});

describe('deletion', () => {
  test('deleting a family leaves none of its rows or files', async () => {
    const { owner: member } = await createPopulatedFamily(server.url, 'Text');
    expect(await listTablesContaining(member.family.id)).toContain('photos');

    await member.sendRequest('DELETE', member.familyPath);

    expect(await listTablesContaining(member.family.id)).toEqual([]);
    expect(await server.listMediaFiles(member.family.id)).toEqual([]);
  });

  test('the family goes when its last two accounts are deleted at once', async () => {
    const members = [owner, await signUpCoParent(owner)];
    await addUploadedPhoto(owner);

    const statuses = await countStatuses(2, (index) =>
      members[index]!.sendRequest('DELETE', '/account'),
    );

    expect(statuses).toEqual({ 204: 2 });
    expect(await listTablesContaining(owner.family.id)).toEqual([]);
    expect(await server.listMediaFiles(owner.family.id)).toEqual([]);
  });

  test('deleting an account leaves its address in no table', async () => {
    await owner.sendRequest('POST', '/auth/forgot', { email: owner.user.email });
    await owner.sendRequest('DELETE', '/account');
    expect(await listTablesContaining(owner.user.email)).toEqual([]);
  });

  test('deleting the last account leaves its id in no table', async () => {
    await owner.sendRequest('DELETE', '/account');
    expect(await listTablesContaining(owner.user.id)).toEqual([]);
  });

  test('a poll of a deleted account gets the usual 401, with a reason', async () => {
    const { cursor } = await owner.pullChanges();
    await owner.sendRequest('DELETE', '/account');
    expect(await owner.pollChanges(cursor)).toMatchObject({
      status: 401,
      body: { error: { code: 'unauthorized', reason: 'account_deleted' } },
    });
  });

  test('deleting a record with the id ".." does not delete the family', async () => {
    const response = await owner.sendRequest('DELETE', `${owner.familyPath}/ideas/..`);
    expect(response.status).toBe(404);
  });
});
