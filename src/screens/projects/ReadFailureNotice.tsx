import type { ReactElement } from 'react';
import { Notice } from '../../components/Notice';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import { chooseProject } from '../../state/projects/reading';

/** Warns that the project on screen is a stored copy, because its latest read failed. */
export function ReadFailureNotice(): ReactElement | null {
  const dispatch = useAppDispatch();
  const chosen = useAppSelector(state => state.projects.chosen);
  const failure = useAppSelector(
    state => chosen && state.projects.failures[chosen.id],
  );
  if (!chosen || !failure) {
    return null;
  }
  return (
    <Notice
      tone="warning"
      title="This is the project as last read"
      message={failure.message}
      actions={[
        { label: 'Read again', onPress: () => dispatch(chooseProject(chosen)) },
      ]}
    />
  );
}
