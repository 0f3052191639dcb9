import { create, type StoreApi, type UseBoundStore } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import { keyValue } from '../device/keyValue';

/** A store of plain data that is saved on the phone at every change. */
export function keptStore<State extends object>(name: string, initial: State): UseBoundStore<StoreApi<State>> {
  return create<State>()(persist(() => initial, { name, storage: createJSONStorage(() => keyValue) }));
}
