import ZoomIn from 'lucide-react-native/icons/zoom-in';
import ZoomOut from 'lucide-react-native/icons/zoom-out';
import type { ReactElement, RefObject } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '../IconButton';
import { zoomAxis, type Viewport } from './useAxis';
import { ZOOM_STEP } from './useViewportShortcuts';

interface Props {
  viewportRef: RefObject<Viewport | null>;
}

/** Zooms the x axis, as the single-pointer alternative to a pinch. */
export function ZoomButtons({ viewportRef }: Props): ReactElement {
  function zoomBy(factor: number): void {
    if (viewportRef.current) {
      zoomAxis(viewportRef.current.x, factor);
    }
  }
  return (
    <View style={styles.buttons}>
      <IconButton
        label="Zoom out"
        icon={ZoomOut}
        onPress={() => zoomBy(1 / ZOOM_STEP)}
      />
      <IconButton
        label="Zoom in"
        icon={ZoomIn}
        onPress={() => zoomBy(ZOOM_STEP)}
      />
    </View>
  );
}

const styles = StyleSheet.create({ buttons: { flexDirection: 'row' } });
