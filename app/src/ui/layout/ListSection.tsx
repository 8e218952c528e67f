import { Children, type PropsWithChildren, type ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from '../display/Text';
import { createThemedStyles } from '../theme/createThemedStyles';
import { spacing } from '../theme/tokens';
import { Card } from './Card';

interface ListSectionProps extends PropsWithChildren {
  title: string;
  /** For a screen with the `surface` background: a bold title, and a border instead of a shadow. */
  isOutlined?: boolean;
}

/** A titled card of rows. */
export function ListSection({ title, isOutlined, children }: ListSectionProps): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.section}>
      <Text
        variant={isOutlined ? 'titleSmall' : 'labelMedium'}
        color={isOutlined ? 'onSurface' : 'onSurfaceVariant'}
        headingLevel={2}
      >
        {title}
      </Text>
      <Card style={isOutlined && styles.outlined}>
        <ListRows>{children}</ListRows>
      </Card>
    </View>
  );
}

/** Draws a hairline between its direct children. */
export function ListRows({ children }: PropsWithChildren): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.rows}>
      {Children.map(children, (child) => child && <View style={styles.row}>{child}</View>)}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  section: { gap: spacing.xs },
  outlined: { borderWidth: 1, borderColor: colors.outlineVariant, boxShadow: 'none' },
  rows: { overflow: 'hidden', paddingHorizontal: spacing.md },
  // The negative margin moves the first row's hairline outside the clipped container.
  row: { marginTop: -1, borderTopWidth: 1, borderTopColor: colors.outlineVariant },
}));
