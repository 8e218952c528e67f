import {
  createContext,
  useCallback,
  useState,
  type PropsWithChildren,
  type ReactNode,
} from 'react';
import { StyleSheet } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { Snackbar } from 'react-native-paper';
import { useRequiredContext } from '../../useRequiredContext';
import { radii, sizes, spacing } from '../theme/tokens';
import { useAnnouncement } from './useAnnouncement';

const MESSAGE_DURATION_MILLISECONDS = 3_000;
const ACTION_DURATION_MILLISECONDS = 8_000;

interface SnackbarAction {
  label: string;
  onPress(): void;
}

interface SnackbarState {
  id: number;
  message: string;
  action?: SnackbarAction;
}

type ShowSnackbar = (message: string, action?: SnackbarAction) => void;

const SnackbarContext = createContext<ShowSnackbar | undefined>(undefined);

interface SnackbarProviderProps extends PropsWithChildren {
  /** Shows the snackbar at the bottom edge of the parent view, such as the body of a sheet. */
  isNested?: boolean;
}

export function SnackbarProvider({ isNested, children }: SnackbarProviderProps): ReactNode {
  const [snackbar, setSnackbar] = useState<SnackbarState>();
  const showSnackbar = useCallback<ShowSnackbar>((message, action) => {
    setSnackbar((previous) => ({ id: (previous?.id ?? 0) + 1, message, action }));
  }, []);
  const keyboardHeight = useKeyboardState(({ isVisible, height }) => (isVisible ? height : 0));
  // The offset keeps a screen's `ActionBar` uncovered.
  const screenWrapperStyle = [styles.wrapper, { bottom: keyboardHeight + spacing.page }];
  useAnnouncement(snackbar?.message);

  return (
    <SnackbarContext value={showSnackbar}>
      {children}
      {snackbar !== undefined && (
        <Snackbar
          key={snackbar.id}
          visible
          action={snackbar.action}
          duration={snackbar.action ? ACTION_DURATION_MILLISECONDS : MESSAGE_DURATION_MILLISECONDS}
          onDismiss={() => setSnackbar(undefined)}
          pointerEvents={snackbar.action ? 'box-none' : 'none'}
          wrapperStyle={isNested ? styles.nestedWrapper : screenWrapperStyle}
          style={styles.snackbar}
        >
          {snackbar.message}
        </Snackbar>
      )}
    </SnackbarContext>
  );
}

/** A snackbar appears behind open sheets and dialogs. Use a `Notice` or a nested provider there. */
export function useSnackbar(): ShowSnackbar {
  return useRequiredContext(SnackbarContext, 'SnackbarContext');
}

const styles = StyleSheet.create({
  wrapper: { maxWidth: sizes.narrowContentWidth, alignSelf: 'center' },
  nestedWrapper: { paddingHorizontal: 0, paddingBottom: 0 },
  snackbar: { marginHorizontal: spacing.lg, borderRadius: radii.control },
});
