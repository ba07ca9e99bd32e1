import type { ReactElement } from 'react';
import { Text } from './Text';

/** Says how the figures above are calculated. */
export function Footnote({ children }: { children: string }): ReactElement {
  return (
    <Text variant="caption" color="secondaryText" align="center">
      {children}
    </Text>
  );
}
