import { Button } from '../../../ui/Button';
import { Column, Columns } from '../../../ui/Columns';
import { Sheet } from '../../../ui/Sheet';
import { ExtraInningRules } from './ExtraInningRules';
import { LineupRules } from './LineupRules';
import { PitchLimitRules } from './PitchLimitRules';
import type { RulesProps } from './rules-props';
import { RunRules } from './RunRules';

export function RulesSheet({ onClose, ...props }: RulesProps & { onClose: () => void }) {
  return (
    <Sheet
      title="Rules"
      subtitle="For this game. Your next game starts from them."
      size="large"
      onClose={onClose}
      footer={<Button label="Done" kind="primary" onPress={onClose} />}
    >
      <Columns>
        <Column>
          <LineupRules {...props} />
          <ExtraInningRules {...props} />
          <RunRules {...props} />
        </Column>
        <Column>
          <PitchLimitRules {...props} />
        </Column>
      </Columns>
    </Sheet>
  );
}
