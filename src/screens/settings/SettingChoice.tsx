import { useCommands } from '../../state/commands';
import { useSettings, type Settings } from '../../state/settings';
import { Field } from '../../ui/Field';
import { useLayout } from '../../ui/layout';
import { Segmented, type Option } from '../../ui/Segmented';
import { Select } from '../../ui/Select';

/** More segments than this wrap onto a second row on a narrow window. */
const MAX_NARROW_SEGMENTS = 3;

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
  const { isNarrow } = useLayout();
  const saveValue = (value: Settings[Name]) => updateSettings({ [name]: value });

  if (isNarrow && options.length > MAX_NARROW_SEGMENTS) {
    return (
      <Select
        label={label}
        hint={hint}
        choices={options}
        value={settings[name]}
        onChange={saveValue}
      />
    );
  }
  return (
    <Field label={label} hint={hint}>
      <Segmented label={label} options={options} value={settings[name]} onChange={saveValue} />
    </Field>
  );
}
