import { Image } from 'expo-image';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { onServer } from '../../api/http';
import { radius } from '../../theme';
import { DrawnCover } from './DrawnCover';

interface Props {
  book: { title: string; author: string; coverUrl: string | null };
  width: number;
  /** A copy of the picture on this device, used in place of the server's. */
  localUri?: string;
}

/** A 2:3 cover: the book's own picture, uncropped, or one drawn from its title when it has none or it cannot be loaded. */
export function Cover({ book, width, localUri }: Props): ReactElement {
  const uri = localUri ?? (book.coverUrl && onServer(book.coverUrl));
  const [failedUri, setFailedUri] = useState<string>();
  return (
    <View
      aria-hidden
      style={[styles.frame, { width, height: width * 1.5, borderRadius: Math.min(radius.button, width / 12) }]}
    >
      {uri && uri !== failedUri ? (
        <Image
          source={{ uri }}
          recyclingKey={uri}
          alt=""
          contentFit="contain"
          style={styles.picture}
          onError={() => setFailedUri(uri)}
        />
      ) : (
        <DrawnCover title={book.title} author={book.author} width={width} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { overflow: 'hidden', backgroundColor: 'rgba(128, 110, 90, 0.14)' },
  picture: { flex: 1 },
});
