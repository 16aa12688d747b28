import { Dimensions } from 'react-native';

export const WINDOWS = {
  phone: { width: 390, height: 844 },
  landscape: { width: 844, height: 390 },
  tablet: { width: 820, height: 1180 },
  desktop: { width: 1400, height: 900 },
};

/** Each test begins on a phone. After a render, call this inside `act`. */
export function setWindow(name: keyof typeof WINDOWS) {
  const size = { ...WINDOWS[name], scale: 2, fontScale: 1 };
  Dimensions.set({ window: size, screen: size });
}
