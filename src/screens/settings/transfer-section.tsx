import { View } from 'react-native';

import { Icon } from '../../components/icon';
import { layout } from '../../components/layout';
import { ListRow } from '../../components/list-row';
import { Section } from '../../components/section';
import { Text } from '../../components/text';
import { CARD_PADDING } from '../../components/theme';
import type { TransferModel } from './use-transfer';

export function TransferSection({ onExportCsv, onExportBackup, onPickBackup }: TransferModel) {
  return (
    <>
      <Section title="Your data">
        <ListRow
          icon="csv"
          title="Export CSV"
          subtitle="For spreadsheets and other trackers"
          onPress={onExportCsv}
        />
        <ListRow
          icon="backup"
          title="Back up"
          subtitle="Workouts and settings in one file"
          onPress={onExportBackup}
        />
        <ListRow
          icon="restore"
          title="Restore a backup"
          subtitle="Adds workouts, never deletes"
          onPress={onPickBackup}
        />
      </Section>
      <View style={[layout.row, { paddingHorizontal: CARD_PADDING }]}>
        <Icon name="privacy" color="inactive" />
        <Text variant="caption" style={layout.fill}>
          Everything stays on this phone. Keep a backup somewhere else.
        </Text>
      </View>
    </>
  );
}
