import createEmitter from '../../src/utils/createEmitter.js';

/** The phone's notification tray, with `shown`, `tap` and `onChange` to see it. */
export function createFakeNotifications() {
  const changes = createEmitter();
  const taps = createEmitter();
  let earlyTaps = [];

  function setShown(shown) {
    tray.shown = shown;
    changes.emit();
  }

  const without = id => tray.shown.filter(each => each.id !== id);

  const show = kind => async notification => {
    if (tray.status === 'granted') {
      setShown([...without(notification.id), { ...notification, kind }]);
    }
  };

  const tray = {
    shown: [],
    status: 'granted',
    answerWhenAsked: 'granted',
    isListening: false,
    listensInBackground: true,

    permission: async () => tray.status,
    async requestPermission() {
      if (tray.status === 'undetermined') {
        tray.status = tray.answerWhenAsked;
      }
      return tray.status;
    },
    showRequest: show('request'),
    showNotice: show('notice'),
    dismiss: async id => setShown(without(id)),
    dismissAll: async () => setShown([]),
    shownRequestIds: async () =>
      tray.shown.filter(each => each.kind === 'request').map(each => each.id),
    onOpen(listener) {
      earlyTaps?.forEach(id => listener(id));
      earlyTaps = null;
      return taps.on(listener);
    },
    async startListening() {
      tray.isListening = true;
    },
    async stopListening() {
      tray.isListening = false;
    },

    onChange: changes.on,
    tap(id) {
      const tapped = tray.shown.find(each => each.id === id);
      setShown(without(id));
      if (tapped?.kind !== 'notice') {
        earlyTaps?.push(id);
        taps.emit(id);
      }
    },
  };
  return tray;
}
