import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { onServer } from '../../api/http';
import { themedStyles } from '../../theme';
import { Icon } from '../kit/Icon';

interface Props {
  url: string | null;
  /** Without it the picture is decoration. */
  alt?: string;
  style: StyleProp<ViewStyle>;
}

/** A photo over an emblem, which shows when there is none or it cannot be loaded. */
export function LibraryPicture({ url, alt, style }: Props): ReactElement {
  const styles = useStyles();
  return (
    <View
      {...(alt ? { accessible: true, role: 'img', 'aria-label': alt } : { 'aria-hidden': true })}
      style={[styles.frame, style]}
    >
      <Icon name="library-outline" size={30} ink="accent" />
      {url && (
        <Image
          source={{ uri: onServer(url) }}
          recyclingKey={url}
          accessibilityLabel=""
          alt=""
          contentFit="cover"
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  frame: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden', backgroundColor: colors.tint },
}));
