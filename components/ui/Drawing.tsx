import { memo } from 'react';
import {
  StyleSheet,
  View,
  type DimensionValue,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { SvgXml } from 'react-native-svg';

type DrawingProps = {
  svg: string;
  /** Without a label the drawing is decorative, and hidden from screen readers. */
  label?: string;
  /** A missing dimension follows the viewBox. With neither, the drawing takes the full width. */
  width?: DimensionValue;
  height?: DimensionValue;
  fit?: 'contain' | 'cover';
  style?: StyleProp<ViewStyle>;
};

function getAspectRatio(svg: string): number {
  const viewBox = /viewBox="([^"]+)"/.exec(svg)?.[1] ?? '';
  const [, , width, height] = viewBox.split(/[\s,]+/).map(Number);
  return width && height ? width / height : 1;
}

/** SvgXml would forward `data-part` as `dataPart`, a prop that no element accepts. */
function removeDataAttributes(svg: string): string {
  return svg.replace(/ data-[\w-]+="[^"]*"/g, '');
}

function getSize({ svg, width, height }: DrawingProps): ViewStyle {
  if (width !== undefined && height !== undefined) return { width, height };
  const aspectRatio = getAspectRatio(svg);
  return height === undefined
    ? { width: width ?? '100%', aspectRatio }
    : { height, aspectRatio, alignSelf: 'center' };
}

export const Drawing = memo(function Drawing(props: DrawingProps) {
  const { svg, label, fit = 'contain', style } = props;
  const preserveAspectRatio = fit === 'cover' ? 'xMidYMid slice' : 'xMidYMid meet';
  const isDecorative = label === undefined;

  return (
    <View
      accessible={!isDecorative}
      role={isDecorative ? undefined : 'img'}
      aria-label={label}
      aria-hidden={isDecorative}
      style={[styles.frame, getSize(props), style]}
    >
      <View style={StyleSheet.absoluteFill}>
        <SvgXml
          xml={removeDataAttributes(svg)}
          override={{ width: '100%', height: '100%', preserveAspectRatio }}
        />
      </View>
    </View>
  );
});

const styles = StyleSheet.create({ frame: { maxWidth: '100%', overflow: 'hidden' } });
