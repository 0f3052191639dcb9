import type { LibraryDetail } from '@library/domain/schemas/library';
import { useRef, useState, type ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import { radius, space, themedStyles } from '../../../theme';
import { IconButton } from '../../kit/Button';
import { Text } from '../../kit/Text';
import { LibraryPicture } from '../LibraryPicture';
import { Measured } from '../Measured';

/** The photos one at a time, each with its caption. They turn by a swipe or by the arrows. */
export function Gallery({ photos }: { photos: LibraryDetail['photos'] }): ReactElement | null {
  const styles = useStyles();
  const strip = useRef<ScrollView>(null);
  const [scrolledTo, setScrolledTo] = useState(0);
  const place = Math.max(0, Math.min(scrolledTo, photos.length - 1));
  const photo = photos[place];
  if (!photo) return null;
  const several = photos.length > 1;
  return (
    <View>
      <Measured style={styles.stage}>
        {(size) => {
          const turn = (step: number): void =>
            strip.current?.scrollTo({ x: ((place + step + photos.length) % photos.length) * size.width });
          return (
            <>
              <ScrollView
                ref={strip}
                horizontal
                pagingEnabled
                tabIndex={several ? 0 : undefined}
                showsHorizontalScrollIndicator={false}
                scrollEventThrottle={50}
                onScroll={({ nativeEvent }) => setScrolledTo(Math.round(nativeEvent.contentOffset.x / size.width))}
              >
                {photos.map(({ url, alt }, index) => (
                  <LibraryPicture key={url} url={index <= place + 1 ? url : null} alt={alt} style={size} />
                ))}
              </ScrollView>
              {several && (
                <View style={styles.turner}>
                  <IconButton icon="chevron-back" label="Previous photo" onPress={() => turn(-1)} />
                  <Text kind="badge" aria-live="polite">
                    {place + 1} of {photos.length}
                  </Text>
                  <IconButton icon="chevron-forward" label="Next photo" onPress={() => turn(1)} />
                </View>
              )}
            </>
          );
        }}
      </Measured>
      {photos.some(({ caption }) => caption) && (
        <Text kind="meta" ink="inkFaint" style={styles.caption}>
          {photo.caption || ' '}
        </Text>
      )}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  stage: { width: '100%', aspectRatio: 3 / 2, maxHeight: 400 },
  turner: {
    position: 'absolute',
    right: space.sm,
    bottom: space.sm,
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: 2 * radius.pill,
    backgroundColor: colors.card,
  },
  caption: { paddingHorizontal: space.lg, paddingTop: space.sm },
}));
