import LogoImage from '../assets/logo.svg';
import { useTheme } from '../context/ThemeContext';

export function Logo({ size, color = 'primaryText' }) {
  const { colors } = useTheme();
  return <LogoImage aria-hidden width={size} height={size} color={colors[color]} />;
}
