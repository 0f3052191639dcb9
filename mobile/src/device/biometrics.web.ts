/** A browser offers no biometric check of its own, so the card is never locked there. */
export const hasBiometrics = async (): Promise<boolean> => false;

export const confirmOwner = async (_promptMessage: string): Promise<boolean> => true;
