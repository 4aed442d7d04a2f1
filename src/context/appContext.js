import { createContext, useContext } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

export const AppContext = createContext(null);

export const useApp = () => useContext(AppContext);

// What `select` reads from the stores. The component redraws only when that, or one of its fields, changes.
export function useAppState(select) {
  const app = useApp();
  return useStore(
    app.changes,
    useShallow(() => select(app)),
  );
}

// For a value that its store already remembers, such as a long list, where comparing items would be waste.
export function useAppValue(select) {
  const app = useApp();
  return useStore(app.changes, () => select(app));
}
