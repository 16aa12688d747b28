import { useEffect, useEffectEvent, useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { NoteThumbnail } from '../../components/NoteThumbnail';
import { PlayButton } from '../../components/PlayButton';
import { PositionLine } from '../../components/PositionLine';
import { Text } from '../../components/Text';
import {
  usePlaybackPosition,
  usePlaybackState,
  usePlayer,
} from '../../hooks/usePlayer';
import { useProjectRecord } from '../../hooks/useProject';
import { useWorkflows } from '../../hooks/useWorkflows';
import { applyChanges } from '../../music/edits/applyEdit';
import { getEndTick } from '../../music/notes/editScope';
import { PAD_NUMBERS, padAt, padName } from '../../music/pads';
import { patternAt, patternId } from '../../music/patterns';
import type { Project } from '../../music/project';
import { getScene } from '../../music/scenes';
import { listPlayingPads } from '../../music/score';
import { ticksToSeconds } from '../../music/time';
import { buildTimeline, type Passage } from '../../music/timeline';
import { count, listed } from '../../text/quantities';
import { SPACE, TOUCH_TARGET, type Tone } from '../../theme';
import type { WorkOptions } from '../../types/work';
import type { Playable } from '../../workflows/playback/Playable';
import type { MidiImportForm } from './useMidiImport';

const PLAYBACK_ID = 'midiImport';

interface Props {
  project: Project;
  form: MidiImportForm;
}

function describeResult({
  plan,
  failure,
  request,
  soundNames,
}: MidiImportForm): { text: string; tone: Tone } {
  if (!plan?.edit) {
    return failure
      ? { text: failure.message, tone: 'bad' }
      : {
          text: 'No notes yet. Choose other tracks, bars or pads.',
          tone: 'warning',
        };
  }
  const silentPads = PAD_NUMBERS.filter(
    pad =>
      soundNames[pad - 1] === null && plan.notes.some(note => note.pad === pad),
  );
  const warnings = [
    plan.omittedCount > 0 && `${plan.omittedCount} left out`,
    silentPads.length > 0 &&
      `no sound on ${listed(silentPads.map(pad => padName({ group: request.group, pad })))}`,
  ].filter(Boolean);
  return {
    text: [count(plan.notes.length, 'note'), ...warnings].join(' · '),
    tone: warnings.length > 0 ? 'warning' : 'soft',
  };
}

/** Draws the pattern as the import would leave it, and loops its scene on the project's sounds. */
export function ImportResult({ project, form }: Props): ReactElement {
  const { projectSounds } = useWorkflows();
  const record = useProjectRecord();
  const player = usePlayer();
  const isPlaying = usePlaybackState(PLAYBACK_ID).status !== 'idle';
  const position = usePlaybackPosition(PLAYBACK_ID);
  const { sceneNumber, group } = form.request;
  const edit = form.plan?.edit;
  const result = useMemo(
    () => applyChanges(project, edit?.changes ?? []) ?? project,
    [project, edit],
  );
  const { patterns, signature } = getScene(result, sceneNumber);
  const id = patternId(group, patterns[group]);
  const { text, tone } = describeResult(form);

  async function loadPlayable(options: WorkOptions): Promise<Playable> {
    const passage: Passage = { kind: 'scene', scene: sceneNumber };
    const slots = listPlayingPads(buildTimeline(result, passage)).map(
      pad => padAt(result, pad).slot,
    );
    const sounds = record
      ? await projectSounds.load(record, slots, options)
      : new Map();
    return { kind: 'passage', project: result, passage, sounds };
  }

  const restartIfPlaying = useEffectEvent(() => {
    if (isPlaying) {
      player.play(PLAYBACK_ID, loadPlayable, { isLooping: true });
    }
  });
  useEffect(() => restartIfPlaying(), [result]);

  return (
    <View style={styles.result}>
      <View style={styles.row}>
        <View style={styles.fill}>
          <NoteThumbnail
            project={result}
            passage={{ kind: 'pattern', pattern: id, signature }}
            height={TOUCH_TARGET}
          />
          <PositionLine
            position={position}
            length={ticksToSeconds(
              getEndTick(patternAt(result, id), signature),
              result.tempo,
            )}
          />
        </View>
        <PlayButton
          isLooping
          id={PLAYBACK_ID}
          name="the result"
          variant="secondary"
          disabled={!edit}
          load={loadPlayable}
        />
      </View>
      <Text aria-live="polite" variant="small" tone={tone}>
        {text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  result: { gap: SPACE.xs },
  row: { flexDirection: 'row', gap: SPACE.s },
  fill: { flex: 1 },
});
