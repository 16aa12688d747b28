import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Dropdown } from '../../../../components/Dropdown';
import { useEditorTools } from '../../../../hooks/useEditorTools';
import { useLayout } from '../../../../hooks/useLayout';
import { SNAPS } from '../../../../music/notes/grid';

const OPTIONS = SNAPS.map(snap => ({
  value: snap,
  label: snap,
  name: snap.replace('T', ' triplet'),
}));

export function SnapDropdown(): ReactElement {
  const [{ snap }, setTools] = useEditorTools();
  const { narrow } = useLayout();
  return (
    <Dropdown
      label="Snap"
      prefix={narrow ? undefined : 'Snap'}
      options={OPTIONS}
      value={snap}
      onChange={value => setTools({ snap: value })}
      style={styles.dropdown}
    />
  );
}

const styles = StyleSheet.create({ dropdown: { flexShrink: 0 } });
