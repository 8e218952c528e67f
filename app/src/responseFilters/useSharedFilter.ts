import type { ResponseFilter } from '@form-kiosk/domain';
import { useNavigation, useRoute } from '@react-navigation/native';
import type { ScreenProps } from '../navigation/routes';

/** The filter is a parameter of the Form route, so Responses and Analytics show the same one. */
export function useSharedFilter(
  formId: string,
): [ResponseFilter, (filter: ResponseFilter) => void] {
  const route = useRoute<ScreenProps<'Form'>['route']>();
  const navigation = useNavigation<ScreenProps<'Form'>['navigation']>();
  return [route.params.filter ?? { formId }, (filter) => navigation.setParams({ filter })];
}
