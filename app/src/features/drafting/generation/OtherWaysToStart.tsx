import type { ReactNode } from 'react';
import { useAppNavigation } from '../../../navigation/routes';
import { Icon, ListRow, ListSection } from '../../../ui';

export function OtherWaysToStart({ prompt }: { prompt: string }): ReactNode {
  const navigation = useAppNavigation();
  return (
    <ListSection title="Other ways to start" isOutlined>
      <ListRow
        title="Build from text"
        description="Paste a form you already have."
        leading={<Icon name="clipboard-text-outline" color="primary" />}
        onPress={() => navigation.navigate('BuildFromText', { text: prompt })}
      />
      <ListRow
        title="Templates"
        description="Adapt a ready-made form."
        leading={<Icon name="view-grid-outline" color="primary" />}
        onPress={() => navigation.navigate('Templates')}
      />
    </ListSection>
  );
}
