import { partition } from 'es-toolkit';
import type { ReactNode } from 'react';
import { Badge, ListRow, ListSection } from '../../../ui';
import type { FormChange } from '../files/planRestore';
import { describeFormChange, hasAdditions } from './describeChanges';

export function ChangeList({ changes }: { changes: FormChange[] }): ReactNode {
  const [changedForms, unchangedForms] = partition(changes, hasAdditions);
  return (
    <ListSection title="What will change" isOutlined>
      {[...changedForms, ...unchangedForms].map((change) => (
        <ListRow
          key={change.form.id}
          title={change.form.title}
          description={describeFormChange(change)}
          trailing={<ChangeBadge change={change} />}
        />
      ))}
    </ListSection>
  );
}

function ChangeBadge({ change }: { change: FormChange }): ReactNode {
  if (change.isNewForm) {
    return <Badge label="New form" tone="success" icon="plus" />;
  }
  return hasAdditions(change) ? (
    <Badge label="Merge" tone="success" icon="call-merge" />
  ) : (
    <Badge label="No change" />
  );
}
