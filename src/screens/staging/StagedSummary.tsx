import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useConnection } from '../../hooks/useConnection';
import { useLayout } from '../../hooks/useLayout';
import { useAppSelector } from '../../hooks/useStore';
import type { UnitInfo } from '../../services/DeviceLink';
import { selectChosenView } from '../../state/projects/slice';
import type { ProjectRecord } from '../../storage/ProjectStore';
import { count } from '../../text/quantities';
import { makeStyles, SPACE } from '../../theme';
import { useActivePreview } from '../preview/useActivePreview';

interface Props {
  editCount: number;
  record: ProjectRecord;
  onPress: () => void;
}

function getCommitHint(
  { home, notWritten }: ProjectRecord,
  unit: UnitInfo | null,
): string {
  if (!home) {
    return 'Kept in Padloft, not written yet';
  }
  if (!unit) {
    return 'Connect a device to commit';
  }
  if (unit.serial !== home.serial) {
    return 'These are for another unit';
  }
  if (!unit.model) {
    return 'This unit is read-only';
  }
  return notWritten
    ? 'Kept in Padloft, not written'
    : 'Committing stops playback';
}

/** The edit count, which opens the review list, and what Commit will do or needs. */
export function StagedSummary({
  editCount,
  record,
  onPress,
}: Props): ReactElement {
  const styles = useStyles();
  const { unit } = useConnection();
  const isPreviewing = useActivePreview() !== null;
  const { size, narrow } = useLayout();
  // Preview's buttons share the row on a phone.
  const sharesRow = size === 'phone' && isPreviewing;
  const showsHint = !(sharesRow && narrow);
  const countText = count(editCount, 'staged edit');
  const isUnsaved = useAppSelector(state => selectChosenView(state)?.isUnsaved);
  const hint = isUnsaved
    ? 'Not saved. Keep Padloft open'
    : getCommitHint(record, unit);
  return (
    <View aria-live="polite" style={styles.summary}>
      {editCount === 0 ? (
        <Text tone="soft">{countText}</Text>
      ) : (
        <Touchable
          label={`${countText}, review`}
          accessibilityHint={hint}
          onPress={onPress}
          style={styles.button}
        >
          <Text
            variant="strong"
            tone="accent"
            numberOfLines={showsHint ? 1 : 2}
          >
            {countText}
            {!sharesRow && <Text tone="soft"> · review</Text>}
          </Text>
          {showsHint && (
            <Text
              variant="tiny"
              tone={isUnsaved ? 'bad' : 'soft'}
              numberOfLines={1}
            >
              {hint}
            </Text>
          )}
        </Touchable>
      )}
    </View>
  );
}

const useStyles = makeStyles(({ radius }) => ({
  summary: { flex: 1, flexDirection: 'row' },
  button: {
    flexShrink: 1,
    justifyContent: 'center',
    marginLeft: -SPACE.s,
    paddingHorizontal: SPACE.s,
    borderRadius: radius.inner,
  },
}));
