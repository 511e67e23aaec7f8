import { StyleSheet, View } from 'react-native';

import { Icon } from '../../components/icon';
import { layout } from '../../components/layout';
import { Card } from '../../components/phone/card';
import { Text } from '../../components/text';
import { colors } from '../../components/theme';

const STEPS = [
  { icon: 'workout', color: 'accent', title: 'Pick an exercise', detail: 'Set your weight and rest time.' },
  {
    icon: 'auto',
    color: 'accent',
    title: 'Lift, and it counts',
    detail: 'Strap the phone to your forearm, or count with taps.',
  },
  { icon: 'timer', color: 'rest', title: 'Rest', detail: 'An alert tells you when to go again.' },
] as const;

export function FirstWorkoutCard() {
  return (
    <Card title="Your first workout" style={styles.card}>
      {STEPS.map(({ icon, color, title, detail }) => (
        <View key={title} style={layout.row}>
          <View style={[layout.center, styles.icon]}>
            <Icon name={icon} color={color} />
          </View>
          <View style={styles.text}>
            <Text variant="label">{title}</Text>
            <Text variant="caption">{detail}</Text>
          </View>
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 16 },
  icon: { width: 48, height: 48, borderRadius: 12, backgroundColor: colors.control },
  text: { flex: 1, gap: 2 },
});
