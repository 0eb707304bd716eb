import { StyleSheet } from 'react-native';
import { SegmentedControl } from '../../Components/SegmentedControl';
import { useStyles } from '../../context/ThemeContext';
import { useTranslation } from '../../hooks/useTranslation';
import { joinDetails } from '../../utils/format';

/** One tab per key of `countsByTab`. A count above zero follows the tab's title. */
export function CountedTabs({ countsByTab, value, onChange }) {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const options = Object.entries(countsByTab).map(([tab, count]) => ({
    value: tab,
    label: joinDetails(t(`curator.tabs.${tab}`), count),
  }));

  return (
    <SegmentedControl options={options} value={value} onChange={onChange} style={styles.tabs} />
  );
}

const createStyles = ({ spacing }) =>
  StyleSheet.create({
    tabs: { marginHorizontal: spacing.lg, marginTop: spacing.md, marginBottom: spacing.sm },
  });
