import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Avatar } from '@/components/Avatar';
import { Chip } from '@/components/ui/Chip';
import { IconButton } from '@/components/ui/IconButton';
import { SettingsGroup } from '@/components/ui/SettingsGroup';
import { Text } from '@/components/ui/Text';
import { SPACE } from '@/constants/spacing';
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
          <View key={id} style={styles.row}>
            <Avatar name={displayName} index={index} />
            <View style={styles.texts}>
              <Text>{id === user.id ? `${displayName} (you)` : displayName}</Text>
              <Text variant="small" tone="muted">
                Joined {formatDate(toCalendarDate(new Date(joinedAt)), 'full')}
              </Text>
            </View>
            <View>
              {id === ownerId && <Chip label="Owner" tone="pine" />}
              {id !== ownerId && user.id === ownerId && (
                <IconButton
                  icon="more-horizontal"
                  label={`Manage ${displayName}`}
                  onPress={() => setSelectedId(id)}
                />
              )}
            </View>
          </View>
        ))}
      </SettingsGroup>
      {selectedMember && (
        <MemberSheet member={selectedMember} onClose={() => setSelectedId(null)} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACE.md, paddingVertical: SPACE.md },
  texts: { flex: 1 },
});
