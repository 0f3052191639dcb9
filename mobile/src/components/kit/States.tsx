import type { ReactElement, ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { isOffline } from '../../api/http';
import { space, useColors } from '../../theme';
import { Button } from './Button';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

export function Loading({ label = 'Loading' }: { label?: string }): ReactElement {
  return (
    <View style={styles.state}>
      <ActivityIndicator aria-label={label} size="large" color={useColors().accent} />
    </View>
  );
}

interface EmptyProps {
  icon: IconName;
  title: string;
  message?: string;
  /** The button that says what to do next. */
  children?: ReactNode;
}

export function Empty({ icon, title, message, children }: EmptyProps): ReactElement {
  return (
    <View role="status" style={styles.state}>
      <Icon name={icon} size={64} color={useColors().lineStrong} />
      <Text kind="section" centered>
        {title}
      </Text>
      {Boolean(message) && (
        <Text ink="inkSoft" centered>
          {message}
        </Text>
      )}
      {children}
    </View>
  );
}

export function Failure({ error, onRetry }: { error: Error; onRetry: () => void }): ReactElement {
  return (
    <View role="alert" style={styles.state}>
      <Icon name={isOffline(error) ? 'cloud-offline-outline' : 'alert-circle-outline'} size={48} ink="bad" />
      <Text kind="section" centered>
        {error.message}
      </Text>
      <Button label="Retry" icon="refresh" onPress={onRetry} />
    </View>
  );
}

interface AnsweredProps<Data> {
  query: { data: Data | undefined; error: Error | null; isFetching: boolean; refetch: () => unknown };
  /** Goes on showing the last answer when a newer one cannot be had, as pages kept for offline use do. */
  keepsLast?: boolean;
  children: (data: Data) => ReactNode;
}

/** A query's answer, or its loading or failed state. */
export function Answered<Data>({ query, keepsLast, children }: AnsweredProps<Data>): ReactNode {
  const { data, error, isFetching, refetch } = query;
  if (data !== undefined && (keepsLast || !error)) return children(data);
  return error && !isFetching ? <Failure error={error} onRetry={() => void refetch()} /> : <Loading />;
}

const styles = StyleSheet.create({
  state: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: space.md, padding: 2 * space.lg },
});
