import { useIsFocused } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { JobProgress } from '../../components/JobProgress';
import { useLayout } from '../../hooks/useLayout';
import { useAppSelector } from '../../hooks/useStore';
import { makeStyles, SPACE } from '../../theme';
import { ActivitySheet } from './ActivitySheet';
import { CurrentToast } from './CurrentToast';
import { HeaderJob } from './HeaderJob';
import { HeaderTitle, type HeaderTitleProps } from './HeaderTitle';
import { useHasWideHeader } from './useHasWideHeader';
import { useLongRunningJobs } from './useLongRunningJobs';

interface Props extends HeaderTitleProps {
  inlineJobKinds?: readonly string[];
}

/** The title with the toast and the running jobs. They never change the header's height or move its buttons. */
export function HeaderActivity({
  inlineJobKinds,
  ...titleProps
}: Props): ReactElement {
  const styles = useStyles();
  const isWide = useHasWideHeader();
  const { short } = useLayout();
  const isFocused = useIsFocused();
  const jobs = useLongRunningJobs(inlineJobKinds);
  const hasToast = useAppSelector(
    ({ toast }) => isFocused && toast.shown !== null,
  );
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  if (isSheetOpen && !hasToast && jobs.length === 0) {
    setIsSheetOpen(false);
  }
  const openSheet = (): void => setIsSheetOpen(true);
  const isJobBesideTitle = isWide && jobs.length === 1;
  const isJobOverTitle = jobs.length > 0 && !isJobBesideTitle;
  const overlayStyle = [styles.overlay, short && styles.slimOverlay];

  return (
    <>
      <View style={styles.titleArea}>
        {/* Stays mounted under the job, because with large text it sets the header's height. */}
        <View aria-hidden={isJobOverTitle} style={styles.title}>
          <HeaderTitle {...titleProps} />
        </View>
        {isJobOverTitle && (
          <View style={overlayStyle}>
            <HeaderJob
              screenTitle={titleProps.title}
              job={jobs[jobs.length - 1]}
              onPress={openSheet}
            />
          </View>
        )}
      </View>
      {hasToast && !isSheetOpen && (
        <View style={isWide ? styles.inlineToast : overlayStyle}>
          <CurrentToast onExpand={openSheet} style={styles.toast} />
        </View>
      )}
      {isJobBesideTitle && (
        <View style={styles.inlineJob}>
          <JobProgress job={jobs[0]} />
        </View>
      )}
      {isSheetOpen && (
        <ActivitySheet jobs={jobs} onClose={() => setIsSheetOpen(false)} />
      )}
    </>
  );
}

const useStyles = makeStyles(({ colours }) => ({
  titleArea: { flex: 1, alignSelf: 'stretch', justifyContent: 'center' },
  title: { flexDirection: 'row' },
  overlay: {
    position: 'absolute',
    inset: 0,
    zIndex: 1,
    justifyContent: 'center',
    backgroundColor: colours.page,
  },
  // A slim header has padding only at its top.
  slimOverlay: { top: -SPACE.xs, paddingBottom: 2 },
  toast: { maxWidth: 440 },
  inlineToast: { flexShrink: 1 },
  inlineJob: { flexShrink: 1, width: 260, marginHorizontal: SPACE.s },
}));
