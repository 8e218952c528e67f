import type { ReactNode } from 'react';
import { View } from 'react-native';
import { KioskText } from '../../formRenderer/controls/KioskText';
import { useRenderer } from '../../formRenderer/RendererContext';

/** Consent or statement text. Each paragraph is one element for the screen reader. */
export function BodyText({ text }: { text: string }): ReactNode {
  const [, lineHeight] = useRenderer().metrics.typeScale.help;
  const paragraphs = text.trim().split(/\n\s*\n/);
  return (
    <View style={{ gap: lineHeight / 2 }}>
      {paragraphs.map((paragraph, index) => (
        <KioskText key={index} variant="help">
          {paragraph}
        </KioskText>
      ))}
    </View>
  );
}
