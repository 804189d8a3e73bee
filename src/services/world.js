/**
 * The outside world that the entry point handed to the app: API, socket and
 * device services. It is filled before anything renders, so read it inside
 * functions, not while a module loads.
 */
export const world = {};

export const setWorld = parts => Object.assign(world, parts);
