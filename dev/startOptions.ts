/** The flags of the preview's URL query, as in `/?fresh&offline`. docs/development.md describes them. */
export type StartOption =
  | 'fresh'
  | 'offline'
  | 'many'
  | 'paused'
  | 'insets'
  | 'largeText'
  | 'writesFail'
  | 'secretsFail'
  | 'corruptStorage';
