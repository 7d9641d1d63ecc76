import { useState, type ReactNode } from 'react';
import { withOpponent } from '../../baseball/pregame/setup-draft';
import type { TeamId } from '../../baseball/vocabulary';
import { useTeam, useTeams } from '../../state/teams';
import { Box, Row } from '../../ui/Box';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { DayField } from '../../ui/DayField';
import { Field, FieldError } from '../../ui/Field';
import { Segmented } from '../../ui/Segmented';
import { Select } from '../../ui/Select';
import { WrapItem } from '../../ui/WrapItem';
import type { DraftProps } from './draft-props';
import { NewOpponentSheet } from './NewOpponentSheet';

const VENUES = [
  { value: true, label: 'Home' },
  { value: false, label: 'Away' },
];

export function GameCard({ children, ...form }: DraftProps & { children: ReactNode }) {
  const { draft, onChange } = form;
  return (
    <Card title="Game">
      {children}
      <OpponentField {...form} />
      <Row flexWrap="wrap" alignItems="flex-start" gap="m">
        <WrapItem basis={150}>
          <DayField
            label="Date"
            value={draft.date}
            onChange={(date) => onChange((now) => ({ ...now, date }))}
          />
        </WrapItem>
        <WrapItem basis={150}>
          <Field label={draft.isHome ? 'We bat last' : 'We bat first'}>
            <Segmented
              label="Home or away"
              options={VENUES}
              value={draft.isHome}
              onChange={(isHome) => onChange((now) => ({ ...now, isHome }))}
            />
          </Field>
        </WrapItem>
      </Row>
    </Card>
  );
}

function OpponentField({ draft, error, onChange }: DraftProps) {
  const [isAdding, setAdding] = useState(false);
  const isSample = useTeam(draft.ourTeamId)?.isSample ?? false;
  const rivals = useTeams().filter(
    (team) => team.id !== draft.ourTeamId && team.isSample === isSample,
  );
  const choose = (teamId: TeamId) => onChange((now) => withOpponent(now, teamId));
  const add = { label: 'New opponent', icon: 'add', onPress: () => setAdding(true) } as const;

  return (
    <Box gap="xs">
      {rivals.length === 0 ? (
        <Field label="Opponent">
          <Button {...add} />
        </Field>
      ) : (
        <Row flexWrap="wrap" alignItems="flex-end">
          <WrapItem basis={200}>
            <Select
              label="Opponent"
              choices={rivals.map(({ id, name }) => ({ value: id, label: name }))}
              value={draft.opponentTeamId}
              onChange={choose}
            />
          </WrapItem>
          <Button {...add} text="New" />
        </Row>
      )}
      {!!error && <FieldError message={error} />}
      {isAdding && (
        <NewOpponentSheet
          rivals={rivals}
          isSample={isSample}
          onChoose={choose}
          onClose={() => setAdding(false)}
        />
      )}
    </Box>
  );
}
