import Check from 'lucide-react-native/icons/check';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Icon } from '../../../components/Icon';
import { useArrowFocus } from '../../../components/keyboard';
import { NameSheet } from '../../../components/NameSheet';
import { Section } from '../../../components/Section';
import { Touchable } from '../../../components/Touchable';
import { useStage } from '../../../hooks/useStage';
import { planLabelScene } from '../../../music/arrange/sceneEdits';
import type { SceneLabel } from '../../../music/project';
import {
  LABEL_COLOUR_NAMES,
  makeStyles,
  SPACE,
  useTheme,
} from '../../../theme';
import type { SceneNumber } from '../../../types/ids';

interface Props {
  sceneNumber: SceneNumber;
  label: SceneLabel | undefined;
  onClose: () => void;
}

const COLOUR_INDICES = [null, ...LABEL_COLOUR_NAMES.keys()];

export function SceneLabelSheet({
  sceneNumber,
  label,
  onClose,
}: Props): ReactElement {
  const styles = useStyles();
  const { labels } = useTheme();
  const stage = useStage();
  const [colour, setColour] = useState(label?.colour ?? null);
  const getFocusProps = useArrowFocus(COLOUR_INDICES.length, index =>
    setColour(COLOUR_INDICES[index]),
  );
  return (
    <NameSheet
      title={`Name and colour of scene ${sceneNumber}`}
      initialName={label?.name ?? ''}
      onSave={name =>
        stage(project => planLabelScene(project, sceneNumber, { name, colour }))
      }
      onClose={onClose}
    >
      <Section title="Colour">
        <View role="radiogroup" aria-label="Colour" style={styles.swatches}>
          {COLOUR_INDICES.map((option, index) => (
            <Touchable
              key={index}
              role="radio"
              label={option === null ? 'No colour' : LABEL_COLOUR_NAMES[option]}
              selected={option === colour}
              onPress={() => setColour(option)}
              style={[
                styles.swatch,
                option === null
                  ? styles.empty
                  : { backgroundColor: labels[option] },
              ]}
              {...getFocusProps(index)}
            >
              {option === colour && (
                <Icon
                  icon={Check}
                  tone={option === null ? 'text' : 'onAccent'}
                />
              )}
            </Touchable>
          ))}
        </View>
      </Section>
    </NameSheet>
  );
}

const useStyles = makeStyles(({ colours, radius }) => ({
  swatches: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.s },
  swatch: {
    width: '17.5%',
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.button,
  },
  empty: { borderWidth: 1, borderColor: colours.outline },
}));
