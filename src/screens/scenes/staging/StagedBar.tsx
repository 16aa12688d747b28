import Upload from 'lucide-react-native/icons/upload';
import type { ReactElement } from 'react';
import { Button } from '../../../components/Button';
import { ButtonRow } from '../../../components/ButtonRow';
import { FooterBar } from '../../../components/FooterBar';
import { JobProgress } from '../../../components/JobProgress';
import { Text } from '../../../components/Text';
import { useJob } from '../../../hooks/useJobs';
import { useDraft, useProjectRecord } from '../../../hooks/useProject';
import { useAppDispatch } from '../../../hooks/useStore';
import type { Passage } from '../../../music/timeline';
import { COMMIT_JOB, commitProject } from '../../../state/projects/committing';
import { discard } from '../../../state/projects/staging';
import { count } from '../../../text/quantities';
import type { Ticks } from '../../../types/units';

interface Props {
  /** What Preview plays. */
  passage: Passage;
  startTick?: Ticks;
  loopRange?: { from: Ticks; to: Ticks };
}

/** Pass this as `inlineJobKinds` to the `Screen` whose footer is a `StagedBar`. */
export const STAGED_BAR_JOB_KINDS = [COMMIT_JOB];

/** The footer of every screen that edits the chosen project. */
export function StagedBar(_props: Props): ReactElement | null {
  const dispatch = useAppDispatch();
  const draft = useDraft();
  const home = useProjectRecord()?.home;
  const job = useJob(COMMIT_JOB);
  if (!draft) {
    return null;
  }
  return (
    <FooterBar>
      <Text variant="strong" tone="accent">
        {count(draft.edits.length, 'staged edit')}
      </Text>
      {job && <JobProgress job={job} />}
      <ButtonRow>
        <Button label="Discard" onPress={() => dispatch(discard())} />
        {home && (
          <Button
            label="Commit"
            variant="primary"
            icon={Upload}
            onPress={() => dispatch(commitProject(home))}
          />
        )}
      </ButtonRow>
    </FooterBar>
  );
}
