import { useMemo } from 'react';
import { createStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { remoteState } from '../stores/createRemoteStore.js';
import useRemote from './useRemote.js';

/** `useRemote` for data that only one screen needs. `load` must be memoised. */
export default function useRemoteCall(load, ...givenSubjects) {
  const subjects = useShallow(list => list)(givenSubjects);
  const store = useMemo(
    () => createStore((set, get) => remoteState({ load, subjects }, set, get)),
    [load, subjects],
  );
  return useRemote(store);
}
