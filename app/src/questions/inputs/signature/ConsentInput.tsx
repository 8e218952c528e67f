import type { ConsentQuestion, Stroke } from '@form-kiosk/domain';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { createRendererStyles, useRenderer } from '../../../formRenderer/RendererContext';
import { spacing } from '../../../ui';
import { BodyText } from '../BodyText';
import { OptionButton } from '../choice/OptionButton';
import type { InputProps } from '../InputProps';
import { SignaturePad } from './SignaturePad';

export function ConsentInput({
  question,
  input,
  error,
  onChange,
}: InputProps<ConsentQuestion>): ReactNode {
  const { layout, translate } = useRenderer();
  const styles = useStyles();
  const { isAgreed = false, strokes = [] } = input?.kind === 'consent' ? input : {};
  const isSignatureMissing = error?.code === 'signature_required';
  const hasTwoPanes = layout.isExpanded && question.requiresSignature;

  function changeConsent(consent: { isAgreed: boolean; strokes: Stroke[] }): void {
    const isEmpty = !consent.isAgreed && consent.strokes.length === 0;
    onChange(isEmpty ? undefined : { kind: 'consent', ...consent });
  }

  return (
    <View style={hasTwoPanes ? styles.panes : styles.stack}>
      <View style={[styles.stack, hasTwoPanes && styles.textPane]}>
        <BodyText text={question.body} />
        <View>
          <OptionButton
            role="checkbox"
            label={translate('agree')}
            isSelected={isAgreed}
            hasError={error !== undefined && !isSignatureMissing}
            onPress={() => changeConsent({ isAgreed: !isAgreed, strokes })}
          />
        </View>
      </View>
      {question.requiresSignature && (
        <View style={hasTwoPanes && styles.signaturePane}>
          <SignaturePad
            strokes={strokes}
            hasError={isSignatureMissing}
            onChange={(nextStrokes) => changeConsent({ isAgreed, strokes: nextStrokes })}
          />
        </View>
      )}
    </View>
  );
}

const useStyles = createRendererStyles(({ metrics }) => ({
  stack: { gap: metrics.padding },
  panes: { flexDirection: 'row', gap: spacing.section },
  textPane: { flex: 6, justifyContent: 'space-between' },
  signaturePane: { flex: 7, justifyContent: 'flex-end' },
}));
