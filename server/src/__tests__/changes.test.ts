import { applyDelta, type FamilyData } from '@/domain/familyData';
import { signUpOwner, type ApiMember } from '@/test/support/apiClient';
import {
  buildChildCreation,
  buildIdeaCreation,
  buildPlanCreation,
} from '@/test/support/apiFixtures';

import { setUpTestServer } from './support/testServer';

const server = setUpTestServer();
const plan = buildPlanCreation();
const planId = plan.input.id;
let owner: ApiMember;

beforeEach(async () => {
  owner = await signUpOwner(server.url);
});

describe('pulling changes', () => {
  test('a current cursor gets 204', async () => {
    const { cursor } = await owner.applyOperation(plan);
    expect((await owner.pollChanges(cursor)).status).toBe(204);
  });

  test('polls that share a query each get their own family’s answer', async () => {
    const other = await signUpOwner(server.url);
    const [{ cursor }, otherChanges] = await Promise.all([
      owner.pullChanges(),
      other.pullChanges(),
    ]);
    await other.applyOperation(plan);

    const responses = await Promise.all([
      other.pollChanges(otherChanges.cursor),
      owner.pollChanges(cursor),
      other.pollChanges(cursor),
      owner.sendRequest('GET', `${other.familyPath}/changes?cursor=${cursor}`),
    ]);

    expect(responses.map(({ status }) => status)).toEqual([200, 204, 200, 404]);
  });

  test('an older cursor gets only what has changed since', async () => {
    const { cursor } = await owner.applyOperation(buildChildCreation());
    await owner.applyOperation(plan);
    expect(await owner.pullChanges(cursor)).toMatchObject({
      full: false,
      records: { children: [], dayPlans: [{ id: planId }] },
    });
  });

  test.each(['', 'nonsense', '1.0000', '999.abcd'])(
    'the cursor "%s" gets everything',
    async (cursor) => {
      await owner.applyOperation(plan);
      expect(await owner.pullChanges(cursor)).toMatchObject({
        full: true,
        records: { dayPlans: [{ id: planId }] },
      });
    },
  );

  test('a deletion is reported with its author', async () => {
    const { cursor } = await owner.applyOperation(plan);
    await owner.applyOperation({ type: 'deleteDayPlan', input: { id: planId } });
    const { deleted } = await owner.pullChanges(cursor);
    expect(deleted).toEqual([{ kind: 'dayPlans', id: planId, deletedBy: owner.user.id }]);
  });

  test('a reader misses no record while three writers run', async () => {
    const initial = await owner.pullChanges();
    let { cursor } = initial;
    let data: FamilyData = initial.records;
    let runningWriterCount = 3;
    const writers = Array.from({ length: runningWriterCount }, async () => {
      for (let index = 0; index < 30; index += 1) await owner.sendOperation(buildIdeaCreation());
      runningWriterCount -= 1;
    });

    let isFinalPoll = false;
    while (!isFinalPoll) {
      isFinalPoll = runningWriterCount === 0;
      const { body: changes } = await owner.pollChanges(cursor);
      if (changes) [cursor, data] = [changes.cursor, applyDelta(data, changes)];
    }

    await Promise.all(writers);
    expect(data.ideas).toHaveLength(90);
  });
});
