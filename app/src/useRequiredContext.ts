import { useContext, type Context } from 'react';

export function useRequiredContext<TValue>(
  context: Context<TValue | undefined>,
  contextName: string,
): TValue {
  const value = useContext(context);
  if (value === undefined) {
    throw new Error(`Context has no provider: contextName=${contextName}`);
  }
  return value;
}
