import { CARD_TOKEN_SECONDS } from '@library/domain/limits';
import type { Member } from '@library/domain/schemas/member';
import { useEffect, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { isOffline } from '../../api/http';
import { boostBrightness } from '../../device/brightness';
import { useAppState } from '../../hooks/useAppState';
import { useCardToken } from '../../hooks/useCardToken';
import { useNow } from '../../hooks/useNow';
import { useOnline } from '../../hooks/useOnline';
import { space } from '../../theme';
import { Notice } from '../kit/Notice';
import { Scroll } from '../kit/Screen';
import { Answered } from '../kit/States';
import { Text } from '../kit/Text';
import { ProgressBar } from '../shelf/ProgressBar';
import { CardFace } from './CardFace';
import { NoticeButton } from './ChangeFailure';

/** Counts from when the token arrived, so a phone whose clock is wrong still shows the right time. */
function Countdown({ since }: { since: number }): ReactElement {
  const passed = Math.max(0, Math.floor((useNow(1000) - since) / 1000));
  const left = Math.max(0, CARD_TOKEN_SECONDS - passed);
  return (
    <View role="timer" style={styles.countdown}>
      <ProgressBar label="Time left on this code" percent={Math.round((100 * left) / CARD_TOKEN_SECONDS)} />
      <Text kind="label" centered style={styles.seconds}>
        {left > 0 ? `Refreshes in ${left} s` : 'Refreshing…'}
      </Text>
    </View>
  );
}

export function MobileCard({ member }: { member: Member }): ReactElement {
  const token = useCardToken(member);
  const offline = !useOnline() || isOffline(token.error);
  const inFront = useAppState() === 'active';
  useEffect(() => (inFront ? boostBrightness() : undefined), [inFront]);
  return (
    <Answered query={token} keepsLast>
      {({ cardToken }) => (
        <Scroll>
          <View style={styles.column}>
            <CardFace member={member} token={cardToken} />
            {offline || token.error ? (
              <Notice
                tone="caution"
                title={`${offline ? 'Offline' : 'Not refreshed'} — may be rejected`}
                message="This is the last code your phone received. The desk can also find you by your member ID."
              >
                <NoticeButton label="Retry" onPress={() => void token.refetch()} />
              </Notice>
            ) : (
              <Countdown since={token.dataUpdatedAt} />
            )}
            <Text ink="inkSoft" centered>
              Show this at any library desk to borrow. The code changes every minute, so a screenshot will not work.
            </Text>
          </View>
        </Scroll>
      )}
    </Answered>
  );
}

const styles = StyleSheet.create({
  column: { width: '100%', maxWidth: 440, alignSelf: 'center', gap: space.xl },
  countdown: { gap: space.sm },
  seconds: { fontVariant: ['tabular-nums'] },
});
