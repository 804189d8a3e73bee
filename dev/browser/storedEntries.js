const { localStorage } = window;

/** A Map's methods over one part of localStorage, so a reload is a cold start. */
export default function storedEntries(prefix) {
  return {
    get: key => localStorage.getItem(prefix + key),
    set: (key, text) => localStorage.setItem(prefix + key, text),
    delete: key => localStorage.removeItem(prefix + key),
    clear: () =>
      Object.keys(localStorage)
        .filter(key => key.startsWith(prefix))
        .forEach(key => localStorage.removeItem(key)),
  };
}
