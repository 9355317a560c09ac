import { buildSignUp, FAMILY_DETAILS } from '@/test/support/inputs';
import { unwrapFailure, unwrapValue } from '@/test/support/results';

import { createOwner, createUser, describeEachBackend } from './backends';

describeEachBackend((getBackend) => {
  it('signs in with an address in another letter case', async () => {
    const { id, email, password } = await createUser(getBackend());
    const { user } = await unwrapValue(
      getBackend().logIn({ email: ` ${email.toUpperCase()}`, password }),
    );
    expect(user.id).toBe(id);
  });

  it('signs in with an address that was pasted with direction marks', async () => {
    const { id, email, password } = await createUser(getBackend());
    const { user } = await unwrapValue(
      getBackend().logIn({ email: `\u202a${email}\u202c`, password }),
    );
    expect(user.id).toBe(id);
  });

  it('rejects a taken address beside its field', async () => {
    const { email } = await createUser(getBackend());
    const failure = await unwrapFailure(getBackend().signUp({ ...buildSignUp(), email }));
    expect(failure).toMatchObject({ status: 409, fields: { email: expect.any(String) } });
  });

  it('tells a wrong password from an expired session', async () => {
    const { email } = await createUser(getBackend());
    const failure = await unwrapFailure(getBackend().logIn({ email, password: 'wrong' }));
    expect(failure).toMatchObject({ kind: 'rejected', code: 'wrong_credentials' });
  });

  it('revokes a token on logout', async () => {
    const { api } = await createUser(getBackend());
    await unwrapValue(api.logOut());
    expect(await unwrapFailure(api.getAccount())).toMatchObject({ kind: 'unauthorized' });
  });

  it('tells another session of a deleted account that it was deleted', async () => {
    const { api, email, password } = await createUser(getBackend());
    const { token } = await unwrapValue(getBackend().logIn({ email, password }));
    await unwrapValue(api.deleteAccount());
    const failure = await unwrapFailure(getBackend().authorize(token).getAccount());
    expect(failure).toMatchObject({ kind: 'accountDeleted' });
  });

  it('accepts a password reset request for an unknown address', async () => {
    expect(await getBackend().requestPasswordReset({ email: 'nobody@example.com' })).toEqual({
      ok: true,
    });
  });

  it.each([
    ['0 days', '2027-11-30'],
    ['61 days', '2028-01-30'],
    ['an impossible date', '2027-12-32'],
  ])('rejects a season with %s', async (_description, seasonEnd) => {
    const { api } = await createUser(getBackend());
    const failure = await unwrapFailure(api.createFamily({ ...FAMILY_DETAILS, seasonEnd }));
    expect(failure).toMatchObject({ status: 400, fields: { seasonEnd: expect.any(String) } });
  });

  it('answers a wrong invite code with "Code not found"', async () => {
    const { api } = await createUser(getBackend());
    const failure = await unwrapFailure(api.joinFamily({ code: 'ZZZZZZ' }));
    expect(failure).toMatchObject({ status: 404, message: 'Code not found' });
  });

  it('ends the access of a removed member', async () => {
    const owner = await createOwner(getBackend());
    const member = await owner.addMember();
    await unwrapValue(owner.api.removeMember(owner.family.id, member.id));
    const failure = await unwrapFailure(member.api.getChanges(owner.family.id, null));
    expect(failure).toMatchObject({ code: 'family_not_found' });
  });

  it('passes ownership to the longest-standing member when the owner leaves', async () => {
    const owner = await createOwner(getBackend());
    const first = await owner.addMember();
    await owner.addMember();
    await unwrapValue(owner.api.removeMember(owner.family.id, owner.id));
    const changes = await unwrapValue(first.api.getChanges(owner.family.id, null));
    expect(changes.records.family.ownerId).toBe(first.id);
  });

  it('lets only the owner delete the family', async () => {
    const owner = await createOwner(getBackend());
    const member = await owner.addMember();
    expect(await unwrapFailure(member.api.deleteFamily(owner.family.id))).toMatchObject({
      status: 403,
    });
  });

  it('does not let the last member leave', async () => {
    const { api, family, id } = await createOwner(getBackend());
    expect(await unwrapFailure(api.removeMember(family.id, id))).toMatchObject({ status: 409 });
  });
});
