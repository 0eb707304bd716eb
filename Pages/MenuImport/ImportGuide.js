import { ActivityIndicator, StyleSheet } from 'react-native';
import { Card } from '../../Components/Card';
import { Icon } from '../../Components/Icon';
import { ListRow } from '../../Components/ListRow';
import { Row } from '../../Components/Row';
import { ScreenScrollView } from '../../Components/ScreenScrollView';
import { Text } from '../../Components/Text';
import { useTheme } from '../../context/ThemeContext';
import { useManagerMenu } from '../../hooks/useManagerMenu';
import { useManagerRestaurant } from '../../hooks/useManagerRestaurant';
import { useTranslation } from '../../hooks/useTranslation';
import { useWorkbookExport } from '../../hooks/useWorkbookExport';
import { exportMenu } from '../../services/api/menus';
import { countItems } from '../../utils/menuEditing';
import { ExampleSheet } from './ExampleSheet';

const RULE_NAMES = ['columns', 'updates', 'neverDeletes'];

/** Explains the file format and offers the export, which is also the template. */
export function ImportGuide({ restaurantId }) {
  const { t } = useTranslation();
  return (
    <ScreenScrollView>
      <Card>
        <Text role="heading" variant="heading">
          {t('menuImport.guide.title')}
        </Text>
        <Text color="textSecondary">{t('menuImport.guide.message')}</Text>
        <ExampleSheet />
        {RULE_NAMES.map((ruleName) => (
          <Row key={ruleName} style={styles.rule}>
            <Icon name="check-circle" size={20} color="success" />
            <Text variant="bodySmall" style={styles.ruleText}>
              {t(`menuImport.guide.${ruleName}`)}
            </Text>
          </Row>
        ))}
      </Card>
      <ExportRow restaurantId={restaurantId} />
    </ScreenScrollView>
  );
}

function ExportRow({ restaurantId }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { menu } = useManagerMenu(restaurantId);
  const { data: restaurant } = useManagerRestaurant(restaurantId);
  const { exportWorkbook, isExporting } = useWorkbookExport(
    `${t('dashboard.tiles.menu')} ${restaurant?.name ?? ''}`,
    (client, language) => exportMenu(client, restaurantId, language),
  );
  const variant = menu && countItems(menu) === 0 ? 'template' : 'export';

  return (
    <ListRow
      icon="tray-arrow-down"
      tone="info"
      title={t(`menuImport.${variant}.title`)}
      subtitle={t(`menuImport.${variant}.hint`)}
      aria-busy={isExporting}
      trailing={isExporting ? <ActivityIndicator color={colors.primaryText} /> : undefined}
      onPress={exportWorkbook}
    />
  );
}

const styles = StyleSheet.create({ rule: { alignItems: 'flex-start' }, ruleText: { flex: 1 } });
