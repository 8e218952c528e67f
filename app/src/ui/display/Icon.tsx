import { MaterialDesignIcons } from '@react-native-vector-icons/material-design-icons';
import type { ComponentProps, ReactNode } from 'react';
import type { StyleProp, TextStyle } from 'react-native';
import type { ColorRole } from '../theme/colors';
import { useAppTheme } from '../theme/theme';
import { sizes } from '../theme/tokens';

export type IconName = ComponentProps<typeof MaterialDesignIcons>['name'];

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorRole;
  /** A `color` in this style overrides the role, for kiosk themes. */
  style?: StyleProp<TextStyle>;
}

/** Icons are decorative. The control or text beside one carries the label. */
export function Icon({
  name,
  size = sizes.icon,
  color = 'onSurfaceVariant',
  style,
}: IconProps): ReactNode {
  const { colors } = useAppTheme();
  return (
    <MaterialDesignIcons aria-hidden name={name} size={size} color={colors[color]} style={style} />
  );
}
