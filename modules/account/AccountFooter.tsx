import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import { SPACE } from '@/constants/spacing';
import { useUser } from '@/hooks/useUser';

import { DeleteAccountSheet } from './DeleteAccountSheet';
import { SignOutSheet } from './SignOutSheet';

/** The account's actions while there are no Settings: without a family, or before it has loaded. */
export function AccountFooter() {
  const { email, familyId } = useUser();
  const [openSheet, setOpenSheet] = useState<'signOut' | 'deleteAccount' | null>(null);
  const closeSheet = () => setOpenSheet(null);

  return (
    <View style={styles.footer}>
      <Text variant="small" tone="muted" isCentered>
        Signed in as {email}
      </Text>
      <View style={styles.buttons}>
        <Button label="Sign out" variant="text" isCompact onPress={() => setOpenSheet('signOut')} />
        {/* A member's deletion may include the family, and its warning needs the family's data. */}
        {familyId === null && (
          <Button
            label="Delete account"
            variant="text"
            isCompact
            onPress={() => setOpenSheet('deleteAccount')}
          />
        )}
      </View>
      {openSheet === 'signOut' && <SignOutSheet onClose={closeSheet} />}
      {openSheet === 'deleteAccount' && <DeleteAccountSheet onClose={closeSheet} />}
    </View>
  );
}

const styles = StyleSheet.create({
  footer: { marginTop: 'auto', paddingTop: SPACE.sm },
  buttons: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: SPACE.lg,
  },
});
