import { matchesPattern, PATTERN_PRESETS } from '@form-kiosk/domain';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Badge, Select, spacing, TextField, useAnnouncement } from '../../ui';

/** The value of an option is its pattern, or null for a custom pattern. */
const FORMAT_OPTIONS = [
  { value: '', label: 'Any text' },
  ...PATTERN_PRESETS.map(({ name, pattern }) => ({ value: pattern, label: name })),
  { value: null, label: 'Custom pattern' },
];

const VERBATIM_INPUT = { autoCapitalize: 'none', autoCorrect: false, spellCheck: false } as const;

interface PatternFieldsProps {
  pattern: string;
  error: string | undefined;
  onChange(pattern: string): void;
}

export function PatternFields({ pattern, error, onChange }: PatternFieldsProps): ReactNode {
  const preset = PATTERN_PRESETS.find((candidate) => candidate.pattern === pattern);
  const [isCustom, setIsCustom] = useState(pattern !== '' && preset === undefined);

  function selectFormat(value: string | null): void {
    setIsCustom(value === null);
    onChange(value ?? pattern);
  }

  return (
    <>
      <Select
        label="Answer format"
        options={FORMAT_OPTIONS}
        value={isCustom ? null : pattern}
        onChange={selectFormat}
      />
      {isCustom && (
        <TextField
          label="Pattern"
          placeholder="[A-Z]{2}[0-9]{4}"
          help="A regular expression that the whole answer must match."
          value={pattern}
          error={error}
          onChangeText={onChange}
          {...VERBATIM_INPUT}
        />
      )}
      {(isCustom || preset !== undefined) && (
        <SampleAnswerField pattern={error === undefined ? pattern : ''} example={preset?.example} />
      )}
    </>
  );
}

/** An empty `pattern` shows no result. */
function SampleAnswerField({ pattern, example }: { pattern: string; example?: string }): ReactNode {
  const [text, setText] = useState('');
  const hasResult = pattern !== '' && text.trim() !== '';
  const isMatch = hasResult && matchesPattern(pattern, text.trim());
  const result = isMatch
    ? ({ label: 'Accepted', tone: 'success', icon: 'check' } as const)
    : ({ label: 'Not accepted', tone: 'error', icon: 'close' } as const);
  useAnnouncement(hasResult ? result.label : undefined);

  return (
    <TextField
      label="Try an answer"
      placeholder={example === undefined ? 'See if it is accepted' : `For example ${example}`}
      value={text}
      onChangeText={setText}
      trailing={<View style={styles.result}>{hasResult && <Badge {...result} />}</View>}
      {...VERBATIM_INPUT}
    />
  );
}

const styles = StyleSheet.create({ result: { paddingRight: spacing.xs } });
