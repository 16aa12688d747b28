import { FlashList } from '@shopify/flash-list';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import licences from '../../../../assets/licences.json';
import { Icon } from '../../../components/Icon';
import { Row } from '../../../components/Row';
import { Divider } from '../../../components/RowGroup';
import { Sheet, type SheetProps } from '../../../components/Sheet';
import { Text } from '../../../components/Text';
import { SPACE } from '../../../theme';
import type { LicenceEntry } from './LicenceEntry';

/** A line break inside a paragraph, other than one before a list item or a copyright notice. */
const HARD_WRAP_PATTERN =
  /(\S)[ \t]*\n[ \t]*(?![-*] |\d+\. |Copyright )(?=\S)/g;

/** Licence files are wrapped at 80 columns, which a phone would wrap again. */
function unwrapLines(text: string): string {
  return text.replace(HARD_WRAP_PATTERN, '$1 ');
}

export function LicencesSheet(
  props: Pick<SheetProps, 'visible' | 'onClose'>,
): ReactElement {
  const [expandedEntry, setExpandedEntry] = useState<LicenceEntry | null>(null);
  return (
    <Sheet
      title="Licences"
      subtitle="The fonts and libraries in Padloft"
      scrolls={false}
      wide
      {...props}
    >
      <FlashList<LicenceEntry>
        data={licences}
        extraData={expandedEntry}
        keyExtractor={({ name, licence }) => `${name} ${licence}`}
        ItemSeparatorComponent={Divider}
        renderItem={({ item }) => (
          <View>
            <Row
              title={item.name}
              detail={item.licence}
              trailing={
                <Icon
                  icon={item === expandedEntry ? ChevronUp : ChevronDown}
                  tone="soft"
                />
              }
              aria-expanded={item === expandedEntry}
              onPress={() =>
                setExpandedEntry(item === expandedEntry ? null : item)
              }
            />
            {item === expandedEntry && (
              <Text variant="small" tone="soft" selectable style={styles.text}>
                {unwrapLines(item.text) ||
                  'This library comes without a licence file.'}
              </Text>
            )}
          </View>
        )}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  text: { padding: SPACE.m, paddingTop: SPACE.s },
});
