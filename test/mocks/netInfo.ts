const listeners = new Set<(state: { isConnected: boolean }) => void>();

export const connection = { isConnected: true };

export function setConnected(isConnected: boolean) {
  connection.isConnected = isConnected;
  listeners.forEach((listener) => listener({ isConnected }));
}

export function resetConnection() {
  connection.isConnected = true;
}

export default {
  configure: () => undefined,
  addEventListener(listener) {
    listeners.add(listener);
    listener(connection);
    return () => listeners.delete(listener);
  },
};
