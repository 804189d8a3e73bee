import { useCallback, useEffect, useState } from 'react';
import { world } from '../services/world.js';
import useRequestsStore, {
  hasTimeLeft,
  receiveRequest,
} from '../stores/useRequestsStore.js';
import useRemoteCall from './useRemoteCall.js';

/** One login as a remote, whose `data` is the latest word from any source. */
export default function useRequest(id) {
  const current = useRequestsStore(({ ended, waiting }) =>
    [...ended, ...waiting].find(each => each.id === id),
  );
  const [first] = useState(current);
  const load = useCallback(async () => {
    const { request } = await world.api.getRequest(id);
    receiveRequest(request);
    return request;
  }, [id]);
  const remote = useRemoteCall(load, 'requests');
  const { refresh } = remote;
  const latest = current ?? remote.data ?? first ?? null;

  const leftWithoutResult = latest !== null && !current;
  useEffect(() => {
    if (leftWithoutResult) {
      refresh();
    }
  }, [leftWithoutResult, refresh]);

  const ranOut = latest?.status === 'pending' && !hasTimeLeft(latest);
  return {
    ...remote,
    data: ranOut ? { ...latest, status: 'expired' } : latest,
  };
}
