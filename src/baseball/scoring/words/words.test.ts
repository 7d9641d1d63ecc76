import { expect, test } from 'vitest';
import { logOf } from '../log';
import { changePitcher, correctState, editPlay } from '../testing/gestures';
import { carryOn, play } from '../testing/play';
import { getPlay } from '../testing/queries';
import { describeEntry } from './describe';
import { undoLabel } from './undo-label';

const single = play('1B');
const singleId = getPlay(single, 0).id;
const walkPad = { type: 'pad', pad: 'walk' };

test.each([
  ['Undo ball', play('b')],
  ['Undo walk', play('b b b b')],
  ['Undo strikeout', play('K')],
  ['Undo pitching change', carryOn(single, changePitcher('themRelief'))],
  ['Undo pinch runner', carryOn(single, { type: 'pinchRun', base: 1, player: 'usSub' })],
  ['Undo correction', carryOn(single, correctState({ outs: 1 }))],
  ['Undo end of half', carryOn(single, correctState({ endHalf: true }))],
  ['Undo end of game', carryOn(single, { type: 'end', reason: 'called' })],
  ['Undo change to single', editPlay(single, 0, { type: 'fielder', fielder: 'LF' })],
  ['Undo change to double', editPlay(single, 0, { type: 'result', result: 'double' })],
  ['Undo change to walk', carryOn(single, { type: 'replace', event: singleId, gesture: walkPad })],
  ['Undo removal of single', carryOn(single, { type: 'remove', events: [singleId] })],
  ['Undo inserted walk', carryOn(single, { type: 'insert', before: singleId, gesture: walkPad })],
])('undo label: %s', (expected, game) => {
  expect(undoLabel(game)).toBe(expected);
});

test.each([
  ['2B 1B(2-H B-1)', 'us2 singles. us1 scores'],
  ['1B SB', 'us1 steals 2nd'],
  ['1B SB(1-3:extraBase)', 'us1 steals 2nd, then to 3rd on an error'],
  ['1B PO', 'us1 picked off 1st'],
  ['1B WP', 'Wild pitch. us1 to 2nd'],
  ['droppedThird', 'us1 strikes out. us1 to 1st on a wild pitch'],
  [
    '3B droppedThird(3-H:wildPitch B-1:wildPitch)',
    'us2 strikes out. us1 scores on a wild pitch, us2 to 1st',
  ],
  ['1B DP', 'us2 hits into a double play. us1 out'],
])('description of "%s"', (script, expected) => {
  const entry = logOf(play(script).state).at(-1);
  expect(describeEntry(entry, (player) => player)).toBe(expected);
});
