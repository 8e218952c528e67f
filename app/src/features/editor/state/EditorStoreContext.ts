import { isEqual } from 'es-toolkit';
import { createContext, useCallback, useRef, useSyncExternalStore } from 'react';
import { subscribe, useSnapshot, type Snapshot } from 'valtio';
import { useRequiredContext } from '../../../useRequiredContext';
import type { EditorState, EditorStore } from './createEditorStore';

export const EditorStoreContext = createContext<EditorStore | undefined>(undefined);

export function useEditorStore(): EditorStore {
  return useRequiredContext(EditorStoreContext, 'EditorStoreContext');
}

/** A component that reads `definition` from the snapshot re-renders on every edit. */
export function useEditorSnapshot(): Snapshot<EditorState> {
  return useSnapshot(useEditorStore().state, { sync: true });
}

/** Re-renders only when the result of `select` changes, compared by value. */
export function useEditorSelector<TValue>(select: (state: EditorState) => TValue): TValue {
  const { state } = useEditorStore();
  const cache = useRef<{ value: TValue }>(undefined);
  const subscribeToState = useCallback(
    (onChange: () => void) => subscribe(state, onChange, true),
    [state],
  );

  return useSyncExternalStore(subscribeToState, () => {
    const value = select(state);
    if (cache.current === undefined || !isEqual(cache.current.value, value)) {
      cache.current = { value };
    }
    return cache.current.value;
  });
}
