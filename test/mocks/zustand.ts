const zustand = jest.requireActual('zustand');

const stores = new Set();

function createTrackedStore(initializer) {
  // The middleware replaces `setState` with one that also writes to storage, so the plain one is captured first.
  return zustand.create((set, get, store) => {
    stores.add({ reset: () => set(store.getInitialState(), true) });
    return initializer(set, get, store);
  });
}

export const { useStore, createStore } = zustand;

export const create = (initializer) => (initializer ? createTrackedStore(initializer) : createTrackedStore);

/** Returns every store to its initial state and leaves storage alone, as a restart of the app does. */
export function resetStores() {
  stores.forEach((store) => store.reset());
}
