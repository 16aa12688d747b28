import { fireEvent, render } from '@testing-library/react-native';
import type { ReactElement, ReactNode } from 'react';
import { AppFrame } from '../../../src/screens/app/AppFrame';

type Element = Parameters<typeof fireEvent>[0];

function Frame({ children }: { children: ReactNode }) {
  return <AppFrame model="ep133">{children}</AppFrame>;
}

export function renderInFrame(element: ReactElement) {
  return render(element, { wrapper: Frame });
}

/** Nothing is laid out under Jest, so a view that measures itself must be told its size. */
export function layOut(element: Element, width: number, height: number) {
  fireEvent(element, 'layout', {
    nativeEvent: { layout: { x: 0, y: 0, width, height } },
  });
}

export function keyDown(element: Element, key: string) {
  fireEvent(element, 'keyDown', { nativeEvent: { key }, preventDefault() {} });
}
