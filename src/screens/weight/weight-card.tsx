import { NumberInput } from '../../components/phone/number-input';
import { StepperCard } from '../../components/phone/stepper-card';
import type { WeightFieldModel } from './use-weight-field';
import { NO_WEIGHT_TEXT } from './weight-control';

interface WeightCardProps {
  title: string;
  isCompact?: boolean;
  field: WeightFieldModel;
}

export function WeightCard({
  field: { stepper, errorMessage, ...inputProps },
  ...cardProps
}: WeightCardProps) {
  return (
    <StepperCard
      {...cardProps}
      stepper={stepper}
      errorMessage={errorMessage}
      renderValue={(bounds) => (
        <NumberInput
          {...inputProps}
          {...bounds}
          label={`Weight in ${inputProps.unit}`}
          placeholder={NO_WEIGHT_TEXT}
          isInvalid={errorMessage !== undefined}
        />
      )}
    />
  );
}
