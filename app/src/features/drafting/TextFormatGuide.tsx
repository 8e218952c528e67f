import type { ReactNode } from 'react';
import { Icon, ListRow, ListSection, type IconName } from '../../ui';
import { DraftPlaceholder } from './layout/DraftPlaceholder';

const TIPS: { icon: IconName; title: string; description: string }[] = [
  {
    icon: 'format-list-numbered',
    title: 'Questions',
    description: 'One per line, numbered or not.',
  },
  {
    icon: 'checkbox-marked-outline',
    title: 'Options',
    description: 'Below the question, or after it: S / M / L.',
  },
  { icon: 'asterisk', title: 'Required', description: 'Put * after the question.' },
];

export function TextFormatGuide(): ReactNode {
  return (
    <>
      <DraftPlaceholder message="Paste your questions and tap Build form. You can change everything afterwards." />
      <ListSection title="Tips" isOutlined>
        {TIPS.map(({ icon, ...texts }) => (
          <ListRow key={icon} leading={<Icon name={icon} color="primary" />} {...texts} />
        ))}
      </ListSection>
    </>
  );
}
