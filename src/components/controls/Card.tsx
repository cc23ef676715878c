import { Children } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { BORDER_WIDTH, RADII, SPACING, type ColorName } from '../../config/theme';
import { useColors } from '../hooks/useTheme';

interface CardProps extends ViewProps {
  borderColor?: ColorName;
}

export function Card({ borderColor = 'border', style, ...viewProps }: CardProps) {
  const colors = useColors();
  return (
    <View
      style={[
        styles.card,
        { backgroundColor: colors.surface, borderColor: colors[borderColor] },
        style,
      ]}
      {...viewProps}
    />
  );
}

/** A card whose children run edge to edge, divided by lines. */
export function ListCard({ children, ...viewProps }: ViewProps) {
  const colors = useColors();
  return (
    <Card style={styles.list} {...viewProps}>
      {Children.toArray(children).map((child, index) => (
        <View
          key={index}
          style={index > 0 && { borderTopWidth: BORDER_WIDTH, borderColor: colors.border }}
        >
          {child}
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    borderRadius: RADII.card,
    borderWidth: BORDER_WIDTH,
    padding: SPACING.medium,
    gap: SPACING.small,
  },
  list: { padding: 0, gap: 0, overflow: 'hidden' },
});
