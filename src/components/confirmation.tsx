import { StyleSheet, View } from 'react-native';

import { type Action, Button } from './button';
import { useBackInterception } from './hooks/use-back-interception';
import { layout } from './layout';
import { Sheet } from './phone/sheet';
import { RoundButton } from './round-button';
import { Text } from './text';
import { useTheme } from './theme';
import { SwipeBack } from './watch/swipe-back';

interface ConfirmationProps {
  title: string;
  message: string;
  action: Action;
  onCancel: () => void;
}

function WatchConfirmation({ title, message, action, onCancel }: ConfirmationProps) {
  const { width } = useTheme();
  useBackInterception(onCancel);
  return (
    <SwipeBack onBack={onCancel}>
      <View role="dialog" aria-modal aria-label={title} style={[layout.fill, layout.center, styles.dialog]}>
        <Text role="heading" variant="heading" fitWidth={width * 0.7} isCentered>
          {title}
        </Text>
        <Text variant="caption" isCentered>
          {message}
        </Text>
        <View style={[layout.row, styles.buttons]}>
          <RoundButton label="Cancel" icon="close" diameter={54} onPress={onCancel} />
          <RoundButton tone="primary" {...action} diameter={54} />
        </View>
      </View>
    </SwipeBack>
  );
}

/** A bottom sheet on a phone, and a whole screen on a watch. */
export function Confirmation(props: ConfirmationProps) {
  if (useTheme().isWatch) return <WatchConfirmation {...props} />;
  return (
    <Sheet title={props.title} message={props.message} onClose={props.onCancel}>
      <Button {...props.action} isLarge />
      <Button label="Cancel" tone="neutral" onPress={props.onCancel} isLarge />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  dialog: { gap: 3, paddingHorizontal: 18, paddingTop: 6 },
  buttons: { marginTop: 8 },
});
