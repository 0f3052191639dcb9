import { Alert, Linking, Platform } from 'react-native';

/** Makes a text or a control a link out of the app. In a browser it is a real anchor, which can be copied. */
export function linkTo(url: string): object {
  if (Platform.OS === 'web') {
    return {
      role: 'link',
      href: url,
      hrefAttrs: /^http/i.test(url) ? { target: 'blank', rel: 'noopener noreferrer' } : undefined,
    };
  }
  // A tablet may have nothing to call or mail with.
  const open = (): Promise<void> =>
    Linking.openURL(url).catch(() => Alert.alert('No app can open this', url.replace(/^(tel|mailto):/, '')));
  return { role: 'link', onPress: open };
}

/** The first number in what staff typed, without an extension or the "(0)" that follows a country code. */
export function telephoneUrl(phone: string): string | undefined {
  const number = /\+?\d[\d\s().-]{2,}/.exec(phone.replace(/^(\+\d+\s*)\(0\)/, '$1'))?.[0];
  return number && `tel:${number.replace(/[^+\d]/g, '')}`;
}
