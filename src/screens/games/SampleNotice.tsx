import { useTeams } from '../../state/teams';
import { Button } from '../../ui/Button';
import { Notice } from '../../ui/Notice';
import { useStack } from '../navigation/routes';
import { SampleButton } from './SampleButton';

export function SampleNotice() {
  const stack = useStack();
  const teams = useTeams();
  const sampleTeam = teams.find(({ isSample }) => isSample);
  if (!sampleTeam) return null;

  return (
    <Notice text={`The ${sampleTeam.name} and their season are made up.`}>
      {!teams.some(({ isOwn, isSample }) => isOwn && !isSample) && (
        <Button
          label="Make your team"
          kind="primary"
          onPress={() => stack.navigate('NewTeam', { isOwn: true })}
        />
      )}
      <SampleButton />
    </Notice>
  );
}
