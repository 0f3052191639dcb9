import { useReaderSettings } from '../../stores/readerSettings';
import { useColors } from '../../theme';
import { READING_TYPE } from '../../theme/reading';

export interface NativeType {
  fontSize: number;
  lineHeight: number;
  ink: string;
  link: string;
  rtl: boolean;
}

/** The reader's settings as native text takes them. */
export function useNativeType(rtl: boolean): NativeType {
  const { fontSize, spacing } = useReaderSettings();
  const { ink, accent } = useColors();
  return { fontSize, lineHeight: READING_TYPE.spacing[spacing], ink, link: accent, rtl };
}
