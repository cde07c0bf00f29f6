import { Children, isValidElement, type ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';
import { createThemedStyles, radii, spacing } from '../theme';

interface CardProps extends ViewProps {
  isPadded?: boolean;
}

export function Card({
  isPadded,
  style,
  ...viewProps
}: CardProps): ReactElement {
  const styles = useStyles();
  return (
    <View
      style={[styles.card, isPadded && styles.padded, style]}
      {...viewProps}
    />
  );
}

/** A card with a divider between its children. */
export function ListCard({ children, ...viewProps }: ViewProps): ReactElement {
  const styles = useStyles();
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <Card {...viewProps}>
      {rows.map((row, index) => (
        <View key={row.key} style={index > 0 && styles.divider}>
          {row}
        </View>
      ))}
    </Card>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: {
    overflow: 'hidden',
    borderWidth: 1,
    borderRadius: radii.card,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  padded: { gap: spacing.md, padding: spacing.lg },
  divider: { borderTopWidth: 1, borderTopColor: colors.border },
}));
