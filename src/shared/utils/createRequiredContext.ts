import {createContext, useContext} from 'react';

/** Creates a context and a hook that throws when no provider is above the caller. */
export const createRequiredContext = <Value>(name: string) => {
  const Context = createContext<Value | null>(null);
  const useValue = (): Value => {
    const value = useContext(Context);
    if (value === null) {
      throw new Error(`${name} has no provider`);
    }
    return value;
  };
  return [Context, useValue] as const;
};
