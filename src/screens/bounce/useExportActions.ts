import AudioLines from 'lucide-react-native/icons/audio-lines';
import FileMusic from 'lucide-react-native/icons/file-music';
import type { Action } from '../../components/Button';
import { useAppDispatch } from '../../hooks/useStore';
import type { ScorePassage } from '../../music/score';
import { exportMidi } from '../../state/bounce/thunks';
import { buildScore } from './BounceSource';
import { useBounceNavigation } from './useBounceNavigation';
import { useChosenSource } from './useChosenSource';

/** The Bounce and Export MIDI actions for a passage of the chosen project, with its staged edits. */
export function useExportActions(passage: ScorePassage): Action[] {
  const dispatch = useAppDispatch();
  const navigation = useBounceNavigation();
  const source = useChosenSource();
  if (!source) {
    return [];
  }
  return [
    {
      label: 'Bounce',
      icon: AudioLines,
      onPress: () => navigation.navigate('Bounce', { passage }),
    },
    {
      label: 'Export MIDI',
      icon: FileMusic,
      onPress: () =>
        dispatch(exportMidi(buildScore(source, source.staged, passage))),
    },
  ];
}
