import type { FormDefinition, ResponseFilter, ResponseQuery } from '@form-kiosk/domain';
import { useNavigation } from '@react-navigation/native';
import type {
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from '@react-navigation/native-stack';

export type FormSegment = 'questions' | 'kiosk' | 'responses' | 'analytics';

export type RouteParams = {
  Forms: undefined;
  Templates: undefined;
  /** A new form has a fresh `formId` and an `initialDefinition`. It has no row until it is saved. */
  Form: {
    formId: string;
    segment?: FormSegment;
    initialDefinition?: FormDefinition;
    filter?: ResponseFilter;
  };
  AiDraft: undefined;
  BuildFromText: { text?: string } | undefined;
  Preview: { formId: string; definition: FormDefinition };
  /** `entryId` resumes an unfinished entry. */
  FillIn: { formId: string; entryId?: string };
  /** `query` is the list through which Previous and Next step. It defaults to the whole form. */
  ResponseDetail: { responseId: string; query?: ResponseQuery };
  MatchingResponses: { query: ResponseQuery; chartTitle: string; barLabel: string };
  Export: ResponseFilter;
  Settings: undefined;
  Paywall: undefined;
  SignIn: undefined;
  SignInCode: { email: string };
  /** Without `formId`, the backup holds every form. */
  Backup: { formId?: string } | undefined;
  ShareForm: { formId: string };
  Restore: undefined;
  Retention: { formId: string };
};

export type ScreenProps<TRoute extends keyof RouteParams> = NativeStackScreenProps<
  RouteParams,
  TRoute
>;

export function useAppNavigation(): NativeStackNavigationProp<RouteParams> {
  return useNavigation<NativeStackNavigationProp<RouteParams>>();
}
