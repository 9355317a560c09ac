import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { copyText } from '@/components/copyText';
import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { SettingsGroup } from '@/components/ui/SettingsGroup';
import { useConfirm } from '@/components/ui/useConfirm';
import { useRequest } from '@/components/useRequest';
import { useShareText } from '@/components/useShareText';
import { SPACE } from '@/constants/spacing';
import { formatDate, formatTime, toCalendarDate, toClockTime } from '@/domain/dates';
import { MAX_COUNT } from '@/domain/limits';
import { useFamilyData } from '@/hooks/useFamilyData';
import { useServices } from '@/hooks/useServices';

import { InviteCode } from './InviteCode';

const FULL_FAMILY_NOTE = `Your family has all ${MAX_COUNT.members} members, so nobody else can join.`;

function formatInstant(instant: Date): string {
  return `${formatDate(toCalendarDate(instant), 'short')} at ${formatTime(toClockTime(instant))}`;
}

export function InviteSection() {
  const { session } = useServices();
  const shareText = useShareText();
  const confirm = useConfirm();
  const { runRequest, isPending } = useRequest();
  const { inviteCode, inviteExpiresAt, memberIds } = useFamilyData((data) => data.family);
  const [openedAt] = useState(Date.now);
  const isExpired = Date.parse(inviteExpiresAt) <= openedAt;
  const expiry = formatInstant(new Date(inviteExpiresAt));

  function shareCode() {
    shareText(
      `Join our family on Merrynook with the invite code ${inviteCode}. It works until ${expiry}.`,
    );
  }

  function replaceCode() {
    void runRequest(session.regenerateInviteCode, 'Your new code is ready');
  }

  async function confirmReplacement() {
    const isConfirmed = await confirm({
      title: 'Get a new code?',
      message: `${inviteCode} stops working at once. Everyone who has already joined stays.`,
      confirmLabel: 'New code',
    });
    if (isConfirmed) replaceCode();
  }

  return (
    <SettingsGroup
      title="Invite code"
      footnote={memberIds.length >= MAX_COUNT.members ? FULL_FAMILY_NOTE : undefined}
    >
      {isExpired ? (
        <View style={[styles.content, styles.expiredContent]}>
          <InviteCode code={inviteCode} caption={`Expired on ${expiry}`} isExpired />
          <Button label="New code" icon="refresh-cw" isLoading={isPending} onPress={replaceCode} />
        </View>
      ) : (
        <View style={styles.content}>
          <InviteCode code={inviteCode} caption={`Works until ${expiry}`} isExpired={false} />
          <ButtonRow>
            <Button
              label="Copy"
              icon="copy"
              variant="secondary"
              isCompact
              onPress={() => void copyText(inviteCode, 'Invite code copied')}
            />
            <Button label="Share" icon="share" isCompact onPress={shareCode} />
          </ButtonRow>
          <Button
            label="New code"
            icon="refresh-cw"
            variant="text"
            isCompact
            isLoading={isPending}
            onPress={() => void confirmReplacement()}
          />
        </View>
      )}
    </SettingsGroup>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACE.sm, paddingTop: SPACE.md },
  expiredContent: { paddingBottom: SPACE.md },
});
