import { useNavigation } from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../../components/Button';
import { useDraft, useProjectRecord } from '../../../hooks/useProject';
import { padAt, padName } from '../../../music/pads';
import type { PadId } from '../../../types/ids';
import type { ScenesRoutes } from '../../navigation/routes';
import { PadSoundPicker } from './PadSoundPicker';

interface Props {
  pad: PadId;
  /** Shown instead of the offer if the pad has a sound. */
  children: ReactNode;
}

/** Offers a sound for an empty pad. A unit's pads are written at once, so those are filled in Pads. */
export function EmptyPadOffer({ pad, children }: Props): ReactNode {
  const draft = useDraft();
  const isAppOnly = useProjectRecord()?.home === null;
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const navigation = useNavigation<NativeStackNavigationProp<ScenesRoutes>>();

  function openSoundPicker(): void {
    if (isAppOnly) {
      setIsPickerOpen(true);
    } else {
      navigation.navigate('Pads', { padToFill: pad });
    }
  }

  if (!draft || padAt(draft.staged, pad).slot > 0) {
    return children;
  }
  return (
    <View style={styles.offer}>
      <Button
        variant="link"
        label="Add a sound"
        aria-label={`Add a sound to pad ${padName(pad)}`}
        onPress={openSoundPicker}
      />
      {isPickerOpen && (
        <PadSoundPicker pad={pad} onClose={() => setIsPickerOpen(false)} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  offer: { flex: 1, alignItems: 'flex-start' },
});
