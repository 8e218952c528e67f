import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { FormSegmentLayout } from '../../navigation/FormSegmentLayout';
import type { FormSegment } from '../../navigation/routes';
import { Notice, StateView } from '../../ui';
import { useSaveDraft } from './saving/useSaveDraft';

type SavedFormSegment = Exclude<FormSegment, 'questions'>;

const MESSAGES: Record<SavedFormSegment, string> = {
  kiosk: 'Then you can choose its look, set a PIN and launch the kiosk.',
  responses: 'Its responses appear here once people have filled it in.',
  analytics: 'Its totals and charts appear here once people have filled it in.',
};

/** Replaces a segment that reads the form's row, which a new form does not have yet. */
export function UnsavedFormSegment({ segment }: { segment: SavedFormSegment }): ReactNode {
  const save = useSaveDraft();
  return (
    <FormSegmentLayout>
      <StateView
        kind="empty"
        title="Save this form first"
        message={MESSAGES[segment]}
        action={{ label: 'Save form', isBusy: save.isBusy, onPress: save.run }}
      >
        {save.error !== undefined && <Notice tone="error" {...save.error} style={styles.error} />}
      </StateView>
    </FormSegmentLayout>
  );
}

const styles = StyleSheet.create({ error: { alignSelf: 'stretch' } });
