import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import type { CalendarDate } from '@/domain/dates';
import { isEffortless } from '@/domain/suggestions';

import { QuickAction } from '../actions/QuickAction';
import { useSuggest } from '../actions/useSuggest';

type TonightShortcutsProps = { date: CalendarDate; needsSetup: boolean; canReroll: boolean };

/** The ways out of a difficult night: another idea, an effortless one, or a rescue. */
export function TonightShortcuts({ date, needsSetup, canReroll }: TonightShortcutsProps) {
  const navigation = useNavigation();
  const suggest = useSuggest();
  const openRescue = () => navigation.navigate('Rescue');

  if (!needsSetup) {
    return <Button label="Rescue" icon="life-buoy" variant="text" isCompact onPress={openRescue} />;
  }
  return (
    <View style={styles.row}>
      {canReroll && (
        <QuickAction
          label="Another"
          icon="refresh-cw"
          onPress={() => suggest([date])}
          style={styles.shortcut}
        />
      )}
      <QuickAction
        label="Too tired?"
        icon="coffee"
        onPress={() => suggest([date], isEffortless)}
        style={styles.shortcut}
      />
      <QuickAction label="Rescue" icon="life-buoy" onPress={openRescue} style={styles.shortcut} />
    </View>
  );
}

const styles = StyleSheet.create({ row: { flexDirection: 'row' }, shortcut: { flex: 1 } });
