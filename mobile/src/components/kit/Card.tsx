import { useState, type ReactElement, type ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';
import { radius, space, themedStyles } from '../../theme';
import { Icon, type IconName } from './Icon';
import { Tap } from './Tap';
import { Text } from './Text';

export function Card({ style, ...rest }: ViewProps): ReactElement {
  const styles = useStyles();
  return <View style={[styles.card, styles.padded, style]} {...rest} />;
}

interface FoldingCardProps {
  title: string;
  icon?: IconName;
  startsClosed?: boolean;
  children: ReactNode;
}

export function FoldingCard({ title, icon, startsClosed, children }: FoldingCardProps): ReactElement {
  const styles = useStyles();
  const [open, setOpen] = useState(!startsClosed);
  return (
    <View style={styles.card}>
      <Tap aria-expanded={open} onPress={() => setOpen(!open)} style={styles.head}>
        {icon && <Icon name={icon} ink="accent" />}
        <Text kind="section" style={styles.grow}>
          {title}
        </Text>
        <Icon name={open ? 'chevron-up' : 'chevron-down'} ink="inkFaint" />
      </Tap>
      {open && <View style={[styles.padded, styles.body]}>{children}</View>}
    </View>
  );
}

/** A label beside its value. Nothing is drawn for an empty value. */
export function Fact({
  label,
  value,
}: {
  label: string;
  value: string | number | null | undefined;
}): ReactElement | null {
  const styles = useStyles();
  if (value == null || value === '') return null;
  return (
    <View style={styles.fact}>
      <Text ink="inkSoft" style={styles.factLabel}>
        {label}
      </Text>
      <Text selectable style={styles.factValue}>
        {value}
      </Text>
    </View>
  );
}

interface MenuRowProps {
  icon: IconName;
  label: string;
  detail?: string;
  /** A row that leads somewhere ends in a chevron. */
  onPress?: () => void;
  /** A badge, or the switch of a row that leads nowhere. */
  trailing?: ReactNode;
}

export function MenuRow({ icon, label, detail, onPress, trailing }: MenuRowProps): ReactElement {
  const styles = useStyles();
  const content = (
    <>
      <Icon name={icon} ink="accent" size={22} />
      <View style={styles.grow}>
        <Text kind="label">{label}</Text>
        {Boolean(detail) && (
          <Text kind="chip" ink="inkSoft">
            {detail}
          </Text>
        )}
      </View>
      {trailing}
      {onPress && <Icon name="chevron-forward" ink="inkFaint" size={18} />}
    </>
  );
  const style = [styles.card, styles.head, styles.menuRow];
  return onPress ? (
    <Tap onPress={onPress} style={style}>
      {content}
    </Tap>
  ) : (
    <View style={style}>{content}</View>
  );
}

const useStyles = themedStyles((colors) => ({
  card: { backgroundColor: colors.card, borderRadius: radius.card, boxShadow: colors.shadow },
  padded: { padding: space.lg, gap: space.md },
  body: { paddingTop: 0 },
  head: { flexDirection: 'row', alignItems: 'center', gap: space.md, padding: space.lg },
  menuRow: { borderRadius: radius.panel },
  grow: { flex: 1 },
  fact: { flexDirection: 'row', gap: space.md },
  factLabel: { flex: 1 },
  factValue: { flex: 2 },
}));
