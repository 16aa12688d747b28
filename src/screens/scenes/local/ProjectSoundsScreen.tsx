import { useNavigation } from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';
import AudioWaveform from 'lucide-react-native/icons/audio-waveform';
import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../../components/Button';
import { ButtonRow } from '../../../components/ButtonRow';
import { Card } from '../../../components/Card';
import { CardGrid } from '../../../components/CardGrid';
import { EmptyState } from '../../../components/EmptyState';
import { GroupPicker } from '../../../components/GroupPicker';
import { Icon } from '../../../components/Icon';
import { Section } from '../../../components/Section';
import { spokenName } from '../../../components/spokenName';
import { Text } from '../../../components/Text';
import { Waveform } from '../../../components/Waveform';
import { useLayout } from '../../../hooks/useLayout';
import {
  useDraft,
  useProjectRecord,
  useProjectSounds,
} from '../../../hooks/useProject';
import { useSoundPeaks } from '../../../hooks/useSoundPeaks';
import { useAppDispatch, useAppSelector } from '../../../hooks/useStore';
import {
  getPadSoundName,
  isSupertone,
  PAD_NUMBERS,
  padAt,
  padKey,
  padName,
  slotsUsed,
} from '../../../music/pads';
import type { Project } from '../../../music/project';
import { formatSoundLength } from '../../../music/sound';
import { editorMoved } from '../../../state/editor';
import { SPACE } from '../../../theme';
import { GROUPS, type PadId } from '../../../types/ids';
import type { ScenesRoutes } from '../../navigation/routes';
import { Screen } from '../../navigation/Screen';
import { STAGED_BAR_JOB_KINDS, StagedBar } from '../../staging/StagedBar';
import { PadSoundPicker } from './PadSoundPicker';

const WAVEFORM_HEIGHT = 32;

interface TileProps {
  id: PadId;
  project: Project;
  onPress: () => void;
}

function PadSoundTile({ id, project, onPress }: TileProps): ReactElement {
  const pad = padAt(project, id);
  const sound = useProjectRecord()?.sounds.find(
    ({ slot }) => slot === pad.slot,
  );
  const soundName = getPadSoundName(pad, useProjectSounds());
  const peaks = useSoundPeaks(sound);
  const isEmpty = pad.slot === 0;
  const isMissing = !isEmpty && !sound && !isSupertone(pad);
  const caption = isMissing ? 'Missing' : soundName;

  return (
    <Card
      padding="s"
      variant={isEmpty ? 'dashed' : 'card'}
      label={spokenName(`Pad ${padName(id)}`, caption)}
      onPress={onPress}
      style={styles.tile}
    >
      <View style={styles.tileHeader}>
        <Text variant="strong" tone={id.group}>
          {padKey(id.pad)}
        </Text>
        {sound && (
          <Text variant="mono" tone="soft">
            {formatSoundLength(sound.info)}
          </Text>
        )}
      </View>
      <View style={[styles.picture, isEmpty && styles.centred]}>
        {sound && (
          <Waveform peaks={peaks} height={WAVEFORM_HEIGHT} tone={id.group} />
        )}
        {isEmpty && <Icon icon={Plus} tone="soft" />}
      </View>
      {!isEmpty && (
        <Text
          variant="small"
          tone={isMissing ? 'warning' : 'text'}
          numberOfLines={1}
        >
          {caption}
        </Text>
      )}
    </Card>
  );
}

/** The 48 pads of an app-only project. Pressing one chooses its sound. */
export function ProjectSoundsScreen(): ReactElement {
  const dispatch = useAppDispatch();
  const navigation = useNavigation<NativeStackNavigationProp<ScenesRoutes>>();
  const draft = useDraft();
  const record = useProjectRecord();
  const { scene, group: editorGroup } = useAppSelector(state => state.editor);
  const { size } = useLayout();
  const isPhone = size === 'phone';
  const [pickerPad, setPickerPad] = useState<PadId | null>(null);
  const isAppOnly = record?.home === null;

  return (
    <Screen
      title="Sounds"
      subtitle={record?.name}
      footer={<StagedBar passage={{ kind: 'scene', scene }} />}
      inlineJobKinds={STAGED_BAR_JOB_KINDS}
    >
      {draft && isAppOnly ? (
        <>
          {isPhone && (
            <GroupPicker
              value={editorGroup}
              onChange={group => dispatch(editorMoved({ group }))}
            />
          )}
          <View style={styles.groups}>
            {(isPhone ? [editorGroup] : GROUPS).map(group => (
              <Section
                key={group}
                title={`Group ${group}`}
                style={
                  size === 'desktop' ? styles.quarterWidth : styles.halfWidth
                }
              >
                <CardGrid>
                  {PAD_NUMBERS.map(pad => (
                    <PadSoundTile
                      key={pad}
                      id={{ group, pad }}
                      project={draft.staged}
                      onPress={() => setPickerPad({ group, pad })}
                    />
                  ))}
                </CardGrid>
              </Section>
            ))}
          </View>
          {slotsUsed(draft.staged).length === 0 ? (
            <Text variant="small" tone="soft">
              Press a pad to choose its sound from your sampler, a backup or a
              file.
            </Text>
          ) : (
            <ButtonRow>
              <Button
                label={`Write notes in Scene ${scene}`}
                icon={Pencil}
                onPress={() => navigation.replace('Scene')}
              />
            </ButtonRow>
          )}
          {pickerPad && (
            <PadSoundPicker
              pad={pickerPad}
              onClose={() => setPickerPad(null)}
            />
          )}
        </>
      ) : (
        <EmptyState
          icon={AudioWaveform}
          title="This project is on a sampler"
          message="It plays the sampler’s own sounds. Change them in Pads, on the Device tab."
          actions={[
            { label: 'Back to the scenes', onPress: navigation.goBack },
          ]}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  groups: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.m },
  halfWidth: { flexGrow: 1, flexBasis: '40%' },
  quarterWidth: { flex: 1 },
  tile: { minHeight: 98, alignItems: 'stretch', justifyContent: 'flex-start' },
  tileHeader: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
  picture: { height: WAVEFORM_HEIGHT, marginVertical: SPACE.xs },
  centred: { alignItems: 'center', justifyContent: 'center' },
});
