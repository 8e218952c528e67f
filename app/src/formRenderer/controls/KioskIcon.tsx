import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Icon, type IconName } from '../../ui';
import { useRenderer } from '../RendererContext';
import type { KioskColor } from './KioskText';

interface KioskIconProps {
  name: IconName;
  color?: KioskColor;
  size?: number;
}

/** Arrows are mirrored in a right-to-left language. */
export function KioskIcon({ name, color = 'text', size }: KioskIconProps): ReactNode {
  const { theme, metrics, direction } = useRenderer();
  const isMirrored = direction === 'rtl' && name.startsWith('arrow-');
  return (
    <Icon
      name={name}
      size={size ?? metrics.iconSize}
      style={[{ color: theme[color] }, isMirrored && styles.mirrored]}
    />
  );
}

const styles = StyleSheet.create({ mirrored: { transform: [{ scaleX: -1 }] } });
