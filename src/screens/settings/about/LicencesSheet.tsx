import { FlashList } from '@shopify/flash-list';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import licences from '../../../../assets/licences.json';
import { Row } from '../../../components/Row';
import { Divider } from '../../../components/RowGroup';
import { Sheet, type SheetProps } from '../../../components/Sheet';
import { Text } from '../../../components/Text';
import { SPACE } from '../../../theme';
import type { LicenceEntry } from './LicenceEntry';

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
              aria-expanded={item === expandedEntry}
              onPress={() =>
                setExpandedEntry(item === expandedEntry ? null : item)
              }
            />
            {item === expandedEntry && (
              <Text variant="small" tone="soft" selectable style={styles.text}>
                {item.text || 'This library comes without a licence file.'}
              </Text>
            )}
          </View>
        )}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  text: { paddingHorizontal: SPACE.m, paddingBottom: SPACE.m },
});
