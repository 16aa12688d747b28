import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { Icon } from '../../components/Icon';
import { Row } from '../../components/Row';

interface Props {
  title: string;
  detail?: string;
  checked: boolean;
  onPress(): void;
}

export function RadioRow(props: Props): ReactElement {
  return (
    <Row
      role="radio"
      trailing={props.checked ? <Icon icon={Check} tone="accent" /> : null}
      {...props}
    />
  );
}
