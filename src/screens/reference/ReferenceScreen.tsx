import { useState } from 'react';
import { RETROSHEET_CREDIT } from '../../baseball/expectancy/credit';
import type { Situation } from '../../baseball/vocabulary';
import { useExpectancy } from '../../state/expectancy';
import { Card } from '../../ui/Card';
import { useLayout } from '../../ui/layout';
import { Notice } from '../../ui/Notice';
import { Screen } from '../../ui/Screen';
import { Segmented } from '../../ui/Segmented';
import { Text } from '../../ui/Text';
import { Readout } from './Readout';
import { ReferenceLayout } from './ReferenceLayout';
import { RunsSection } from './RunsSection';
import { FIRST_PITCH, isDecided } from './situation';
import { SituationButton } from './SituationButton';
import { SituationControls } from './SituationControls';
import { StealsSection } from './StealsSection';
import { AVERAGE_CAST } from './what-if/cast';
import { WhatIfSection } from './what-if/WhatIfSection';
import { WinsSection } from './WinsSection';

const TOPICS = [
  { value: 'runs', label: 'Runs' },
  { value: 'wins', label: 'Wins' },
  { value: 'steals', label: 'Steals' },
  { value: 'whatIf', label: 'What if' },
] as const;
type Topic = (typeof TOPICS)[number]['value'];

export function ReferenceScreen() {
  const { expectancy, label } = useExpectancy();
  const { isNarrow, isShort } = useLayout();
  const [topic, setTopic] = useState<Topic>('runs');
  const [situation, setSituation] = useState(FIRST_PITCH);
  const [cast, setCast] = useState(AVERAGE_CAST);

  const isPhone = isNarrow || isShort;
  const onChange = (change: Partial<Situation>) => setSituation((now) => ({ ...now, ...change }));
  const section = { situation, expectancy, onChange };
  const controls = (
    <Card title="Situation">
      <SituationControls {...section} />
    </Card>
  );

  return (
    <Screen title="Reference" subtitle={`Scoring level: ${label}`} scrolls={false}>
      <ReferenceLayout controls={!isPhone && controls}>
        <Segmented label="Topic" options={TOPICS} value={topic} onChange={setTopic} />
        <Readout
          {...section}
          showsValues={topic !== 'whatIf'}
          action={isPhone && <SituationButton {...section} />}
        />
        {isDecided(situation) && (
          <Notice
            tone="warning"
            text="This game is over: the home team leads in its last turn at bat."
          />
        )}
        {topic === 'runs' && <RunsSection {...section} />}
        {topic === 'wins' && <WinsSection {...section} />}
        {topic === 'steals' && <StealsSection {...section} />}
        {topic === 'whatIf' && !isDecided(situation) && (
          <WhatIfSection situation={situation} cast={cast} onChange={setCast} />
        )}
        <Text variant="small">
          Built from every play of the 2021–2024 MLB seasons. Settings can fit the values to how
          much your league scores. {RETROSHEET_CREDIT}
        </Text>
      </ReferenceLayout>
    </Screen>
  );
}
