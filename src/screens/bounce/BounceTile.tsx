import AudioLines from 'lucide-react-native/icons/audio-lines';
import type { ReactElement } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import { Tile } from '../../components/Tile';
import { useBounceNavigation } from './useBounceNavigation';

export function BounceTile({
  style,
}: {
  style: StyleProp<ViewStyle>;
}): ReactElement {
  const navigation = useBounceNavigation();
  return (
    <Tile
      icon={AudioLines}
      title="Bounce"
      detail="Stems, mixes and MIDI"
      style={style}
      onPress={() => navigation.navigate('Bounce', {})}
    />
  );
}
