import { AppState } from 'react-native';
import { savedBooks } from '../device/bookFiles';
import { onChangeElsewhere } from '../device/otherTabs';
import { onMemberLeft, useSession } from './session';
import { changeShelf, expireLoans, shelfItems, useShelf } from './shelf';
import { settleFiles } from './shelfDownloads';
import { afterRestart, hasExpired } from './shelfRules';

/** The most time that a clock set back can win. */
const CLOCK_SAVED_EVERY_MS = 30_000;

/** Cheap enough to call every second: it writes only when a loan has ended or the saved time has grown old. */
export function checkExpiry(): void {
  const { items, clock } = useShelf.getState();
  const now = Date.now() + clock.correction;
  const isOld = Math.abs(now - clock.latest) > CLOCK_SAVED_EVERY_MS;
  if (items.some((item) => isOld || hasExpired(item, now))) expireLoans();
}

/** Reads the saved shelf, drops what has expired, and from then on keeps the files in step with it. */
export async function openShelf(): Promise<void> {
  const [savedPaths] = await Promise.all([savedBooks().catch(() => undefined), useShelf.persist.rehydrate()]);
  const { member } = useSession.getState();
  changeShelf((items) => afterRestart(items, savedPaths).filter(({ memberId }) => !member || memberId === member.id));
  expireLoans();

  // A file that cannot be deleted now is tried again at the next change or launch.
  const settle = (): void => void settleFiles().catch(Boolean);
  useShelf.subscribe(({ items }, before) => items !== before.items && settle());
  settle();
  onMemberLeft(() => changeShelf(() => []));
  onChangeElsewhere('shelf', () => void useShelf.persist.rehydrate());
  AppState.addEventListener('change', () => shelfItems().length && expireLoans());
  setInterval(checkExpiry, 1000);
}
