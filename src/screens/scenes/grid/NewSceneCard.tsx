import Plus from 'lucide-react-native/icons/plus';
import { memo, type ReactElement } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { Card } from '../../../components/Card';
import { Icon } from '../../../components/Icon';
import { spokenName } from '../../../components/spokenName';
import { Text } from '../../../components/Text';
import { useStage } from '../../../hooks/useStage';
import { planNewScene } from '../../../music/arrange/sceneEdits';
import type { Project } from '../../../music/project';
import { getAvailability } from '../getAvailability';

interface Props {
  project: Project;
  style?: StyleProp<ViewStyle>;
}

/** Appends an empty scene, or names the limit that prevents it. */
export const NewSceneCard = memo(function NewSceneButton({
  project,
  style,
}: Props): ReactElement {
  const stage = useStage();
  const { disabled, detail } = getAvailability(project, planNewScene);
  return (
    <Card
      variant="dashed"
      padding="s"
      label={spokenName('New scene', detail)}
      onPress={() => stage(planNewScene)}
      style={style}
    >
      {!disabled && <Icon icon={Plus} tone="soft" />}
      <Text variant="small" tone="soft" numberOfLines={4} style={styles.label}>
        {detail ?? 'New scene'}
      </Text>
    </Card>
  );
});

const styles = StyleSheet.create({
  label: { textAlign: 'center' },
});
