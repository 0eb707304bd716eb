import { Fragment } from 'react';
import { StyleSheet } from 'react-native';
import { Card } from '../../Components/Card';
import { IconTile } from '../../Components/IconTile';
import { Notice } from '../../Components/Notice';
import { Row } from '../../Components/Row';
import { Screen } from '../../Components/Screen';
import { ScreenScrollView } from '../../Components/ScreenScrollView';
import { Text } from '../../Components/Text';
import { TopBar } from '../../Components/TopBar';
import { useStyles } from '../../context/ThemeContext';
import { useTranslation } from '../../hooks/useTranslation';

const SECTIONS = [
  {
    name: 'stays',
    tone: 'success',
    iconsByTopic: { location: 'crosshairs-gps', savedData: 'cellphone-lock' },
  },
  {
    name: 'leaves',
    tone: 'info',
    iconsByTopic: {
      reviews: 'message-star-outline',
      search: 'magnify',
      browsing: 'book-open-variant',
      map: 'map-outline',
    },
  },
  { name: 'managers', tone: 'primary', iconsByTopic: { account: 'storefront-outline' } },
];

export function PrivacyScreen() {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);

  return (
    <Screen>
      <TopBar title={t('privacy.title')} />
      <ScreenScrollView>
        <Notice tone="success" icon="shield-check-outline" message={t('privacy.summary')} />
        {SECTIONS.map(({ name, tone, iconsByTopic }) => (
          <Fragment key={name}>
            <Text role="heading" variant="heading" style={styles.heading}>
              {t(`privacy.sections.${name}`)}
            </Text>
            {Object.entries(iconsByTopic).map(([topic, icon]) => (
              <Card key={topic}>
                <Row gap="md">
                  <IconTile icon={icon} tone={tone} size={36} />
                  <Text variant="rowTitle" style={styles.topicTitle}>
                    {t(`privacy.${topic}.title`)}
                  </Text>
                </Row>
                <Text variant="bodySmall" color="textSecondary">
                  {t(`privacy.${topic}.text`)}
                </Text>
              </Card>
            ))}
          </Fragment>
        ))}
      </ScreenScrollView>
    </Screen>
  );
}

const createStyles = ({ spacing }) =>
  StyleSheet.create({ heading: { marginTop: spacing.sm }, topicTitle: { flex: 1 } });
