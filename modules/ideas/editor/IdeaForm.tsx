import { useController } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { listChoiceOptions } from '@/components/ui/choiceOption';
import { SingleChoiceChips } from '@/components/ui/SingleChoiceChips';
import { TextField } from '@/components/ui/TextField';
import { TextListField } from '@/components/ui/TextListField';
import { useIsLargeText } from '@/components/ui/useIsLargeText';
import { SPACE } from '@/constants/spacing';
import { IDEA_CATEGORIES, MESS_LEVELS } from '@/domain/enums';
import { MAX_COUNT, MAX_LENGTH } from '@/domain/limits';

import { CATEGORY_LABELS, MESS_LABELS } from '../labels';
import type { IdeaEditor } from './useIdeaEditor';

type IdeaFormProps = Pick<IdeaEditor, 'form'>;

const NUMBER_FIELDS = [
  { name: 'minutes', label: 'Minutes', placeholder: undefined },
  { name: 'minAge', label: 'From age', placeholder: 'Any' },
  { name: 'maxAge', label: 'Up to age', placeholder: 'Any' },
] as const;

export function IdeaForm({ form: { control } }: IdeaFormProps) {
  const { field: category } = useController({ control, name: 'category' });
  const { field: mess } = useController({ control, name: 'mess' });
  const isLargeText = useIsLargeText();

  return (
    <>
      <TextField
        control={control}
        name="title"
        label="Title"
        hint="A title is all it needs."
        placeholder="Camping in the fruit bowl"
      />
      <SingleChoiceChips
        label="Category"
        options={listChoiceOptions(IDEA_CATEGORIES, CATEGORY_LABELS)}
        value={category.value}
        onChange={category.onChange}
      />
      <TextListField
        control={control}
        name="steps"
        label="Setup"
        itemLabel="Step"
        maxCount={MAX_COUNT.steps}
        multiline
      />
      <TextListField
        control={control}
        name="props"
        label="Props"
        itemLabel="Prop"
        maxCount={MAX_COUNT.props}
      />
      <TextField
        control={control}
        name="elfNote"
        label="Elf note"
        hint="Write {children} or {elf} and the names are filled in."
        lengthLimit={MAX_LENGTH.elfNote}
        multiline
      />
      <SingleChoiceChips
        label="Mess level"
        options={listChoiceOptions(MESS_LEVELS, MESS_LABELS)}
        value={mess.value}
        onChange={mess.onChange}
      />
      <View style={[styles.numbers, !isLargeText && styles.row]}>
        {NUMBER_FIELDS.map((field) => (
          <View key={field.name} style={!isLargeText && styles.cell}>
            <TextField control={control} {...field} inputMode="numeric" />
          </View>
        ))}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  numbers: { gap: SPACE.md },
  row: { flexDirection: 'row' },
  cell: { flex: 1 },
});
