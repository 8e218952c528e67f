import type { ReactNode } from 'react';
import { IconButton } from '../../../ui';
import type { AdjacentResponses } from '../useAdjacentResponses';

interface ResponseStepperProps extends AdjacentResponses {
  variant: 'plain' | 'outlined';
  onSelect(responseId: string): void;
}

export function ResponseStepper(props: ResponseStepperProps): ReactNode {
  const { previousId, nextId, variant, onSelect } = props;
  return (
    <>
      <IconButton
        icon="chevron-up"
        label="Previous response"
        variant={variant}
        color="onSurface"
        isDisabled={previousId === undefined}
        onPress={() => previousId && onSelect(previousId)}
      />
      <IconButton
        icon="chevron-down"
        label="Next response"
        variant={variant}
        color="onSurface"
        isDisabled={nextId === undefined}
        onPress={() => nextId && onSelect(nextId)}
      />
    </>
  );
}
