import {
  useNavigation,
  useRoute,
  type RouteProp,
} from '@react-navigation/native';
import AudioWaveform from 'lucide-react-native/icons/audio-waveform';
import { useMemo, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { EmptyState } from '../../../components/EmptyState';
import { Notice } from '../../../components/Notice';
import { ProgressBar } from '../../../components/ProgressBar';
import { useAsyncValue } from '../../../hooks/useAsyncValue';
import { useAppDispatch } from '../../../hooks/useStore';
import { useWorkflows } from '../../../hooks/useWorkflows';
import { toastingFailure } from '../../../state/toast';
import type { WorkOptions } from '../../../types/work';
import {
  loadSource,
  type EditorSource,
} from '../../../workflows/sampleEditor/loadSource';
import type { SampleEditorRoutes } from '../../navigation/routes';
import { Screen } from '../../navigation/Screen';
import { SoundPicker } from '../../sounds/SoundPicker';
import { LoadedEditor } from './LoadedEditor';

export function SampleEditorScreen(): ReactElement {
  const context = useWorkflows();
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const { params } = useRoute<RouteProp<SampleEditorRoutes>>();
  const [source, setSource] = useState<EditorSource | null>(
    params.source ?? null,
  );
  const [isPicking, setIsPicking] = useState(false);
  const loaded = useAsyncValue(
    useMemo(
      () =>
        source &&
        ((options: WorkOptions) => loadSource(context, source, options)),
      [context, source],
    ),
  );
  if (loaded.current) {
    return <LoadedEditor {...loaded.current} />;
  }

  async function pickFile(): Promise<void> {
    const [file] = await context.services.documents.pick();
    if (file) {
      setSource({ kind: 'file', file });
    }
  }

  function cancelLoading(): void {
    if (source === params.source) {
      navigation.goBack();
    } else {
      setSource(null);
    }
  }

  return (
    <Screen title="Sample Editor" width="column">
      {loaded.failure && source && (
        <Notice
          tone="bad"
          title="The sound could not be opened"
          message={loaded.failure.message}
          actions={[
            { label: 'Retry', onPress: () => setSource({ ...source }) },
          ]}
        />
      )}
      {loaded.isPending ? (
        <EmptyState
          picture={
            <View style={styles.progress}>
              <ProgressBar label="Opening the sound" value={loaded.progress} />
            </View>
          }
          title="Opening the sound"
          message="The original stays as it is until you save."
          actions={[{ label: 'Cancel', onPress: cancelLoading }]}
          hasMainAction={false}
        />
      ) : (
        <EmptyState
          icon={AudioWaveform}
          title="Choose what to edit"
          message="Crop it, add effects, chop it or pull it apart. Any audio file or video will do, and no sampler is needed."
          actions={[
            {
              label: 'Open a file',
              onPress: () => dispatch(toastingFailure(pickFile)),
            },
            { label: 'Choose a sound', onPress: () => setIsPicking(true) },
          ]}
        />
      )}
      {isPicking && (
        <SoundPicker
          title="Edit a copy of"
          onPick={sound => setSource({ kind: 'stored', sound })}
          onClose={() => setIsPicking(false)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ progress: { width: 240 } });
