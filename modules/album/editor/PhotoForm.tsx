import { StyleSheet, View } from 'react-native';

import { Banner } from '@/components/ui/Banner';
import { DateField } from '@/components/ui/DateField';
import { TextField } from '@/components/ui/TextField';
import { MAX_LENGTH } from '@/domain/limits';

import { PhotoThumbnail } from '../images/PhotoThumbnail';
import { LinkedDayField } from './LinkedDayField';
import type { PhotoEditor } from './usePhotoEditor';

type PhotoFormProps = Pick<PhotoEditor, 'control' | 'photo'>;

export function PhotoForm({ control, photo }: PhotoFormProps) {
  return (
    <>
      {photo ? (
        <View style={styles.preview}>
          <PhotoThumbnail photo={photo} size={128} />
        </View>
      ) : (
        <Banner tone="warning" message="This photo was deleted on another phone." />
      )}
      <TextField
        control={control}
        name="note"
        label="Note"
        placeholder="What did they say when they found it?"
        multiline
        lengthLimit={MAX_LENGTH.photoNote}
      />
      <DateField control={control} name="takenOn" label="Date taken" />
      <LinkedDayField control={control} />
    </>
  );
}

const styles = StyleSheet.create({ preview: { alignItems: 'center' } });
