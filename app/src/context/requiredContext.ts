import { createContext, useContext, type Context } from 'react';

/** A context with no default, and the hook that reads it. */
export function requiredContext<Value>(name: string): [Context<Value | undefined>, () => Value] {
  const context = createContext<Value | undefined>(undefined);
  function useValue(): Value {
    const value = useContext(context);
    if (!value) {
      throw new Error(`${name} is not provided here`);
    }
    return value;
  }
  return [context, useValue];
}
