import { createBlankDefinition, type FormDefinition } from '@form-kiosk/domain';
import { useServices } from '../services/useServices';
import { useAppNavigation } from './routes';

/** Returns a function that opens an unsaved form in the editor, directly above the Forms list. */
export function useOpenNewForm(): (definition?: FormDefinition) => void {
  const navigation = useAppNavigation();
  const { generateId } = useServices();
  return (initialDefinition = createBlankDefinition()) => {
    const [formsRoute] = navigation.getState().routes;
    navigation.reset({
      index: 1,
      routes: [
        { name: 'Forms', key: formsRoute?.key },
        { name: 'Form', params: { formId: generateId(), initialDefinition } },
      ],
    });
  };
}
