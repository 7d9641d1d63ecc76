import { useState } from 'react';
import type { Report } from '../../baseball/report/report';
import { useExpectancy } from '../../state/expectancy';
import { Card } from '../../ui/Card';
import { Column, Columns } from '../../ui/Columns';
import { Text } from '../../ui/Text';
import { KeyPlay } from './KeyPlay';
import { PlayStepper } from './PlayStepper';
import { WinChart } from './WinChart';

/** How the game swung: the chart, the play chosen on it, and the plays that mattered most. */
export function Story({ report: { flow, keyPlays } }: { report: Report }) {
  const { label } = useExpectancy();
  const [chosen, setChosen] = useState<number | null>(null);
  const shown = (chosen === null ? keyPlays[0] : flow[chosen]) ?? flow.at(-1);

  if (!shown || flow.length === 1) {
    return (
      <Card title="Win expectancy">
        <Text color="muted">The chart starts with the first play that you score.</Text>
      </Card>
    );
  }
  return (
    <Columns>
      <Column weight={3}>
        <Card
          isFlush
          flexGrow={1}
          title="Win expectancy"
          note={`Our chance after each play · ${label}`}
        >
          <WinChart flow={flow} keyPlays={keyPlays} chosen={shown.index} onChoose={setChosen} />
          <PlayStepper moment={shown} last={flow.length - 1} onChoose={setChosen} />
        </Card>
      </Column>
      {keyPlays.length > 0 && (
        <Column weight={2}>
          <Card isFlush flexGrow={1} title="Key plays" note="By points of win expectancy">
            {keyPlays.map((play, rank) => (
              <KeyPlay
                key={play.index}
                moment={play}
                rank={rank + 1}
                isChosen={play === shown}
                onPress={() => setChosen(play.index)}
              />
            ))}
          </Card>
        </Column>
      )}
    </Columns>
  );
}
