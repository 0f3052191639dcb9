import { parseRichText, type Span } from '@library/domain/richText';
import { Fragment, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, Text as Inline, View } from 'react-native';
import { space, useColors } from '../../../theme';
import { Text } from '../../kit/Text';
import { linkTo } from './links';

/** What staff wrote, drawn from its parsed form. No part of it is ever markup. */
export function RichText({ source, kind = 'body' }: { source: string; kind?: 'body' | 'lead' }): ReactElement {
  const { accent } = useColors();
  const renderSpan = ({ text, bold, italic, href }: Span, key: number): ReactNode => (
    <Inline
      key={key}
      {...(href && linkTo(href))}
      style={[bold && styles.bold, italic && styles.italic, Boolean(href) && [styles.link, { color: accent }]]}
    >
      {text}
    </Inline>
  );
  return (
    <View style={styles.blocks}>
      {parseRichText(source).map((block, key) => (
        <Fragment key={key}>
          {block.kind === 'heading' && (
            <Text kind="row" heading={3} style={styles.heading}>
              {block.spans.map(renderSpan)}
            </Text>
          )}
          {block.kind === 'paragraph' && <Text kind={kind}>{block.spans.map(renderSpan)}</Text>}
          {block.kind === 'item' && (
            <View style={styles.item}>
              <Text kind={kind} ink="accent">
                {block.marker}
              </Text>
              <Text kind={kind} style={styles.grow}>
                {block.spans.map(renderSpan)}
              </Text>
            </View>
          )}
        </Fragment>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  blocks: { gap: space.sm },
  heading: { marginTop: space.xs },
  item: { flexDirection: 'row', gap: space.sm },
  grow: { flex: 1 },
  bold: { fontWeight: '700' },
  italic: { fontStyle: 'italic' },
  link: { textDecorationLine: 'underline' },
});
