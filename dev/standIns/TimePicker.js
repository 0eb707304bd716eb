import { TimePickerDialog } from '../../Components/TimePickerDialog';
import { useTheme } from '../../context/ThemeContext';

export function TimePicker(props) {
  return <TimePickerDialog TimeInput={BrowserTimeInput} {...props} />;
}

function BrowserTimeInput({ label, value, onChange }) {
  const { colors, radii, spacing, typography } = useTheme();
  const style = {
    padding: spacing.md,
    border: `1px solid ${colors.border}`,
    borderRadius: radii.md,
    fontFamily: typography.title.fontFamily,
    fontSize: typography.title.fontSize,
  };
  return (
    <input
      type="time"
      aria-label={label}
      value={value}
      onChange={(event) => onChange(event.target.value)}
      style={style}
    />
  );
}
