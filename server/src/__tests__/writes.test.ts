import { addDays } from '@/domain/dates';
import {
  AGE_BANDS,
  COLORING_THEMES,
  COMPLEXITIES,
  DIFFICULTIES,
  IDEA_CATEGORIES,
  MESS_LEVELS,
} from '@/domain/enums';
import type { Operation } from '@/domain/operations';
import { signUpCoParent, signUpOwner, type ApiMember } from '@/test/support/apiClient';
import {
  buildChildCreation,
  buildColoringPageCreation,
  buildCraftCreation,
  buildIdeaCreation,
  buildPhotoCreation,
  buildPlanCreation,
} from '@/test/support/apiFixtures';

import { countStatuses, setUpTestServer } from './support/testServer';

const server = setUpTestServer();
const plan = buildPlanCreation({ props: [{ name: 'Tape', ready: false }] });
const planId = plan.input.id;
let owner: ApiMember;

beforeEach(async () => {
  owner = await signUpOwner(server.url);
});

function buildRename(spotTitle: string): Operation {
  return { type: 'updateDayPlan', input: { id: planId, spotTitle } };
}

const readRecords = async () => (await owner.pullChanges()).records;

describe('writing', () => {
  test('the response holds every change since the request’s cursor', async () => {
    const { cursor } = await owner.pullChanges();
    await owner.applyOperation(buildChildCreation());
    const { records } = await owner.applyOperation(plan, { cursor });
    expect(records).toMatchObject({ children: [{ name: 'Mia' }], dayPlans: [{ id: planId }] });
  });

  test('without a cursor the response holds only that write', async () => {
    await owner.applyOperation(buildChildCreation());
    const { records } = await owner.applyOperation(plan);
    expect(records).toMatchObject({ children: [], dayPlans: [{ id: planId }] });
  });

  test('text, lists, dates and times come back exactly as they were sent', async () => {
    const creation = buildPlanCreation({
      spotTitle: '🎄'.repeat(60),
      steps: ['"Quoted", {braced} \\ text', 'NULL'],
      props: [],
      elfNote: 'Two\nlines',
      reminderAt: '2026-12-04T21:30:00.123Z',
    });
    await owner.applyOperation(creation);
    expect((await readRecords()).dayPlans).toMatchObject([creation.input]);
  });

  test('every editable family field is stored', async () => {
    const fields = {
      name: 'The Lees',
      elfName: 'Fig',
      seasonStart: '2027-12-10',
      seasonEnd: '2028-02-07',
      reminderTime: '00:30',
      storageSpot: 'Attic',
      household: { hasPets: true, prefersQuickSchoolNights: true },
    };
    const night = { date: '2027-12-11', memberId: owner.user.id };
    await owner.applyOperation({ type: 'updateFamily', input: { ...fields, today: '2027-01-08' } });
    await owner.applyOperation({ type: 'addFavoriteIdea', input: { id: 'zipline' } });
    await owner.applyOperation({ type: 'addExcludedIdea', input: { id: 'snow-angel' } });
    await owner.applyOperation({ type: 'addAvoidedFood', input: { food: 'nuts' } });
    await owner.applyOperation({ type: 'assignNight', input: night });

    expect((await readRecords()).family).toEqual({
      ...owner.family,
      ...fields,
      household: { ...fields.household, avoidedFoods: ['nuts'] },
      pastSeasons: [{ seasonStart: '2026-12-01', seasonEnd: '2026-12-24' }],
      favoriteIdeaIds: ['zipline'],
      excludedIdeaIds: ['snow-angel'],
      nightAssignments: { [night.date]: night.memberId },
    });
  });

  test('the tables’ constraints admit every value of the domain’s enums', async () => {
    const operations = [
      ...IDEA_CATEGORIES.map((category) => buildIdeaCreation({ category })),
      ...MESS_LEVELS.map((mess) => buildIdeaCreation({ mess })),
      ...AGE_BANDS.map((ageBand) => buildCraftCreation({ ageBand })),
      ...DIFFICULTIES.map((difficulty) => buildCraftCreation({ difficulty })),
      ...COLORING_THEMES.map((theme) => buildColoringPageCreation({ theme })),
      ...COMPLEXITIES.map((complexity) => buildColoringPageCreation({ complexity })),
    ];
    const statuses = await countStatuses(operations.length, (index) =>
      owner.sendOperation(operations[index]!),
    );
    expect(statuses).toEqual({ 200: operations.length });
  });

  test('a swap exchanges the dates of two plans', async () => {
    const other = buildPlanCreation({ date: '2026-12-06', spotTitle: 'Snow angel' });
    await owner.applyOperation(plan);
    await owner.applyOperation(other);
    await owner.applyOperation({ type: 'swapDays', input: { from: plan.input, to: other.input } });
    const days = (await readRecords()).dayPlans.map(
      ({ date, spotTitle }) => `${date} ${spotTitle}`,
    );
    expect(days.sort()).toEqual(['2026-12-05 Snow angel', '2026-12-06 Zipline']);
  });

  test('concurrent plans for one date leave one plan', async () => {
    await countStatuses(5, () => owner.sendOperation(buildPlanCreation()));
    expect((await readRecords()).dayPlans).toHaveLength(1);
  });

  test('a plan that replaces another takes over its photos', async () => {
    const replacement = buildPlanCreation();
    await owner.applyOperation(plan);
    await owner.applyOperation(buildPhotoCreation({ dayPlanId: planId }));
    const { records } = await owner.applyOperation(replacement);
    expect(records.photos).toMatchObject([{ dayPlanId: replacement.input.id }]);
  });

  test('a deleted record is not revived by a late creation', async () => {
    await owner.applyOperation(plan);
    await owner.applyOperation({ type: 'deleteDayPlan', input: { id: planId } });
    expect((await owner.sendOperation(plan)).status).toBe(409);
  });

  test('deleting a child removes it from photos and crafts', async () => {
    const child = buildChildCreation();
    const { id } = child.input;
    await owner.applyOperation(child);
    await owner.applyOperation(buildPhotoCreation({ childIds: [id] }));
    await owner.applyOperation(buildCraftCreation({ childId: id }));
    const { records } = await owner.applyOperation({ type: 'deleteChild', input: { id } });
    expect(records).toMatchObject({ photos: [{ childIds: [] }], crafts: [{ childId: null }] });
  });
});

