import Svg, { Polygon, Polyline } from 'react-native-svg';
import {
  DESTINATIONS,
  HOME,
  OUT,
  type Destination,
  type Origin,
} from '../../../baseball/bases/bases';
import type { DraftAction } from '../../../baseball/scoring/editor/draft';
import { DESTINATION_LABELS } from '../../../baseball/scoring/editor/labels';
import type { DraftRow } from '../../../baseball/scoring/editor/view';
import type { RunnerId } from '../../../baseball/scoring/events';
import { Box } from '../../../ui/Box';
import { Tappable } from '../../../ui/Tappable';
import { Text } from '../../../ui/Text';
import { TAP_SIZE, useTheme } from '../../../ui/theme';
import { isLongMark, Lozenge, OccupiedBag } from '../Bag';
import { FittedText } from '../FittedText';
import { useMarkOf } from '../runner-names';

export const FIELD_WIDTH = 296;
const FIELD_HEIGHT = 216;
const BAG = 56;

type Point = readonly [x: number, y: number];

/** Where a runner can be sent. Those who are out gather on the mound. */
const PLACES: Record<Destination, Point> = {
  0: [148, 110],
  1: [222, 110],
  2: [148, 36],
  3: [74, 110],
  4: [148, 184],
};

/** Where each runner waits to be chosen: just off the base that he started from. */
const STARTS: Record<Origin, Point> = { 0: [88, 188], 1: [262, 152], 2: [208, 32], 3: [34, 68] };

const BASE_PATH = ([HOME, 1, 2, 3, HOME] as const).map((place) => PLACES[place]);

const around = ([x, y]: Point, size: number) =>
  ({
    position: 'absolute',
    left: x - size / 2,
    top: y - size / 2,
    width: size,
    height: size,
    alignItems: 'center',
  }) as const;

function BasePaths({ row }: { row: DraftRow }) {
  const { colors } = useTheme();
  const run = BASE_PATH.slice(row.from, Math.max(row.from, row.to) + 1);
  return (
    <Svg aria-hidden width={FIELD_WIDTH} height={FIELD_HEIGHT}>
      <Polygon points={BASE_PATH.join(' ')} fill="none" stroke={colors.boardLine} strokeWidth={2} />
      <Polyline points={run.join(' ')} fill="none" stroke={colors.accent} strokeWidth={6} />
    </Svg>
  );
}

function PlaceFace({ place, marks }: { place: Destination; marks: string[] }) {
  const [mark] = marks;
  if (mark && place !== OUT) {
    const text = marks.length > 1 ? `×${marks.length}` : mark;
    return (
      <OccupiedBag across={BAG} hasLongMark={isLongMark(text)}>
        {text}
      </OccupiedBag>
    );
  }
  return (
    <>
      {place === OUT ? (
        <Box
          {...around([BAG / 2, BAG / 2], BAG)}
          borderRadius="round"
          borderWidth={1.5}
          borderColor="outLamp"
          backgroundColor={mark ? 'outLamp' : 'clear'}
        />
      ) : (
        <Lozenge across={BAG} />
      )}
      <Text variant="tight" color={mark ? 'onAccent' : 'onBoard'} allowFontScaling={false}>
        {mark ? `${marks.length} out` : DESTINATION_LABELS[place]}
      </Text>
    </>
  );
}

interface EditorDiamondProps {
  rows: DraftRow[];
  chosen: RunnerId | undefined;
  onChoose: (runner: RunnerId) => void;
  onEdit: (action: DraftAction) => void;
}

/** The play as it ends. Tap a runner where he started, then the base that he reached. */
export function EditorDiamond({ rows, chosen, onChoose, onEdit }: EditorDiamondProps) {
  const markOf = useMarkOf();
  const moving = rows.find(({ runner }) => runner === chosen) ?? rows[0];
  if (!moving) return null;

  return (
    <Box
      role="group"
      aria-label="Diamond"
      alignItems="center"
      borderRadius="m"
      backgroundColor="board"
    >
      <Box width={FIELD_WIDTH} height={FIELD_HEIGHT}>
        <BasePaths row={moving} />
        {DESTINATIONS.map((place) => (
          <Tappable
            key={place}
            label={`${moving.name}: ${DESTINATION_LABELS[place]}`}
            aria-disabled={!moving.destinations.includes(place)}
            onPress={() => {
              if (moving.destinations.includes(place)) {
                onEdit({ type: 'send', runner: moving.runner, to: place });
              }
            }}
            {...around(PLACES[place], BAG)}
          >
            <PlaceFace
              place={place}
              marks={rows.filter(({ to }) => to === place).map(({ player }) => markOf(player))}
            />
          </Tappable>
        ))}
        {rows.map((row) => (
          <Tappable
            key={row.runner}
            role="radio"
            label={`Move ${row.name}`}
            aria-checked={row === moving}
            onPress={() => onChoose(row.runner)}
            borderRadius="round"
            borderWidth={1.5}
            borderColor="onBoard"
            backgroundColor={row === moving ? 'onBoard' : 'board'}
            {...around(STARTS[row.from], TAP_SIZE)}
          >
            <Text
              variant="heading"
              color={row === moving ? 'onAccent' : 'onBoard'}
              allowFontScaling={false}
            >
              {markOf(row.player)}
            </Text>
          </Tappable>
        ))}
      </Box>
      <FittedText variant="small" color="onBoardMuted" padding="s" paddingTop="xxs">
        Tap a runner, then where he ended.
      </FittedText>
    </Box>
  );
}
