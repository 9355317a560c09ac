import { StyleSheet } from 'react-native';

import { ListHeader } from '../days/ListHeader';
import { TonightSection } from './TonightSection';

/**
 * The app's first frame: tonight's plan, without the list and its gestures. It takes no touches,
 * because the list replaces it in the next render, which would close a sheet that it had opened.
 */
export function TonightPreview() {
  return (
    <ListHeader style={styles.preview}>
      <TonightSection />
    </ListHeader>
  );
}

const styles = StyleSheet.create({ preview: { pointerEvents: 'none' } });
