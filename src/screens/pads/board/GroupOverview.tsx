import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useButtonLooks } from '../../../components/buttonLooks';
import { useArrowFocus } from '../../../components/keyboard';
import { spokenName } from '../../../components/spokenName';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { hasPad, PAD_NUMBERS, padAt } from '../../../music/pads';
import { count } from '../../../text/quantities';
import { makeStyles, SPACE, useTheme } from '../../../theme';
import { GROUPS, type PadId } from '../../../types/ids';
import { supportsEffects } from '../../../workflows/pads/padEffects';
import { useActiveEffects } from '../effects/useActiveEffects';
import type { PadEditor } from '../usePadEditor';
import { usePadPeaks } from '../usePadPeaks';
import { FIRST_GROUP_INDEX, type PadDropZone } from './PadDropZone';

interface Props {
  editor: PadEditor;
  dropZone: PadDropZone;
}

interface DotProps {
  editor: PadEditor;
  id: PadId;
  colour: string;
}

/** A square for a pad with a sound, a ring for a selected pad, a dash for a muted one. */
function PadDot({ editor, id, colour }: DotProps): ReactElement {
  const styles = useStyles();
  const { bank, selection } = editor;
  // Prefetches the thumbnails of the groups that are not shown.
  usePadPeaks(bank.owner, padAt(bank.project, id).slot);
  const isMuted =
    useActiveEffects(bank.owner.home, [id]).includes('mute') &&
    supportsEffects(padAt(bank.storedProject, id));
  if (hasPad(selection.pads, id)) {
    return <View style={[styles.dot, styles.ring, { borderColor: colour }]} />;
  }
  return (
    <View
      style={[
        styles.dot,
        { backgroundColor: colour },
        padAt(bank.project, id).slot === 0 && styles.emptyDot,
        isMuted && styles.mutedDot,
      ]}
    />
  );
}

/** The four group tabs, each with a miniature of its 12 pads. */
export function GroupOverview({ editor, dropZone }: Props): ReactElement {
  const styles = useStyles();
  const looks = useButtonLooks();
  const { colours } = useTheme();
  const { bank, selection } = editor;
  const getFocusProps = useArrowFocus(GROUPS.length, index =>
    selection.showGroup(GROUPS[index]),
  );

  return (
    <View role="tablist" aria-label="Groups" style={styles.row}>
      {GROUPS.map((group, index) => {
        const isShown = group === selection.group;
        const tone = isShown ? 'onAccent' : group;
        const soundCount = bank.project.pads[group].filter(
          pad => pad.slot > 0,
        ).length;
        const selectedCount = selection.pads.filter(
          id => id.group === group,
        ).length;
        return (
          <View
            key={group}
            ref={dropZone.createTargetRef(FIRST_GROUP_INDEX + index)}
            collapsable={false}
            style={styles.cell}
          >
            <Touchable
              role="tab"
              label={spokenName(
                `Group ${group}`,
                count(soundCount, 'sound'),
                selectedCount > 0 ? `${selectedCount} selected` : undefined,
              )}
              selected={isShown}
              onPress={() => selection.showGroup(group)}
              style={[
                styles.tab,
                looks.secondary,
                isShown && {
                  backgroundColor: colours[group],
                  borderColor: colours[group],
                },
              ]}
              {...getFocusProps(index)}
            >
              <Text variant="strong" tone={tone}>
                {group}
              </Text>
              <View style={styles.dots}>
                {PAD_NUMBERS.map(pad => (
                  <PadDot
                    key={pad}
                    editor={editor}
                    id={{ group, pad }}
                    colour={colours[tone]}
                  />
                ))}
              </View>
            </Touchable>
          </View>
        );
      })}
    </View>
  );
}

const DOT_SIZE = 6;
const DOT_GAP = 2;

const useStyles = makeStyles(({ radius }) => ({
  row: { flexDirection: 'row', gap: SPACE.s },
  cell: { flex: 1 },
  tab: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.s,
    borderRadius: radius.button,
  },
  dots: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: DOT_GAP,
    width: 3 * DOT_SIZE + 2 * DOT_GAP + 1,
  },
  dot: { width: DOT_SIZE, height: DOT_SIZE, borderRadius: 1 },
  ring: { borderWidth: 1, borderRadius: DOT_SIZE / 2 },
  emptyDot: { opacity: 0.2 },
  mutedDot: { transform: [{ scaleY: 0.3 }] },
}));
