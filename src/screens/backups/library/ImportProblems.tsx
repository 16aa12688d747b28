import type { ReactElement } from 'react';
import { Button } from '../../../components/Button';
import { Notice } from '../../../components/Notice';
import { useAppDispatch, useAppSelector } from '../../../hooks/useStore';
import {
  importProblemDismissed,
  importProblemsCleared,
} from '../../../state/backups/importProblemsSlice';
import type { FileImportResult } from '../../../workflows/library/importFiles';

const MAX_VISIBLE_PROBLEMS = 3;
const MAX_VISIBLE_WARNINGS = 8;

interface ProblemProps {
  problem: FileImportResult;
  onDismiss: () => void;
}

function ImportProblem({
  problem: { fileName, failure, warnings },
  onDismiss,
}: ProblemProps): ReactElement {
  if (failure) {
    return (
      <Notice
        tone="bad"
        title={
          failure.code === 'unrecognisedBackup'
            ? 'Unrecognised backup'
            : 'Import failed'
        }
        message={`“${fileName}” was not imported. ${failure.message}`}
        onDismiss={onDismiss}
      />
    );
  }
  const lines = warnings.slice(0, MAX_VISIBLE_WARNINGS);
  if (warnings.length > lines.length) {
    lines.push(`And ${warnings.length - lines.length} more.`);
  }
  return (
    <Notice
      tone="warning"
      title={`Part of “${fileName}” was left out`}
      message={[...lines, 'Everything else was imported.'].join('\n')}
      onDismiss={onDismiss}
    />
  );
}

/** One notice for each file of the last import that failed or was imported only in part. */
export function ImportProblems(): ReactElement {
  const dispatch = useAppDispatch();
  const problems = useAppSelector(state => state.importProblems);
  return (
    <>
      {problems.slice(0, MAX_VISIBLE_PROBLEMS).map((problem, index) => (
        <ImportProblem
          key={index}
          problem={problem}
          onDismiss={() => dispatch(importProblemDismissed(index))}
        />
      ))}
      {problems.length > MAX_VISIBLE_PROBLEMS && (
        <Button
          label={`Dismiss all ${problems.length} messages`}
          onPress={() => dispatch(importProblemsCleared())}
        />
      )}
    </>
  );
}
