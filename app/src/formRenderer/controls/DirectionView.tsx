import type { Language } from '@form-kiosk/domain';
import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';

interface DirectionViewProps extends ViewProps {
  direction: Language['direction'];
}

/** Sets the layout direction of a subtree. `I18nManager` would need a restart. */
export function DirectionView({ direction, style, ...viewProps }: DirectionViewProps): ReactNode {
  // Yoga reads the style, and react-native-web reads the prop.
  const directionProps = { dir: direction, style: [style, { direction }] };
  return <View {...viewProps} {...directionProps} />;
}
