import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { Icon } from '../../../components/Icon';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { useAppDispatch } from '../../../hooks/useStore';
import type { EmptyRange } from '../../../music/samples/sampleList';
import { pickUploadFiles } from '../../../state/samples/uploading';
import { makeStyles, SPACE } from '../../../theme';
import { formatSlotRange } from '../sampleText';

interface Props {
  range: EmptyRange;
}

export function EmptySlotsRow({ range }: Props): ReactElement {
  const styles = useStyles();
  const dispatch = useAppDispatch();
  const text = `${formatSlotRange(range.slot, range.lastSlot)} empty`;
  return (
    <Touchable
      label={`${text}, add files here`}
      style={styles.row}
      onPress={() => dispatch(pickUploadFiles(range.slot))}
    >
      <Text variant="mono" tone="soft">
        {text}
      </Text>
      <Icon icon={Plus} tone="soft" size={18} />
    </Touchable>
  );
}

const useStyles = makeStyles(({ colours }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    minHeight: 44,
    paddingLeft: SPACE.m,
    paddingRight: 21,
    backgroundColor: colours.bar,
  },
}));
