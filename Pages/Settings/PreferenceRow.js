import { useState } from 'react';
import { ListRow } from '../../Components/ListRow';
import { OptionSheet } from '../../Components/OptionSheet';
import { useSettingsStore } from '../../hooks/useStores';

/** Shows the setting `settingName` and opens a sheet to choose one of its `options`. */
export function PreferenceRow({ settingName, title, icon, tone, options }) {
  const value = useSettingsStore((settings) => settings[settingName]);
  const updateSettings = useSettingsStore((settings) => settings.updateSettings);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const selectedOption = options.find((option) => option.value === value);

  return (
    <>
      <ListRow
        icon={icon}
        tone={tone}
        title={title}
        subtitle={selectedOption.label}
        onPress={() => setIsSheetOpen(true)}
      />
      <OptionSheet
        title={title}
        options={options}
        value={value}
        onChange={(newValue) => updateSettings({ [settingName]: newValue })}
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
      />
    </>
  );
}
