import { View } from 'react-native';

import { layout } from '../../components/layout';
import { ListRow } from '../../components/list-row';
import { Card } from '../../components/phone/card';
import { SegmentedControl, type SegmentedControlProps } from '../../components/phone/segmented-control';
import { Screen } from '../../components/screen';
import { Section } from '../../components/section';
import { Text } from '../../components/text';
import { useTheme } from '../../components/theme';
import { ChoiceRow } from '../../components/watch/choice-row';
import { goBack } from '../common/navigation';
import { useController, useWorkoutState } from '../common/runtime';
import { TransferSection } from './transfer-section';
import { TransferSheet } from './transfer-sheet';
import { useTransfer } from './use-transfer';

const UNIT_OPTIONS = [
  { value: 'kg', label: 'kg' },
  { value: 'lb', label: 'lb' },
] as const;

const SENSITIVITY_OPTIONS = [
  { value: 'low', label: 'Low' },
  { value: 'normal', label: 'Normal' },
  { value: 'high', label: 'High' },
] as const;

const SENSITIVITY_HINTS = {
  low: 'Ignores more stray movement.',
  normal: 'Right for most lifts.',
  high: 'Also counts short, slow reps.',
};

function Choice<Value>({ hint, ...props }: SegmentedControlProps<Value> & { hint?: string }) {
  if (useTheme().isWatch) return <ChoiceRow {...props} />;
  return (
    <Card title={props.label}>
      <SegmentedControl {...props} />
      {hint !== undefined && <Text variant="caption">{hint}</Text>}
    </Card>
  );
}

export function SettingsScreen() {
  const { isWatch } = useTheme();
  const { updateSettings } = useController();
  const settings = useWorkoutState((state) => state.settings);
  const transfer = useTransfer();
  return (
    <>
      <View aria-hidden={transfer.state !== null} style={layout.fill}>
        <Screen title="Settings" onBack={goBack}>
          <Choice
            label="Weight unit"
            segments={UNIT_OPTIONS}
            value={settings.unit}
            onChange={(unit) => updateSettings({ unit })}
          />
          <Section>
            <ListRow
              icon={isWatch ? undefined : 'haptics'}
              title="Haptics"
              isChecked={settings.haptics}
              onPress={() => updateSettings({ haptics: !settings.haptics })}
            />
            <ListRow
              icon={isWatch ? undefined : 'sound'}
              title="Sound"
              isChecked={settings.sound}
              onPress={() => updateSettings({ sound: !settings.sound })}
            />
          </Section>
          <Choice
            label="Sensitivity"
            hint={SENSITIVITY_HINTS[settings.sensitivity]}
            segments={SENSITIVITY_OPTIONS}
            value={settings.sensitivity}
            onChange={(sensitivity) => updateSettings({ sensitivity })}
          />
          {!isWatch && <TransferSection {...transfer} />}
        </Screen>
      </View>
      <TransferSheet {...transfer} />
    </>
  );
}
