import { useIsFocused } from 'expo-router';

import { useAnnouncement } from './hooks/use-announcement';
import { Text, type TextProps } from './text';

/** Text that the screen reader speaks when it appears or changes on the focused screen. */
export function AlertText(props: TextProps & { children: string }) {
  useAnnouncement(useIsFocused() ? props.children : null);
  return <Text role="alert" {...props} />;
}
