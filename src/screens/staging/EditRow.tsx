import X from 'lucide-react-native/icons/x';
import { memo, type ReactElement } from 'react';
import { IconButton } from '../../components/IconButton';
import { Row } from '../../components/Row';
import { spokenName } from '../../components/spokenName';
import { useAppDispatch } from '../../hooks/useStore';
import type { StagedEdit } from '../../music/edits/edit';
import { drop } from '../../state/projects/staging';

interface Props {
  edit: StagedEdit;
}

export const EditRow = memo(function StagedEditRow({
  edit,
}: Props): ReactElement {
  const dispatch = useAppDispatch();
  return (
    <Row
      title={edit.title}
      detail={edit.detail}
      detailVariant="mono"
      actions={
        <IconButton
          icon={X}
          label={`Drop: ${spokenName(edit.title, edit.detail)}`}
          onPress={() => dispatch(drop(edit.id))}
        />
      }
    />
  );
});
