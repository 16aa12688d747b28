import Share from 'lucide-react-native/icons/share';
import type { ReactElement } from 'react';
import { MenuButton } from '../../components/MenuButton';
import type { ScorePassage } from '../../music/score';
import { useExportActions } from './useExportActions';

const TITLE = 'Bounce or export';

export function ExportMenuButton({
  passage,
}: {
  passage: ScorePassage;
}): ReactElement {
  const actions = useExportActions(passage);
  return (
    <MenuButton icon={Share} label={TITLE} title={TITLE} actions={actions} />
  );
}
