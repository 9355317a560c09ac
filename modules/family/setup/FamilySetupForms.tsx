import { useState } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';

import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { SPACE } from '@/constants/spacing';

import { CreateFamilyForm } from './CreateFamilyForm';
import { JoinFamilyForm } from './JoinFamilyForm';

const MODES = [
  { value: 'create', label: 'New family' },
  { value: 'join', label: 'I have a code' },
] as const;

type Mode = (typeof MODES)[number]['value'];

/** Both forms stay mounted, so switching between them keeps what was typed. */
export function FamilySetupForms() {
  const [mode, setMode] = useState<Mode>('create');

  function switchMode(selectedMode: Mode) {
    Keyboard.dismiss();
    setMode(selectedMode);
  }

  return (
    <>
      <SegmentedControl
        label="Create or join"
        segmentRole="tab"
        options={MODES}
        value={mode}
        onChange={switchMode}
      />
      <View style={mode === 'create' ? styles.form : styles.hidden}>
        <CreateFamilyForm />
      </View>
      <View style={mode === 'join' ? styles.form : styles.hidden}>
        <JoinFamilyForm />
      </View>
    </>
  );
}

const styles = StyleSheet.create({ form: { gap: SPACE.lg }, hidden: { display: 'none' } });
