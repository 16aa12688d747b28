export type EditorSheet =
  'menu' | 'choosePattern' | 'copyPattern' | 'bars' | 'timing' | 'importMidi';
