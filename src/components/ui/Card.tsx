import { Children, Fragment, isValidElement, type ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';

import { createStyleHook, RADIUS, SHADOWS, SPACING } from '@/theme';

export function Card({ style, ...viewProps }: ViewProps): ReactElement {
  const styles = useStyles();
  return <View style={[styles.card, styles.padded, style]} {...viewProps} />;
}

/** Renders a `Divider` between consecutive `children`. */
export function ListCard({
  children,
  style,
  ...viewProps
}: ViewProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.card, style]} {...viewProps}>
      {Children.toArray(children)
        .filter(isValidElement)
        .map((child, index) => (
          <Fragment key={child.key}>
            {index > 0 && <Divider />}
            {child}
          </Fragment>
        ))}
    </View>
  );
}

export function Divider(): ReactElement {
  return <View style={useStyles().divider} />;
}

const useStyles = createStyleHook((colors) => ({
  card: {
    borderRadius: RADIUS.card,
    backgroundColor: colors.surface,
    ...SHADOWS.card,
  },
  padded: { padding: SPACING.lg, gap: SPACING.md },
  divider: { height: 1, marginHorizontal: 14, backgroundColor: colors.border },
}));
