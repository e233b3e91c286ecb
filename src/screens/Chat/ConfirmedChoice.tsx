import { useState } from 'react';
import Button from '../../components/Button';
import ChoiceTiles from '../../components/ChoiceTiles';
import SectionTitle from '../../components/SectionTitle';
import type { Option } from '../../types/choice.types';

interface ConfirmedChoiceProps<Value> {
  question: string;
  options: Option<Value>[];
  confirmLabel: string;
  busy: boolean;
  onConfirm(value: Value): void;
}

const ConfirmedChoice = <Value,>({
  question,
  options,
  confirmLabel,
  busy,
  onConfirm,
}: ConfirmedChoiceProps<Value>): React.ReactNode => {
  const [chosen, setChosen] = useState<Value[]>([]);
  return (
    <>
      <SectionTitle title={question} />
      <ChoiceTiles
        options={options}
        chosen={chosen}
        onPress={value => setChosen([value])}
      />
      <Button
        needsNetwork
        label={confirmLabel}
        busy={busy}
        disabled={chosen.length === 0}
        onPress={() => chosen.forEach(value => onConfirm(value))}
      />
    </>
  );
};

export default ConfirmedChoice;
