import { useState } from 'react';

import { PhoneScreen } from '../../components/phone/phone-screen';
import { Text } from '../../components/text';
import { TextField } from '../../components/text-field';
import { useTheme } from '../../components/theme';
import { SwipeBack } from '../../components/watch/swipe-back';
import { WatchPage } from '../../components/watch/watch-page';
import { MAX_NOTE_LENGTH } from '../../domain/limits';
import { MissingWorkoutScreen } from '../root/not-found-screen';
import { goBack } from '../common/navigation';
import { useWorkout } from '../common/use-workout';

const DONE_ACTION = { label: 'Done', onPress: goBack };

export function NoteScreen() {
  const { isWatch } = useTheme();
  const { workout, isLoading, editWorkout } = useWorkout();
  // The stored note is trimmed, so the field keeps the text as typed.
  const [typedText, setTypedText] = useState<string>();
  if (!workout) return <MissingWorkoutScreen isLoading={isLoading} />;

  function changeNote(note: string) {
    setTypedText(note);
    void editWorkout({ type: 'changeNote', note });
  }

  const text = typedText ?? workout.note ?? '';
  const field = (
    <TextField
      label="Note"
      placeholder="How did it go?"
      value={text}
      maxLength={MAX_NOTE_LENGTH}
      autoFocus
      onChangeText={changeNote}
    />
  );
  const lengthCounter = (
    <Text variant={isWatch ? 'status' : 'caption'} color="secondary" isTabular>
      {text.length} / {MAX_NOTE_LENGTH}
    </Text>
  );

  return isWatch ? (
    <SwipeBack onBack={goBack}>
      <WatchPage title="Note" status={lengthCounter} mainAction={DONE_ACTION}>
        {field}
      </WatchPage>
    </SwipeBack>
  ) : (
    <PhoneScreen title="Note" onBack={goBack} mainAction={DONE_ACTION}>
      {field}
      {lengthCounter}
    </PhoneScreen>
  );
}
