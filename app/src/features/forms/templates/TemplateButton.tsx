import { copyDefinition, type FormDefinition } from '@form-kiosk/domain';
import type { PropsWithChildren, ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import { useOpenNewForm } from '../../../navigation/useOpenNewForm';
import { useServices } from '../../../services/useServices';
import { Touchable } from '../../../ui';

interface TemplateButtonProps extends PropsWithChildren {
  definition: FormDefinition;
  style: StyleProp<ViewStyle>;
}

/** Opens a copy of the template's `definition` as an unsaved form. */
export function TemplateButton({ definition, style, children }: TemplateButtonProps): ReactNode {
  const { generateId } = useServices();
  const openNewForm = useOpenNewForm();
  return (
    <Touchable
      label={`Use template: ${definition.title}`}
      style={style}
      onPress={() => openNewForm(copyDefinition(definition, generateId))}
    >
      {children}
    </Touchable>
  );
}
