import { buildFamily, NOW, USER_ID } from '@/test/support/records';

import { describeDeparture, isSameName } from '../deletionText';

describe('isSameName', () => {
  it.each(['the müllers', 'THE MULLERS', ' The  Müllers ', 'TheMullers'])(
    'accepts "%s"',
    (typedName) => {
      expect(isSameName(typedName, 'The Müllers')).toBe(true);
    },
  );

  it.each(['', 'Müllers', 'The Millers'])('rejects "%s"', (typedName) => {
    expect(isSameName(typedName, 'The Müllers')).toBe(false);
  });
});

describe('describeDeparture', () => {
  const members = [
    { id: USER_ID, displayName: 'Alex', joinedAt: NOW },
    { id: 'sam', displayName: 'Sam', joinedAt: NOW },
    { id: 'kim', displayName: 'Kim', joinedAt: NOW },
  ];
  const data = { members, family: buildFamily({ memberIds: members.map(({ id }) => id) }) };

  it('names the longest-standing member as the owner’s successor', () => {
    expect(describeDeparture(data, USER_ID)).toContain('Sam becomes the owner');
  });

  it('names no successor when another member leaves', () => {
    expect(describeDeparture(data, 'kim')).not.toContain('owner');
  });
});
