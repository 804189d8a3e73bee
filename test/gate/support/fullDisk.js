const FILL_SCRIPT = `if cat /dev/zero >"$1/.filler"; then exit 1; fi
  [ $(df --output=avail "$1" | tail -n 1) = 0 ]`;

/** Moves the gate's working files to a small file system, and fills it. */
export const fillStateDirectory = host =>
  host.sh(
    `cp -a "$1" /run/saved
     mount -t tmpfs -o size=512k,mode=700 full "$1"
     cp -a /run/saved/. "$1"
     ${FILL_SCRIPT}`,
    '/var/lib/shellnod',
  );

/** Gives the host a /tmp of its own, and fills it. */
export const fillTemporaryDirectory = host =>
  host.sh(`mount -t tmpfs -o size=64k full "$1"\n${FILL_SCRIPT}`, '/tmp');