describe('receipts', () => {
  const retryOptions = { idempotencyKey: 'operation-1' };

  test('a retry does not undo a later edit', async () => {
    await owner.applyOperation(plan);
    await owner.applyOperation(buildRename('First'), retryOptions);
    await owner.applyOperation(buildRename('Later'));
    const { records } = await owner.applyOperation(buildRename('First'), retryOptions);
    expect(records.dayPlans).toMatchObject([{ spotTitle: 'Later' }]);
  });

  test('a rejected operation stays rejected once it would succeed', async () => {
    const rejection = await owner.sendOperation(buildRename('Early'), retryOptions);
    await owner.applyOperation(plan);
    const retry = await owner.sendOperation(buildRename('Early'), retryOptions);
    expect(retry).toMatchObject({ status: 404, body: rejection.body });
  });

  test('a retry hands the displaced plan back again', async () => {
    const replacement = buildPlanCreation({ spotTitle: 'Snow angel' });
    await owner.applyOperation(plan);
    await owner.applyOperation(replacement, retryOptions);
    const { displacedPlan } = await owner.applyOperation(replacement, retryOptions);
    expect(displacedPlan).toMatchObject(plan.input);
  });

  test('two members can use the same key', async () => {
    const coParent = await signUpCoParent(owner);
    await owner.applyOperation(buildIdeaCreation(), retryOptions);
    await coParent.applyOperation(buildIdeaCreation(), retryOptions);
    expect((await readRecords()).ideas).toHaveLength(2);
  });

  test('concurrent retries send one push', async () => {
    expect(await countStatuses(4, () => owner.sendOperation(plan, retryOptions))).toEqual({
      200: 4,
    });
    expect(server.notifyMembers).toHaveBeenCalledTimes(1);
  });
});

describe('pushes', () => {
  test('filling a season sends one push that names only its author', async () => {
    const plans = Array.from(
      { length: 24 },
      (_, index) => buildPlanCreation({ date: addDays('2026-12-01', index) }).input,
    );
    await owner.applyOperation({ type: 'fillDays', input: { plans } });
    const message = { title: 'Merrynook', body: 'Alex updated the plan', date: null };
    expect(server.notifyMembers.mock.calls).toEqual([
      [owner.family.id, { ...message, authorId: owner.user.id }],
    ]);
  });

  test('ticking a prop sends no push', async () => {
    await owner.applyOperation(plan);
    server.notifyMembers.mockClear();
    await owner.applyOperation({
      type: 'setPropReady',
      input: { id: planId, name: 'Tape', ready: true },
    });
    expect(server.notifyMembers).not.toHaveBeenCalled();
  });

  test('a failing gateway does not fail the write', async () => {
    server.notifyMembers.mockRejectedValueOnce(new Error('The gateway is down'));
    expect((await owner.sendOperation(plan)).status).toBe(200);
  });
});

describe('saved items', () => {
  test('changes leave the SVG out', async () => {
    await owner.applyOperation(buildColoringPageCreation());
    await owner.applyOperation(buildCraftCreation());
    expect(String((await owner.pollChanges()).bytes)).not.toContain('<svg');
  });

  test.each([
    ['craft', 'crafts', buildCraftCreation({ previewSvg: '<svg/>' })],
    ['coloringPage', 'coloring-pages', buildColoringPageCreation()],
  ])('a %s is returned with its SVG', async (key, segment, creation) => {
    await owner.applyOperation(creation);
    const { body } = await owner.sendRequest(
      'GET',
      `${owner.familyPath}/${segment}/${creation.input.id}`,
    );
    expect(body[key]).toMatchObject(creation.input);
  });

  test('an SVG outside the allow-list is rejected beside its field', async () => {
    const creation = buildCraftCreation({ previewSvg: '<svg><script/></svg>' });
    expect((await owner.sendOperation(creation)).body.error.fields).toHaveProperty('previewSvg');
    expect((await readRecords()).crafts).toEqual([]);
  });
});
