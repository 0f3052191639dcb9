import { RenderHTMLConfigProvider, RenderHTMLSource, TRenderEngineProvider } from '@native-html/render';
import { memo, useMemo, useRef, type ReactElement } from 'react';
import { View } from 'react-native';
import type { NativeType } from '../../hooks/reader/useNativeType';

interface NativeTextProps {
  /** Pieces of markup, drawn one below another. */
  blocks: string[];
  width: number;
  type: NativeType;
  onLink: (href: string) => void;
  onBlockLayout?: (block: number, top: number) => void;
}

const Block = memo(function Block({ html, width }: { html: string; width: number }): ReactElement {
  return <RenderHTMLSource source={{ html }} contentWidth={width} />;
});

/** A book's markup as native text, in the reader's type and none of the publisher's. */
export default function NativeTextRenderer({
  blocks,
  width,
  type,
  onLink,
  onBlockLayout,
}: NativeTextProps): ReactElement {
  const { fontSize, lineHeight, ink, link, rtl } = type;
  const follow = useRef(onLink);
  follow.current = onLink;
  const config = useMemo(() => {
    const sized = (scale: number): object => ({ fontSize: fontSize * scale, lineHeight: fontSize * scale * 1.3 });
    return {
      baseStyle: {
        color: ink,
        fontSize,
        lineHeight: fontSize * lineHeight,
        textAlign: rtl ? ('right' as const) : undefined,
      },
      tagsStyles: {
        a: { color: link, textDecorationColor: link },
        p: { marginTop: 0, marginBottom: fontSize * 0.75 },
        blockquote: { marginHorizontal: fontSize, marginVertical: 0 },
        h1: sized(1.5),
        h2: sized(1.3),
        h3: sized(1.15),
      },
      emSize: fontSize,
    };
  }, [fontSize, lineHeight, ink, link, rtl]);
  // The renderer makes each `href` absolute, so the book's own is taken from the attributes.
  const renderersProps = useMemo(
    () => ({
      a: { onPress: (_event: unknown, _url: string, { href }: Record<string, string>) => follow.current(href!) },
    }),
    [],
  );

  return (
    <TRenderEngineProvider {...config} enableCSSInlineProcessing={false}>
      <RenderHTMLConfigProvider renderersProps={renderersProps}>
        {blocks.map((html, at) => (
          <View key={at} onLayout={onBlockLayout && (({ nativeEvent }) => onBlockLayout(at, nativeEvent.layout.y))}>
            <Block html={html} width={width} />
          </View>
        ))}
      </RenderHTMLConfigProvider>
    </TRenderEngineProvider>
  );
}
