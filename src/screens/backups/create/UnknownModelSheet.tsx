import type { ReactElement } from 'react';
import { Notice } from '../../../components/Notice';
import { RestartNotice } from '../../../components/RestartNotice';
import { Sheet } from '../../../components/Sheet';
import { Text } from '../../../components/Text';
import { useBackupEstimate } from '../../../hooks/useBackupEstimate';
import { useAppDispatch } from '../../../hooks/useStore';
import { backUpToFile } from '../../../state/backups/backUpToFile';
import { formatEstimate } from '../../../text/estimates';
import { BackUpFooter } from './BackUpFooter';

interface Props {
  product: string;
  onClose: () => void;
}

export function UnknownModelSheet({ product, onClose }: Props): ReactElement {
  const dispatch = useAppDispatch();
  const estimate = formatEstimate(useBackupEstimate({ kind: 'system' }));
  const handleConfirm = (): void => {
    dispatch(backUpToFile());
    onClose();
  };
  return (
    <Sheet
      visible
      title="Back up"
      subtitle={`From your ${product}`}
      onClose={onClose}
      footer={
        <BackUpFooter label="Back up to a file" onConfirm={handleConfirm} />
      }
    >
      <RestartNotice />
      <Notice
        tone="warning"
        title="Padloft does not know this model"
        message="It can copy projects 1 to 9 and the sounds to a .pak file, without changing the sampler. It cannot restore that file, or tell whether this model holds anything more."
      />
      <Text variant="small" tone="soft">
        {`About ${estimate}. Switch to another project on the sampler first, so that it saves your latest take.`}
      </Text>
    </Sheet>
  );
}
