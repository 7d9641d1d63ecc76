import { RETROSHEET_CREDIT } from '../../baseball/expectancy/credit';
import { Card } from '../../ui/Card';
import { Field } from '../../ui/Field';
import { Text } from '../../ui/Text';

export function AboutCard() {
  return (
    <Card title="About">
      <Field label="Privacy">
        <Text>
          Everything stays on this device. The app has no account, uses no network and collects no
          data. A file leaves it only when you share one.
        </Text>
      </Field>
      <Field label="Reference data" hint={RETROSHEET_CREDIT}>
        <Text>The tables are computed from the 2021–2024 MLB seasons.</Text>
      </Field>
    </Card>
  );
}
