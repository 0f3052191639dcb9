import { FACES, fontListOf } from '@library/viewer/faces';
import type { Face, Look } from '@library/viewer/protocol';
import { useEffect, useMemo, useState } from 'react';
import { AccessibilityInfo, Platform, useWindowDimensions } from 'react-native';
import { useReaderSettings } from '../../stores/readerSettings';
import { useColors } from '../../theme';
import { READING_TYPE, selectionOf, type ReadingTheme } from '../../theme/reading';

/** From this system text size on, pages hold too few words to be worth turning. */
const VERY_LARGE_TYPE = 2;

const SYSTEM_SETTINGS = {
  reduceMotionChanged: () => AccessibilityInfo.isReduceMotionEnabled(),
  // A browser does not tell, and its screen readers read the pages as they are.
  screenReaderChanged: async () => Platform.OS !== 'web' && AccessibilityInfo.isScreenReaderEnabled(),
};

function useSystemSetting(change: keyof typeof SYSTEM_SETTINGS): boolean {
  const [enabled, setEnabled] = useState(false);
  useEffect(() => {
    void SYSTEM_SETTINGS[change]().then(setEnabled);
    const subscription = AccessibilityInfo.addEventListener(change, setEnabled);
    return () => subscription?.remove();
  }, [change]);
  return enabled;
}

/** The chosen theme, or the one that matches the palette in force. */
export function useReadingTheme(): ReadingTheme {
  const { dark } = useColors();
  return useReaderSettings(({ theme }) => theme) ?? (dark ? 'dark' : 'light');
}

export function useTextView(): boolean {
  const view = useReaderSettings((settings) => settings.view);
  const screenReader = useSystemSetting('screenReaderChanged');
  const { fontScale } = useWindowDimensions();
  return view ? view === 'text' : screenReader || fontScale >= VERY_LARGE_TYPE;
}

/** The last face to have arrived: undefined before the first, and null for the publisher's or one that cannot be had. */
export function useFace(): Face | null | undefined {
  const name = useReaderSettings((settings) => settings.face);
  const [face, setFace] = useState<Face | null>();
  useEffect(() => {
    let wanted = true;
    const loading = name === 'publisher' ? Promise.resolve(null) : FACES[name]().then((module) => module.face);
    void loading.catch(() => null).then((loaded) => wanted && setFace(loaded));
    return () => void (wanted = false);
  }, [name]);
  return face;
}

/** The reader's settings as the page engine takes them. */
export function useLook(): { look: Look; face: Face | null } | undefined {
  const { fontSize, spacing, margins, justify } = useReaderSettings();
  const face = useFace();
  const palette = useColors();
  const animate = !useSystemSetting('reduceMotionChanged');
  return useMemo(() => {
    if (face === undefined) return undefined;
    const { dark, page, ink, accent } = palette;
    const look: Look = {
      fontFamily: face && fontListOf(face),
      fontSize,
      lineHeight: READING_TYPE.spacing[spacing],
      margin: READING_TYPE.margins[margins],
      justify,
      colors: { dark, page, ink, link: accent, selection: selectionOf(palette) },
      animate,
    };
    return { look, face };
  }, [face, fontSize, spacing, margins, justify, palette, animate]);
}
