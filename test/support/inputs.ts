import { randomUUID } from 'node:crypto';

import type { Operation, OperationInput } from '@/domain/operations';

export const FAMILY_DETAILS = {
  name: 'The Parks',
  elfName: 'Pip',
  seasonStart: '2027-12-01',
  seasonEnd: '2027-12-24',
};

export function buildSignUp(displayName = 'Alex') {
  return { email: `${randomUUID()}@example.com`, password: randomUUID(), displayName };
}

export function buildPlanCreation(
  fields: Partial<OperationInput<'createDayPlan'>> = {},
): Operation<'createDayPlan'> {
  return {
    type: 'createDayPlan',
    input: { id: randomUUID(), date: '2027-12-05', spotTitle: 'Zipline', ...fields },
  };
}
