import Copy from 'lucide-react-native/icons/copy';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
import { useLayout } from '../../hooks/useLayout';
import type { PadEditor } from './usePadEditor';

/** The buttons for the selected pads. */
export function PadActionBar({
  editor,
  isPrimary,
}: {
  editor: PadEditor;
  isPrimary: boolean;
}): ReactElement {
  const { selection, assignedPads, hasInspector, setSheet } = editor;
  const [pad] = assignedPads;
  const isBulk = assignedPads.length > 1;
  const showsIcons = !useLayout().narrow;
  return (
    <View style={styles.bar}>
      <ButtonRow>
        <Button
          label="More"
          icon={showsIcons ? Ellipsis : undefined}
          disabled={selection.pads.length === 0}
          onPress={() => setSheet({ kind: 'menu', pads: selection.pads })}
        />
        <Button
          label="Copy"
          icon={showsIcons ? Copy : undefined}
          disabled={assignedPads.length !== 1}
          onPress={() => setSheet({ kind: 'copy', pad })}
        />
        {!hasInspector && (
          <Button
            label={isBulk ? 'Bulk Settings' : 'Pad Detail'}
            variant={isPrimary ? 'primary' : 'secondary'}
            disabled={!pad}
            onPress={() =>
              setSheet(isBulk ? { kind: 'bulk' } : { kind: 'detail', pad })
            }
          />
        )}
      </ButtonRow>
    </View>
  );
}

const styles = StyleSheet.create({ bar: { flexGrow: 1, maxWidth: '100%' } });
