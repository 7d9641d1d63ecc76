export const button = (scope, name) =>
  scope.getByRole('button', { name, exact: typeof name === 'string' });

/** The sheet on top. */
export const sheet = (page) => page.getByRole('dialog').last();

/** Matches a name with or without the number before it. */
export const endingWith = (name) =>
  new RegExp(`(^|\\s)${name.replace(/[.*+?^${}()|[\]\\]/g, '\\$&')}$`);

/** Picks from one of the kit's `Select` fields. */
export async function choose(page, field, choice) {
  await button(page, new RegExp(`^${field}: `)).click();
  await button(sheet(page), endingWith(choice)).click();
}

/** Taps one of the kit's `Stepper`s until it shows `value`. */
export async function stepTo(scope, label, value) {
  const stepper = scope.getByRole('group', { name: label, exact: true });
  const shown = parseInt(await stepper.locator('[aria-live]').innerText());
  const direction = button(stepper, `${shown < value ? 'Increase' : 'Decrease'} ${label}`);
  for (let step = 0; step < Math.abs(value - shown); step++) await direction.click();
}
