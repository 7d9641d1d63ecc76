import { useCommands } from '../../state/commands';
import { useSettings, type Settings } from '../../state/settings';
import { Field } from '../../ui/Field';
import { Segmented, type Option } from '../../ui/Segmented';

interface SettingChoiceProps<Name extends keyof Settings> {
  name: Name;
  label: string;
  hint?: string;
  options: readonly Option<Settings[Name]>[];
}

/** One setting with its few values. A tap saves it. */
export function SettingChoice<Name extends keyof Settings>(props: SettingChoiceProps<Name>) {
  const { name, label, hint, options } = props;
  const settings = useSettings();
  const { updateSettings } = useCommands();
  return (
    <Field label={label} hint={hint}>
      <Segmented
        label={label}
        options={options}
        value={settings[name]}
        onChange={(value) => updateSettings({ [name]: value })}
      />
    </Field>
  );
}
