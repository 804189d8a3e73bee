import useServersStore from '../stores/useServersStore.js';
import useFleet from './useFleet.js';
import useRemote from './useRemote.js';

/** `useFleet`, read again on focus: a gate's routine contact is not announced. */
export default function useFreshFleet() {
  useRemote(useServersStore);
  return useFleet();
}
