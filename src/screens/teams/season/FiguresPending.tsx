import { Loading } from '../../../ui/Loading';
import { Notice } from '../../../ui/Notice';

export function FiguresPending({ hasFailed }: { hasFailed: boolean }) {
  return hasFailed ? (
    <Notice tone="bad" text="The stats could not be read. Go back and open this screen again." />
  ) : (
    <Loading label="Adding up the games" />
  );
}
