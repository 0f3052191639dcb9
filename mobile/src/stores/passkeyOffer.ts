import { keptStore } from './kept';

/** The member who has said "Not now" to a passkey on this phone. */
export const usePasskeyOffer = keptStore<{ declinedBy: string | null }>('passkey-offer', { declinedBy: null });
