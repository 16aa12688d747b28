import ArrowRightLeft from 'lucide-react-native/icons/arrow-right-left';
import Share from 'lucide-react-native/icons/share';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../../components/Button';
import { ButtonRow } from '../../../components/ButtonRow';
import { FooterBar } from '../../../components/FooterBar';
import { Text } from '../../../components/Text';
import { useLayout } from '../../../hooks/useLayout';
import { useAppDispatch, useAppSelector } from '../../../hooks/useStore';
import { getTotalMemoryCost } from '../../../music/memory';
import { shareSamples } from '../../../state/samples/library';
import { selectLibrarySounds } from '../../../state/samples/selectors';
import { formatSize } from '../../../text/quantities';
import { SPACE } from '../../../theme';
import type { Serial, Slot } from '../../../types/ids';
import { MoveSheet } from './MoveSheet';
import type { DeleteSlots } from './useSampleDeletion';

interface Props {
  serial: Serial;
  slots: readonly Slot[];
  onDelete: DeleteSlots;
  onDone: () => void;
}

export function SelectionBar({
  serial,
  slots,
  onDelete,
  onDone,
}: Props): ReactElement {
  const dispatch = useAppDispatch();
  const layout = useLayout();
  const isPhone = layout.size === 'phone';
  const sounds = useAppSelector(selectLibrarySounds);
  const [isMoveOpen, setIsMoveOpen] = useState(false);
  const size = getTotalMemoryCost(slots.map(slot => sounds[slot]?.size ?? 0));
  const disabled = slots.length === 0;

  function handleDelete(): void {
    onDone();
    onDelete(serial, slots);
  }

  return (
    <FooterBar style={!isPhone && styles.wideBar}>
      <View style={styles.summary}>
        <Text variant="strong">{`${slots.length} selected`}</Text>
        <Text variant="mono" tone="soft" style={styles.size}>
          {formatSize(size)}
        </Text>
        <Button variant="link" label="Done" onPress={onDone} />
      </View>
      <ButtonRow>
        <Button
          label="Move"
          icon={layout.narrow ? undefined : ArrowRightLeft}
          disabled={disabled}
          onPress={() => setIsMoveOpen(true)}
        />
        <Button
          label="Share"
          icon={layout.narrow ? undefined : Share}
          disabled={disabled}
          onPress={() => dispatch(shareSamples(serial, slots))}
        />
        <Button
          label="Delete"
          icon={layout.narrow ? undefined : Trash}
          disabled={disabled}
          onPress={handleDelete}
        />
      </ButtonRow>
      {isMoveOpen && (
        <MoveSheet
          serial={serial}
          slots={slots}
          onStart={onDone}
          onClose={() => setIsMoveOpen(false)}
        />
      )}
    </FooterBar>
  );
}

const styles = StyleSheet.create({
  wideBar: { flexDirection: 'row', gap: SPACE.m },
  summary: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.s,
  },
  size: { flex: 1 },
});
