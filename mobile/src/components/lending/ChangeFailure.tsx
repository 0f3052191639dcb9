import type { UseMutationResult } from '@tanstack/react-query';
import type { ComponentProps, ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { isOffline } from '../../api/http';
import { space } from '../../theme';
import { Button } from '../kit/Button';
import { Notice } from '../kit/Notice';

/** A button inside a notice, in line with its text. */
export function NoticeButton(props: ComponentProps<typeof Button>): ReactElement {
  return <Button look="quiet" style={styles.button} {...props} />;
}

/** Why a change failed. Nothing is queued, so one that never reached the server is offered again. */
export function ChangeFailure<Answer, Input>({
  change,
}: {
  change: UseMutationResult<Answer, Error, Input>;
}): ReactElement | null {
  if (!change.isError) return null;
  return (
    <Notice message={change.error.message}>
      {isOffline(change.error) && <NoticeButton label="Retry" onPress={() => change.mutate(change.variables)} />}
    </Notice>
  );
}

const styles = StyleSheet.create({ button: { alignSelf: 'flex-start', marginLeft: -space.sm } });
