export const MIN_PASSWORD_LENGTH = 8;
export const MAX_PASSWORD_LENGTH = 256;
export const PASSWORD_RULE = `Use at least ${MIN_PASSWORD_LENGTH} characters.`;
