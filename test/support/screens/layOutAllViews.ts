import { fireEvent, screen } from '@testing-library/react-native';

/** Gives one size to every view that measures itself, since Jest computes no layout. */
export function layOutAllViews(width: number, height: number) {
  const views = screen.UNSAFE_root.findAll(
    node => typeof node.type === 'string' && node.props.onLayout,
  );
  for (const view of views) {
    fireEvent(view, 'layout', {
      persist() {},
      nativeEvent: { layout: { x: 0, y: 0, width, height } },
    });
  }
}

/** Lays out a phone screen in two passes, because the pads' scroller mounts once their board has a width. */
export function layOutPadBoard() {
  layOutAllViews(358, 480);
  layOutAllViews(358, 480);
}
