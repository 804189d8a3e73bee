import { useMemo, useState } from 'react';
import { world } from '../services/world.js';
import joinLogPages from '../utils/joinLogPages.js';
import useSubmit from './useSubmit.js';

/** A first page that may be read again at any time, and the pages after it. */
export default function useLogPages(firstPage, filters) {
  const [earlier, setEarlier] = useState(null);
  const { logs, nextCursor } = useMemo(
    () => joinLogPages(firstPage, earlier),
    [firstPage, earlier],
  );
  const more = useSubmit(async () => {
    const page = await world.api.listLogs({ ...filters, cursor: nextCursor });
    setEarlier({ ...page, logs: [...logs, ...page.logs] });
  });
  return { logs, more: nextCursor === null ? null : more };
}
