import { button } from '../support/controls';
import { breakAdviceRendering } from '../support/advice';
import { corruptDatabaseHeader, corruptLiveGame, exposeDatabase } from '../support/database';
import { tap } from '../support/live';
import { expect } from '../support/test';
import { loadDataSet, openLiveGame } from './steps';

export async function tourDamagedData(page, inspect) {
  await exposeDatabase(page.context());
  await loadDataSet(page);
  await corruptLiveGame(page);
  await button(page, 'Resume scoring').click();
  await expect(button(page, 'Keep what can be read')).toBeVisible();
  await inspect('Damaged game');
  await corruptDatabaseHeader(page, 'Not a database');
  await page.goto('/');
  await expect(button(page, 'Start empty')).toBeVisible();
  await inspect('Unreadable database');
}

export async function tourCrash(page, inspect) {
  await openLiveGame(page);
  // React logs the error that this tour provokes, and a console error fails any test.
  await page.evaluate('console.error = () => {}');
  await breakAdviceRendering(page);
  await tap(page, 'Ball');
  await expect(button(page, 'Back to the game')).toBeVisible();
  await inspect('Crashed screen');
}
