import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useTheme, type Tone } from '../theme';

/** Import each alone, as in `import Play from 'lucide-react-native/icons/play'`: the whole set is 2 MB. */
export type IconShape = LucideIcon;

interface Props {
  icon: IconShape;
  tone?: Tone;
  size?: number;
}

/** Screen readers skip icons: the control or text beside one carries the name. */
export function Icon({
  icon: Shape,
  tone = 'text',
  size = 20,
}: Props): ReactElement {
  const { colours } = useTheme();
  return (
    <View aria-hidden>
      <Shape color={colours[tone]} size={size} />
    </View>
  );
}
