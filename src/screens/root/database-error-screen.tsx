import { useState } from 'react';

import { Confirmation } from '../../components/confirmation';
import { EmptyState } from '../../components/empty-state';
import { ListRow } from '../../components/list-row';
import { Screen } from '../../components/screen';
import { Section } from '../../components/section';
import { useTheme } from '../../components/theme';
import { useServices } from '../../services/services-context';
import type { DatabaseError } from '../../storage/database-error';

const DATABASE_TEXTS = {
  history: { contents: 'your saved workouts', afterReset: 'History will be empty.' },
  'current-state': { contents: 'your settings and current workout', afterReset: 'History stays as it is.' },
};

function getExplanation({ reason, databaseName }: DatabaseError) {
  const file = `The file with ${DATABASE_TEXTS[databaseName].contents}`;
  const explanations = {
    corrupt: {
      icon: 'database',
      title: 'Data is damaged',
      message: `${file} can’t be read. Nothing has been changed.`,
    },
    'load-failed': {
      icon: 'database',
      title: 'Data didn’t open',
      message: `${file} didn’t load. Nothing has been changed. Free some storage or restart the device.`,
    },
    'newer-version': {
      icon: 'update',
      title: 'Update the app',
      message: `${file} comes from a newer version. Nothing has been changed. Install the update to open it.`,
    },
  } as const;
  return explanations[reason];
}

export function DatabaseErrorScreen({ error, onRetry }: { error: DatabaseError; onRetry: () => void }) {
  const { databases, toast } = useServices();
  const { isWatch } = useTheme();
  const [isConfirming, setIsConfirming] = useState(false);

  function archiveDatabase() {
    databases
      .archive(error.databaseName)
      .then(onRetry, () => toast.show('The file couldn’t be set aside', 'error'));
  }

  const resetSection = error.reason !== 'newer-version' && (
    <Section>
      <ListRow
        icon="backup"
        title="Start fresh"
        subtitle="Sets this file aside"
        hasChevron
        onPress={() => setIsConfirming(true)}
      />
    </Section>
  );

  return (
    <>
      {!(isWatch && isConfirming) && (
        <Screen mainAction={{ label: 'Try again', onPress: onRetry }}>
          <EmptyState {...getExplanation(error)} iconColor="warning" />
          {resetSection}
        </Screen>
      )}
      {isConfirming && (
        <Confirmation
          title="Start fresh?"
          message={`${DATABASE_TEXTS[error.databaseName].afterReset} The old file is kept.`}
          action={{ label: 'Set file aside', icon: 'check', tone: 'destructive', onPress: archiveDatabase }}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
