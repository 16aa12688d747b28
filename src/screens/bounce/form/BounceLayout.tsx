import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { FooterBar } from '../../../components/FooterBar';
import { JobProgress } from '../../../components/JobProgress';
import { MutedPadsNotice } from '../../../components/MutedPadsNotice';
import { Section } from '../../../components/Section';
import { Segmented } from '../../../components/Segmented';
import { useJob } from '../../../hooks/useJobs';
import { useLayout } from '../../../hooks/useLayout';
import { SPACE } from '../../../theme';
import { BOUNCE_JOB } from '../../../workflows/bounce/createBounce';
import { Screen } from '../../navigation/Screen';
import { SavedBounces } from '../SavedBounces';
import { useBounces } from '../useBounces';
import { RenderProgress } from './RenderProgress';

interface Props {
  /** The files that the form would produce. A running bounce replaces it. */
  preview?: ReactNode;
  footer?: ReactNode;
  /** The form, or its placeholder. */
  children: ReactNode;
}

const INLINE_JOB_KINDS = [BOUNCE_JOB];

/** Form, files and saved bounces: two tabs on a phone, two columns on a tablet and three on a desktop. */
export function BounceLayout({
  preview,
  footer,
  children,
}: Props): ReactElement {
  const { size } = useLayout();
  const job = useJob(BOUNCE_JOB);
  const bounces = useBounces();
  const [tab, setTab] = useState<'new' | 'saved'>('new');
  const files = job ? <RenderProgress /> : preview;
  const savedList = bounces && <SavedBounces bounces={bounces} />;
  const showsSavedTab = size === 'phone' && tab === 'saved';
  const footerContent = job ? (
    <JobProgress job={job} />
  ) : (
    !showsSavedTab && footer
  );

  function renderTabs(): ReactElement {
    const savedLabel = bounces?.length ? `Saved (${bounces.length})` : 'Saved';
    return (
      <>
        <Segmented
          hasEqualWidths
          label="Bounces"
          value={tab}
          onChange={setTab}
          options={[
            { value: 'new', label: 'New' },
            { value: 'saved', label: savedLabel },
          ]}
        />
        {!showsSavedTab && !job && children}
        {showsSavedTab ? savedList : files}
      </>
    );
  }

  function renderColumns(): ReactElement {
    const savedSection = <Section title="Saved bounces">{savedList}</Section>;
    const hasThreeColumns = size === 'desktop' && Boolean(files);
    return (
      <View style={styles.columns}>
        <View
          style={[styles.column, hasThreeColumns ? styles.form : styles.fill]}
        >
          {children}
        </View>
        <View style={[styles.column, styles.fill]}>
          {files}
          {!hasThreeColumns && savedSection}
        </View>
        {hasThreeColumns && <View style={styles.saved}>{savedSection}</View>}
      </View>
    );
  }

  return (
    <Screen
      title="Bounce"
      inlineJobKinds={INLINE_JOB_KINDS}
      footer={footerContent && <FooterBar>{footerContent}</FooterBar>}
    >
      <MutedPadsNotice />
      {size === 'phone' ? renderTabs() : renderColumns()}
    </Screen>
  );
}

const styles = StyleSheet.create({
  columns: { flexDirection: 'row', alignItems: 'flex-start', gap: SPACE.l },
  column: { gap: SPACE.m },
  fill: { flex: 1 },
  form: { width: 390 },
  saved: { width: 340 },
});
