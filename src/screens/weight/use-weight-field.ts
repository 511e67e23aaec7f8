import { useState } from 'react';

import { MAX_WEIGHT, WEIGHT_RESOLUTION } from '../../domain/limits';
import { type Load, parseWeight, PLATE_STEP } from '../../domain/weights';
import { createWeightStepper, type WeightControl } from './weight-control';

const ERROR_MESSAGES = {
  'not-a-number': 'Enter a number, such as 62.5',
  'too-heavy': `The most you can enter is ${MAX_WEIGHT}`,
  'between-steps': `Use steps of ${WEIGHT_RESOLUTION}, such as 62.5`,
};

interface Draft {
  text: string;
  /** Stays in effect while `text` is invalid, so that a prefix such as "100" of "1000" is never kept. */
  loadBeforeTyping: Load;
}

/** A weight that can be typed as well as stepped. Valid text applies at once, so leaving the screen loses nothing. */
export function useWeightField(control: WeightControl) {
  const { load, weight, unit, onChangeLoad } = control;
  const [draft, setDraft] = useState<Draft | null>(null);
  const parseResult = draft && parseWeight(draft.text);
  const errorMessage = parseResult?.isValid === false ? ERROR_MESSAGES[parseResult.reason] : undefined;
  const stepper = createWeightStepper(control, PLATE_STEP[unit]);

  return {
    unit,
    text: draft?.text ?? String(weight ?? ''),
    errorMessage,
    stepper: {
      ...stepper,
      onStep(direction: 1 | -1) {
        setDraft(null);
        stepper.onStep(direction);
      },
    },
    onChangeText(text: string) {
      const loadBeforeTyping = draft?.loadBeforeTyping ?? load;
      const result = parseWeight(text);
      setDraft({ text, loadBeforeTyping });
      onChangeLoad(result.isValid ? { weight: result.weight, unit } : loadBeforeTyping);
    },
    onBlur() {
      if (errorMessage === undefined) setDraft(null);
    },
  };
}

export type WeightFieldModel = ReturnType<typeof useWeightField>;
