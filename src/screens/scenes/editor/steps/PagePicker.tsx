import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Dropdown } from '../../../../components/Dropdown';
import { IconButton } from '../../../../components/IconButton';
import { Segmented } from '../../../../components/Segmented';
import { formatPageName } from './describeStep';
import type { StepEditor } from './StepEditor';

interface Props {
  editor: StepEditor;
  /** With more pages than this, the picker is a dropdown between two arrows. */
  maxSegmentCount: number;
}

export function PagePicker({
  editor,
  maxSegmentCount,
}: Props): ReactElement | null {
  const { pages, openPage } = editor;
  const pageIndex = pages.indexOf(editor.page);
  const options = pages.map((page, index) => ({
    value: index,
    label: formatPageName(page),
  }));

  if (pages.length === 1) {
    return null;
  }
  if (pages.length <= maxSegmentCount && editor.page.part === null) {
    const segments = options.map(({ value, label }) => ({
      value,
      name: label,
      label: value === 0 ? label : label.replace(/^Bars? /, ''),
    }));
    return (
      <Segmented
        label="Bars"
        options={segments}
        value={pageIndex}
        onChange={openPage}
      />
    );
  }
  return (
    <View style={styles.row}>
      <IconButton
        icon={ChevronLeft}
        label="Previous bar"
        disabled={pageIndex === 0}
        onPress={() => openPage(pageIndex - 1)}
      />
      <Dropdown
        label="Go to"
        options={options}
        value={pageIndex}
        onChange={openPage}
      />
      <IconButton
        icon={ChevronRight}
        label="Next bar"
        disabled={pageIndex === pages.length - 1}
        onPress={() => openPage(pageIndex + 1)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
});
