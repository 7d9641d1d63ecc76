import { Card } from '../../ui/Card';
import { SettingChoice } from './SettingChoice';

const THEMES = [
  { value: 'system', label: 'Automatic' },
  { value: 'light', label: 'Light' },
  { value: 'dark', label: 'Dark' },
] as const;

const PAPERS = [
  { value: 'letter', label: 'US Letter' },
  { value: 'a4', label: 'A4' },
] as const;

export function DisplayCard() {
  return (
    <Card title="Screen and paper">
      <SettingChoice
        name="theme"
        label="Theme"
        hint="Light reads best in the sun. Automatic follows the device."
        options={THEMES}
      />
      <SettingChoice name="paper" label="Paper for PDFs" options={PAPERS} />
    </Card>
  );
}
