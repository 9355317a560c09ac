import { useState } from 'react';
import { View } from 'react-native';

import { Avatar } from '@/components/Avatar';
import { IconButton } from '@/components/ui/IconButton';
import { RowContent, rowStyles } from '@/components/ui/RowContent';
import { SettingsGroup } from '@/components/ui/SettingsGroup';
import { formatDate, toCalendarDate } from '@/domain/dates';
import { findById } from '@/domain/familyData';
import { MAX_COUNT } from '@/domain/limits';
import { useFamilyData } from '@/hooks/useFamilyData';
import { useUser } from '@/hooks/useUser';

import { MemberSheet } from './MemberSheet';

export function MembersSection() {
  const user = useUser();
  const members = useFamilyData((data) => data.members);
  const ownerId = useFamilyData((data) => data.family.ownerId);
  const [selectedId, setSelectedId] = useState<string | null>(null);
  const selectedMember = findById(members, selectedId);

  return (
    <>
      <SettingsGroup title={`Members · ${members.length} of ${MAX_COUNT.members}`}>
        {members.map(({ id, displayName, joinedAt }, index) => (
          <View key={id} style={rowStyles.row}>
            <Avatar name={displayName} index={index} />
            <RowContent
              label={id === user.id ? `${displayName} (you)` : displayName}
              description={`Joined ${formatDate(toCalendarDate(new Date(joinedAt)), 'full')}`}
              chips={id === ownerId ? [{ label: 'Owner', tone: 'pine' }] : []}
            />
            {id !== ownerId && user.id === ownerId && (
              <IconButton
                icon="more-horizontal"
                label={`Manage ${displayName}`}
                onPress={() => setSelectedId(id)}
              />
            )}
          </View>
        ))}
      </SettingsGroup>
      {selectedMember && (
        <MemberSheet member={selectedMember} onClose={() => setSelectedId(null)} />
      )}
    </>
  );
}
