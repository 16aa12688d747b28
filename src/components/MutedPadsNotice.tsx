import { useSyncExternalStore, type ReactElement } from 'react';
import { useAppDispatch } from '../hooks/useStore';
import { useWorkflows } from '../hooks/useWorkflows';
import { restorePads } from '../state/bounce/thunks';
import { count } from '../text/quantities';
import { Notice } from './Notice';

/** Shown while temporary pad values cannot be restored without the user's confirmation. */
export function MutedPadsNotice(): ReactElement | null {
  const dispatch = useAppDispatch();
  const { padOverrides } = useWorkflows();
  const padCount = useSyncExternalStore(
    padOverrides.onChange,
    padOverrides.countUnrestoredPads,
  );
  if (padCount === 0) {
    return null;
  }
  return (
    <Notice
      tone="warning"
      title={`${count(padCount, 'pad is', 'pads are')} still muted or altered`}
      message="Padloft has the old settings safe. Stop the unit first, because a Supertone pad cannot be changed while it sounds."
      actions={[
        {
          label: 'It has stopped: put them back',
          onPress: () => dispatch(restorePads()),
        },
      ]}
    />
  );
}
