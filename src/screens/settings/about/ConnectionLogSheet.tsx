import { format } from 'date-fns/format';
import Share from 'lucide-react-native/icons/share';
import type { ReactElement } from 'react';
import { Button } from '../../../components/Button';
import { Sheet, type SheetProps } from '../../../components/Sheet';
import { Text } from '../../../components/Text';
import { useAppDispatch } from '../../../hooks/useStore';
import { useWorkflows } from '../../../hooks/useWorkflows';
import { shareLog } from '../../../state/maintenance';

const VISIBLE_LINE_COUNT = 100;

export function ConnectionLogSheet(
  props: Pick<SheetProps, 'visible' | 'onClose'>,
): ReactElement {
  const dispatch = useAppDispatch();
  const lines = useWorkflows().link.log().slice(-VISIBLE_LINE_COUNT).reverse();
  return (
    <Sheet
      title="Connection log"
      subtitle="Newest first. It can name your unit and its sounds."
      wide
      footer={
        <Button
          label="Share log"
          variant="primary"
          icon={Share}
          disabled={lines.length === 0}
          onPress={() => dispatch(shareLog())}
        />
      }
      {...props}
    >
      {lines.length === 0 ? (
        <Text tone="soft">
          Nothing yet. Connect a device, and its messages appear here.
        </Text>
      ) : (
        <Text variant="mono" selectable>
          {lines
            .map(({ time, text }) => `${format(time, 'HH:mm:ss')} ${text}`)
            .join('\n')}
        </Text>
      )}
    </Sheet>
  );
}
