import { LANGUAGES, type FormResponse } from '@form-kiosk/domain';
import type { ReactNode } from 'react';
import { Text } from '../../../ui';

interface ResponseOriginProps {
  response: FormResponse;
  versionLabel: string;
}

/** Names the language, the device and the version of a response. */
export function ResponseOrigin({ response, versionLabel }: ResponseOriginProps): ReactNode {
  return (
    <Text variant="bodySmall" color="onSurfaceVariant">
      Answered in {LANGUAGES[response.language].englishName} on {response.deviceName}.{'\n'}
      Questions appear as they were worded in {versionLabel}.
    </Text>
  );
}
