import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { Fragment, useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useOpenTab } from '../../hooks/useOpenTab';
import { useShelfItem } from '../../hooks/useShelfItem';
import { startDownload } from '../../stores/shelfDownloads';
import { fetchBorrowed } from '../../stores/shelfLoans';
import { isReadable, isUnderway, type ReadyShelfItem, type ShelfItem } from '../../stores/shelfRules';
import { space } from '../../theme';
import { Button } from '../kit/Button';
import { Cover } from '../kit/Cover';
import { MembersOnly } from '../kit/MembersOnly';
import { Notice } from '../kit/Notice';
import { Screen, Scroll } from '../kit/Screen';
import { Empty, Failure, Loading } from '../kit/States';
import { Text } from '../kit/Text';
import { DownloadProgress } from './DownloadProgress';

function Arriving({ item }: { item: ShelfItem }): ReactElement {
  const { loanId, title, problem } = item;
  useEffect(() => startDownload(loanId), [loanId]);
  return (
    <View style={styles.arriving}>
      <Cover book={title} width={140} />
      <Text kind="title" centered>
        {title.title}
      </Text>
      {isUnderway(item) ? (
        <DownloadProgress item={item} centered />
      ) : (
        <>
          {problem && <Notice title="Download failed" message={problem} />}
          <Button label={problem ? 'Retry' : 'Download'} onPress={() => startDownload(loanId)} />
        </>
      )}
    </View>
  );
}

function NoLoan({ titleId, ended }: { titleId: string; ended?: boolean }): ReactElement {
  const navigation = useNavigation();
  const openTab = useOpenTab();
  return (
    <Empty
      icon={ended ? 'hourglass-outline' : 'library-outline'}
      title={ended ? 'Your loan has ended' : 'This title is not on your shelf'}
      message={
        ended
          ? 'It has gone back to the library. We have kept your place, so you can borrow it again and carry on.'
          : 'Borrow it and it will open here.'
      }
    >
      <Button label="See the title" onPress={() => navigation.navigate('Title', { id: titleId }, { pop: true })} />
      <Button label="My Shelf" look="quiet" onPress={() => openTab('Shelf')} />
    </Empty>
  );
}

function Seeking({ titleId }: { titleId: string }): ReactElement {
  const { mutate: seek, isSuccess, error } = useMutation({ mutationFn: fetchBorrowed });
  useEffect(() => seek(titleId), [seek, titleId]);
  if (error) return <Failure error={error} onRetry={() => seek(titleId)} />;
  return isSuccess ? <NoLoan titleId={titleId} /> : <Loading />;
}

interface Props {
  titleId: string;
  children: (item: ReadyShelfItem) => ReactNode;
}

/** Shows `children` while a borrowed title is on this device. Until then it fetches it; afterwards it says goodbye. */
export function ShelfGate({ titleId, children }: Props): ReactElement {
  const item = useShelfItem(titleId);
  const [seenId, setSeenId] = useState<string>();
  if (item && seenId !== titleId) setSeenId(titleId);
  if (item && isReadable(item)) return <Fragment key={item.localPath}>{children(item)}</Fragment>;
  return (
    <Screen title="My Shelf">
      <Scroll>
        {!item && seenId === titleId ? (
          <NoLoan titleId={titleId} ended />
        ) : (
          <MembersOnly icon="library-outline" prompt="Sign in to open this title">
            {() => (item ? <Arriving item={item} /> : <Seeking titleId={titleId} />)}
          </MembersOnly>
        )}
      </Scroll>
    </Screen>
  );
}

const styles = StyleSheet.create({
  arriving: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: space.lg, padding: space.xxl },
});
