import { useContext, type Context } from 'react';

export function useRequiredContext<Value>(context: Context<Value | undefined>, providerName: string): Value {
  const value = useContext(context);
  if (value === undefined) throw new Error(`Component is rendered outside ${providerName}`);
  return value;
}
