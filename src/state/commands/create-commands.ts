import type { Gesture } from '../../baseball/scoring/gestures';
import type { GameId } from '../../baseball/vocabulary';
import { NOT_IMPORTED } from '../../storage/backup/format';
import type { Scorebook } from '../scorebook';
import { cancelImport, erase, exportBackup, finishImport, prepareImport, swapBack } from './backup';
import { addDataSet, removeSample } from './data-sets';
import { createGame, deleteGame, reloadGame, salvageGame } from './games';
import { failureOf, type Outcome } from './outcome';
import { deletePlayer, deleteTeam, restorePlayer, savePlayers, saveTeam } from './rosters';
import { addSample } from './sample';
import { applyGesture, prepareGesture, undo } from './scoring';
import { updateSettings } from './settings';

type Task<Args extends unknown[], Value> = (scorebook: Scorebook, ...args: Args) => Promise<Value>;

/** Works out its change in its turn, so that it sees everything asked for before it. */
const queued =
  <Args extends unknown[], Value>(task: Task<Args, Value>): Task<Args, Value> =>
  (scorebook, ...args) =>
    scorebook.queue(() => task(scorebook, ...args));

export function createCommands(scorebook: Scorebook) {
  const command =
    <Args extends unknown[], Value>(task: Task<Args, Value>, ifFailed = 'Not saved. Try again.') =>
    async (...args: Args): Promise<Outcome<Value>> => {
      try {
        return { ok: true, value: await task(scorebook, ...args) };
      } catch (error) {
        const failure = failureOf(error, ifFailed);
        scorebook.device.toast({ kind: 'error', title: failure.message });
        return failure;
      }
    };

  return {
    saveTeam: command(queued(saveTeam)),
    deleteTeam: command(queued(deleteTeam)),
    savePlayers: command(queued(savePlayers)),
    deletePlayer: command(queued(deletePlayer)),
    restorePlayer: command(queued(restorePlayer)),

    createGame: command(queued(createGame)),
    prepareGesture: (id: GameId, gesture: Gesture) =>
      queued(prepareGesture)(scorebook, id, gesture).catch(() => undefined),
    applyGesture: command(queued(applyGesture)),
    undo: command(queued(undo)),
    deleteGame: command(queued(deleteGame)),
    reloadGame: command(queued(reloadGame), 'The game still cannot be read.'),
    salvageGame: command(queued(salvageGame)),

    updateSettings: command(queued(updateSettings)),
    addDataSet: command(queued(addDataSet)),
    addSample: command(addSample),
    removeSample: command(queued(removeSample)),

    exportBackup: command(exportBackup, 'The backup was not made. Try again.'),
    prepareImport: command(prepareImport, NOT_IMPORTED),
    finishImport: command(queued(finishImport), NOT_IMPORTED),
    cancelImport: command(queued(cancelImport)),
    swapBack: command(queued(swapBack)),
    erase: command(queued(erase), 'Not everything was erased. Try again.'),
  };
}
