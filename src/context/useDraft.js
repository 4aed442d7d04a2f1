import { useRoute } from '@react-navigation/native';
import { createContext, useContext, useState } from 'react';

// A Map that the guard holds for the screens inside it.
export const DraftsContext = createContext(null);

// Like `useState`, for what a person has typed or ticked and not yet saved. The guard unmounts its screens when a
// pass ends, and this is still there after the next. Never use it for a PIN.
export function useDraft(name, initial) {
  const drafts = useContext(DraftsContext);
  const key = `${useRoute().key} ${name}`;
  const [draft, setDraft] = useState(() => drafts?.get(key) ?? initial);
  function change(next) {
    drafts?.set(key, next);
    setDraft(next);
  }
  return [draft, change];
}
