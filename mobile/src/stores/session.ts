import type { Member, Session } from '@library/domain/schemas/member';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import { vault } from '../device/vault';

export interface SessionState {
  token: string | null;
  /** Whose shelf and lists this phone holds. A 401 drops the token but keeps the member; signing out drops both. */
  member: Member | null;
}

export const useSession = create<SessionState>()(
  persist((): SessionState => ({ token: null, member: null }), {
    name: 'session',
    storage: createJSONStorage(() => vault),
    skipHydration: true,
  }),
);

export const restoreSession = async (): Promise<void> => useSession.persist.rehydrate();
export const beginSession = (session: Session): void => void useSession.setState(session);
export const endSession = (): void => void useSession.setState({ token: null, member: null });

/** Set from a 401 until the app has asked for sign-in, which at launch is a moment later. */
export const useRefusal = create(() => ({ refused: false }));

export function expireSession(): void {
  if (useSession.getState().token) useRefusal.setState({ refused: true });
  useSession.setState({ token: null });
}

/** Calls `listener` when a member signs out on purpose, or a different member signs in. */
export function onMemberLeft(listener: (member: Member) => void): () => void {
  return useSession.subscribe(({ member }, { member: before }) => {
    if (before && before.id !== member?.id) listener(before);
  });
}
