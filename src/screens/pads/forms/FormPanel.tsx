import { Children, type ReactElement, type ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { Sheet } from '../../../components/Sheet';
import { Text } from '../../../components/Text';
import { makeStyles, SPACE } from '../../../theme';

interface Props {
  title: string;
  subtitle: string;
  footer: ReactNode;
  /** With it the form is a sheet; without it, the content of the inspector. */
  onClose?: () => void;
  dismissible?: boolean;
  children: ReactNode;
}

export function FormPanel({ onClose, ...props }: Props): ReactElement {
  const styles = useStyles();
  if (onClose) {
    return <Sheet visible wide onClose={onClose} {...props} />;
  }
  return (
    <>
      <View style={styles.header}>
        <Text variant="heading" role="heading" aria-level={2}>
          {props.title}
        </Text>
        <Text variant="small" tone="soft">
          {props.subtitle}
        </Text>
      </View>
      <ScrollView
        keyboardShouldPersistTaps="handled"
        style={styles.scroller}
        contentContainerStyle={styles.content}
      >
        {props.children}
      </ScrollView>
      <View style={styles.footer}>{props.footer}</View>
    </>
  );
}

/** Lays out groups of fields in two columns where there is room. */
export function FieldColumns({
  children,
}: {
  children: ReactNode;
}): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.columns}>
      {Children.map(
        children,
        child => child && <View style={styles.column}>{child}</View>,
      )}
    </View>
  );
}

const useStyles = makeStyles(({ colours }) => ({
  header: { paddingHorizontal: SPACE.m, paddingVertical: 12 },
  scroller: { flex: 1 },
  content: { gap: SPACE.m, paddingHorizontal: SPACE.m, paddingBottom: SPACE.m },
  footer: {
    gap: SPACE.s,
    padding: 12,
    borderTopWidth: 1,
    borderColor: colours.line,
  },
  columns: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: SPACE.xl,
    rowGap: SPACE.l,
  },
  column: { flexGrow: 1, flexShrink: 1, flexBasis: 280 },
}));
