import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { useStore } from 'zustand';
import { keepFresh } from '../stores/freshness.js';

/** The state of a remote store, kept fresh while this screen has the focus. */
export default function useRemote(store) {
  useFocusEffect(useCallback(() => keepFresh(store), [store]));
  return useStore(store);
}
