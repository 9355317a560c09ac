import { View } from 'react-native';

import { useServices } from '@/hooks/useServices';
import { createThemedStyles } from '@/hooks/useTheme';
import type { PageSetup, PrintableDocument } from '@/printables/documents';

import { usePageSetup } from './usePageSetup';

type DocumentPreviewProps = {
  /** The accessible name, such as "Preview of the note cards". */
  label: string;
  buildDocument: (setup: PageSetup) => PrintableDocument;
};

/** Shows the HTML that will be printed. It fills its parent and scrolls by itself. */
export function DocumentPreview({ label, buildDocument }: DocumentPreviewProps) {
  const styles = useStyles();
  const { HtmlView } = useServices().platform;
  const { html } = buildDocument(usePageSetup());

  return (
    <View style={styles.frame}>
      <HtmlView html={html} accessibilityLabel={label} />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  frame: { flex: 1, backgroundColor: colors.inset },
}));
