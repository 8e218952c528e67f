import { useContext, type ComponentProps, type ReactNode } from 'react';
import { useServices } from '../../services/useServices';
import { Touchable } from '../../ui';
import { FormHostContext } from '../FormHostContext';
import { useRenderer } from '../RendererContext';

interface KioskTouchableProps extends ComponentProps<typeof Touchable> {
  onPress(): void;
  hasHaptic?: boolean;
}

/** Reports each press as activity, because a screen reader's activation sends no touch event. */
export function KioskTouchable({ onPress, hasHaptic, ...props }: KioskTouchableProps): ReactNode {
  const { kioskDevice } = useServices();
  const { locale } = useRenderer();
  const { onActivity } = useContext(FormHostContext);

  function handlePress(): void {
    onActivity();
    if (hasHaptic) {
      kioskDevice.playSelectionHaptic();
    }
    onPress();
  }

  return <Touchable accessibilityLanguage={locale} onPress={handlePress} {...props} />;
}
