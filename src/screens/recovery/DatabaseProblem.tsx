import type { OpeningFailure } from '../../state/opening';
import { Button } from '../../ui/Button';
import { ConfirmButton } from '../../ui/Confirm';
import { EmptyState } from '../../ui/EmptyState';
import { Cause } from './Cause';
import { FullPage } from './FullPage';

const PROBLEMS = {
  newer: {
    title: 'Your data is from a newer release',
    message: 'Update the app to open it. Nothing has been changed.',
  },
  full: {
    title: 'This device is full',
    message: 'Free some space, then try again. Your teams and games are safe.',
  },
  unreadable: {
    title: 'Your data cannot be read',
    message:
      'Nothing has been changed. If trying again does not help, start empty and import your latest backup in Settings.',
  },
};

const START_EMPTY = {
  title: 'Start with an empty scorebook?',
  message:
    'The old data is set aside on this device, untouched, but the app will no longer show it. Only “Erase all data” deletes it.',
  action: 'Set aside and start empty',
};

interface DatabaseProblemProps {
  failure: OpeningFailure;
  onTryAgain: () => unknown;
  onStartEmpty: () => unknown;
}

export function DatabaseProblem({ failure, onTryAgain, onStartEmpty }: DatabaseProblemProps) {
  return (
    <FullPage>
      <EmptyState icon="warning" {...PROBLEMS[failure.status]}>
        <Button label="Try again" kind="primary" onPress={onTryAgain} />
        {failure.status !== 'full' && (
          <ConfirmButton label="Start empty" question={START_EMPTY} onConfirm={onStartEmpty} />
        )}
      </EmptyState>
      <Cause text={failure.cause} />
    </FullPage>
  );
}
