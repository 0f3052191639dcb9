/** A browser has no keychain, so secrets stay in the origin's own storage. */
export { keyValue as vault } from './keyValue';
