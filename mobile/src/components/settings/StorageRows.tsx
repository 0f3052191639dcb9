import { counted } from '@library/domain/counts';
import { useQuery } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { spaceUsed } from '../../device/bookFiles';
import { useShelf } from '../../stores/shelf';
import { clearDownloads, settleFiles } from '../../stores/shelfDownloads';
import { isReadable } from '../../stores/shelfRules';
import { byteSize } from '../../wording/sizes';
import { MenuRow } from '../kit/Card';
import { Dialog } from '../kit/Sheet';
import { Text } from '../kit/Text';

export function StorageRows(): ReactElement {
  const paths = useShelf((shelf) => shelf.items)
    .filter(isReadable)
    .map(({ localPath }) => localPath);
  const { data: bytes } = useQuery({
    queryKey: ['spaceUsed', paths],
    queryFn: () => settleFiles().then(spaceUsed),
    gcTime: 0,
  });
  const [asking, setAsking] = useState(false);
  return (
    <>
      <MenuRow
        icon="server-outline"
        label="Storage used"
        detail={paths.length ? `${counted(paths.length, 'title')} downloaded` : 'Nothing downloaded'}
        trailing={bytes !== undefined && <Text kind="label">{byteSize(bytes)}</Text>}
      />
      {paths.length > 0 && <MenuRow icon="trash-outline" label="Clear downloads" onPress={() => setAsking(true)} />}
      {asking && (
        <Dialog
          eyebrow="Storage"
          title="Clear downloads?"
          message="Your loans, places and bookmarks stay. You can download each title again from My Shelf."
          confirmLabel="Clear"
          onConfirm={() => {
            clearDownloads();
            setAsking(false);
          }}
          onClose={() => setAsking(false)}
        />
      )}
    </>
  );
}
