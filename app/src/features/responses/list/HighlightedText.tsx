import { findSearchMatch, type SearchTerm } from '@form-kiosk/domain';
import { useMemo, type ReactNode } from 'react';
import { Text as NativeText } from 'react-native';
import { createThemedStyles, fontFamilies } from '../../../ui';

interface HighlightedTextProps {
  text: string;
  searchTerms: SearchTerm[];
}

/** The content of a `Text`, with the part that matches the search emphasized. */
export function HighlightedText({ text, searchTerms }: HighlightedTextProps): ReactNode {
  const styles = useStyles();
  const searchMatch = useMemo(() => findSearchMatch(text, searchTerms), [text, searchTerms]);
  if (searchMatch === undefined) {
    return text;
  }
  return (
    <>
      {searchMatch.prefix}
      <NativeText style={styles.match}>{searchMatch.match}</NativeText>
      {searchMatch.suffix}
    </>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  match: {
    fontFamily: fontFamilies.semiBold,
    color: colors.primary,
    backgroundColor: colors.primaryContainer,
  },
}));
