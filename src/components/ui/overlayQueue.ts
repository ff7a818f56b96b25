import { createContext } from 'react';
import { createStore, type StoreApi } from 'zustand';

interface OverlayQueueState {
  /** The first overlay is presented; the others wait for it to close. */
  readonly overlayIds: readonly string[];
  enqueue(id: string): void;
  remove(id: string): void;
}

export type OverlayQueue = StoreApi<OverlayQueueState>;

/**
 * iOS ignores a modal that opens while a sibling modal is open or still closing, so siblings are
 * presented one at a time.
 */
export function createOverlayQueue(): OverlayQueue {
  return createStore<OverlayQueueState>((set, get) => ({
    overlayIds: [],
    enqueue(id) {
      if (!get().overlayIds.includes(id)) set({ overlayIds: [...get().overlayIds, id] });
    },
    remove(id) {
      set({ overlayIds: get().overlayIds.filter((overlayId) => overlayId !== id) });
    },
  }));
}

export const OverlayQueueContext = createContext(createOverlayQueue());
