import Play from 'lucide-react-native/icons/play';
import Plug from 'lucide-react-native/icons/plug';
import Power from 'lucide-react-native/icons/power';
import Square from 'lucide-react-native/icons/square';
import Unplug from 'lucide-react-native/icons/unplug';
import Wrench from 'lucide-react-native/icons/wrench';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { Icon } from '../../src/components/Icon';
import { IconButton } from '../../src/components/IconButton';
import { Text } from '../../src/components/Text';
import { Touchable } from '../../src/components/Touchable';
import { useAppSelector } from '../../src/hooks/useStore';
import { makeStyles, SPACE } from '../../src/theme';
import type { DevRig } from '../rig/DevRig';
import type { DevUnit } from '../rig/DevUnit';
import type { FakeCable } from '../sampler/FakeCable';
import type { FakeSampler } from '../sampler/FakeSampler';
import { selectHint } from './selectHint';

interface Props {
  rig: DevRig;
  unit: DevUnit | null;
  onOpen: () => void;
}

interface Hardware {
  cable: FakeCable;
  sampler: FakeSampler;
}

function describeProblem({ cable, sampler }: Hardware): string | null {
  if (sampler.state === 'failed') {
    return 'It has crashed. Power cycle it';
  }
  return cable.isPlugged(sampler) ? null : 'Its cable is unplugged';
}

function HardwareButtons({ cable, sampler }: Hardware): ReactElement {
  const { isPlaying } = sampler;
  const isPlugged = cable.isPlugged(sampler);
  return (
    <>
      <IconButton
        icon={isPlaying ? Square : Play}
        label={isPlaying ? 'Stop on the unit' : 'Play on the unit'}
        tone={isPlaying ? 'accent' : 'soft'}
        onPress={() => (isPlaying ? sampler.stop() : sampler.play())}
      />
      <IconButton
        icon={isPlugged ? Unplug : Plug}
        label={isPlugged ? 'Unplug' : 'Plug in'}
        tone={isPlugged ? 'soft' : 'warning'}
        onPress={() =>
          isPlugged ? cable.unplug(sampler) : cable.plug(sampler)
        }
      />
      <IconButton
        icon={Power}
        label="Power cycle"
        onPress={() => sampler.restart()}
      />
    </>
  );
}

export function DevBar({ rig, unit, onOpen }: Props): ReactElement {
  const styles = useStyles();
  const hint = useAppSelector(selectHint);
  const hardware = unit && { cable: rig.cable, sampler: unit.sampler };
  const problem = hardware && describeProblem(hardware);
  const source = rig.config?.usesRealMidi
    ? 'real MIDI devices'
    : `fake ${unit?.sampler.profile.product ?? 'sampler'}`;
  return (
    <SafeAreaView
      role="complementary"
      edges={['left', 'right', 'bottom']}
      style={styles.bar}
    >
      <Touchable label="Dev panel" onPress={onOpen} style={styles.summary}>
        <Icon icon={Wrench} tone="soft" size={18} />
        <View style={styles.text}>
          <Text
            variant="caption"
            numberOfLines={1}
          >{`Dev panel · ${source}`}</Text>
          {unit && (
            <Text
              variant="tiny"
              tone={problem ? 'warning' : 'text'}
              numberOfLines={1}
            >
              {problem ?? hint}
            </Text>
          )}
        </View>
      </Touchable>
      {hardware && <HardwareButtons {...hardware} />}
    </SafeAreaView>
  );
}

const useStyles = makeStyles(({ colours }) => ({
  bar: {
    flexDirection: 'row',
    paddingRight: SPACE.s,
    borderTopWidth: 1,
    borderColor: colours.line,
    backgroundColor: colours.well,
  },
  summary: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.s,
    paddingLeft: SPACE.m,
  },
  text: { flex: 1 },
}));
