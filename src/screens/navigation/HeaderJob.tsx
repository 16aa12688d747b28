import ChevronDown from 'lucide-react-native/icons/chevron-down';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../../components/Icon';
import { ProgressBar } from '../../components/ProgressBar';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { formatDuration } from '../../text/quantities';
import { MAX_BAR_FONT_SCALE, SPACE } from '../../theme';
import type { JobStatus } from '../../workflows/jobs/Job';
import { HeaderTitle } from './HeaderTitle';

interface Props {
  screenTitle: string;
  job: JobStatus;
  onPress: () => void;
}

/** The screen's title above the progress of `job`, for a header that has no room for them side by side. */
export function HeaderJob({ screenTitle, job, onPress }: Props): ReactElement {
  return (
    <View style={styles.container}>
      <View style={styles.row}>
        {/* With large text, the lowest header has room to scale only the job's line. */}
        <HeaderTitle title={screenTitle} isSmall maxFontScale={1} />
      </View>
      <View style={styles.row}>
        <Text
          variant="tiny"
          tone="soft"
          numberOfLines={1}
          maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
          style={styles.jobTitle}
        >
          {job.title}
        </Text>
        {job.timeLeft !== null && (
          <Text variant="tiny" maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
            {formatDuration(job.timeLeft)}
          </Text>
        )}
        <Icon icon={ChevronDown} tone="accent" size={14} />
      </View>
      <ProgressBar label={job.title} value={job.done} height={3} />
      {/* A sibling, because a heading or progress bar nested in a button is not announced. */}
      <Touchable
        label="Show progress"
        onPress={onPress}
        style={StyleSheet.absoluteFill}
        highlightStyle={styles.highlight}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { maxWidth: 260 },
  row: { flexDirection: 'row', alignItems: 'center', gap: 2 },
  jobTitle: { flex: 1, paddingBottom: 1 },
  highlight: { margin: -2, borderRadius: SPACE.xs },
});
