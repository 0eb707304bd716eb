import { RadioCard } from './RadioCard';
import { Sheet } from './Sheet';

/**
 * A sheet for choosing one value. `children` follow the options.
 * @param {{options: {value: unknown, label: string, detail?: string, icon?: string, iconColor?: string}[]}} props
 */
export function OptionSheet({ options, value, onChange, onClose, children, ...sheetProps }) {
  return (
    <Sheet onClose={onClose} {...sheetProps}>
      {options.map((option) => (
        <RadioCard
          key={String(option.value)}
          label={option.label}
          detail={option.detail}
          icon={option.icon}
          iconColor={option.iconColor}
          isSelected={option.value === value}
          onPress={() => {
            onClose();
            onChange(option.value);
          }}
        />
      ))}
      {children}
    </Sheet>
  );
}
