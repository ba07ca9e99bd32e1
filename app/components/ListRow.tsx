import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';
import { Touchable } from './Touchable';

interface Props extends ViewProps {
  onPress: (() => void) | undefined;
}

/** One element for a screen reader, and a button when it has `onPress`. */
export function ListRow({ onPress, ...props }: Props): ReactElement {
  return onPress ? <Touchable onPress={() => onPress()} {...props} /> : <View accessible {...props} />;
}
