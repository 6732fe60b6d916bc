import { create } from 'zustand';

/** Offline means that the device says so or that our own API failed to answer. */
export const useConnection = create(() => ({ offline: false }));

export const useOffline = () => useConnection((state) => state.offline);

export function setOffline(offline: boolean): void {
  useConnection.setState({ offline });
}
