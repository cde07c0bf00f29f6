import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import {
  AppBar,
  IconCircle,
  ListCard,
  ListRow,
  Screen,
  Section,
} from '../../../../shared/components';
import {
  POSITION_RETENTION_TEXT,
  SELFIE_RETENTION_TEXT,
} from '../../../../shared/constants/retention.constant';
import { styles } from './privacy.style';

const PRIVACY_STATEMENTS = [
  {
    icon: 'navigate',
    title: 'Only during a journey',
    text: 'Sharing starts when you start, and stops when you arrive or cancel.',
  },
  {
    icon: 'people',
    title: 'Only people you pick',
    text: 'Each gets their own link, by WhatsApp or SMS. It stops working when the journey ends.',
  },
  {
    icon: 'timer',
    title: 'Deleted automatically',
    text: `Locations go after ${POSITION_RETENTION_TEXT}, selfies after ${SELFIE_RETENTION_TEXT}. You can delete a journey sooner.`,
  },
  {
    icon: 'lock-closed',
    title: 'No address book, no ads',
    text: 'We never read your contacts and never sell your data.',
  },
  {
    icon: 'bug',
    title: 'No location in crash reports',
    text: 'They hold no phone numbers either.',
  },
] as const;

export function PrivacyScreen(): ReactElement {
  const navigation = useNavigation();
  return (
    <Screen header={<AppBar title="Privacy" onBack={navigation.goBack} />}>
      <ListCard>
        {PRIVACY_STATEMENTS.map(({ icon, title, text }) => (
          <ListRow
            key={icon}
            title={title}
            subtitle={text}
            leading={<IconCircle icon={icon} />}
            style={styles.row}
          />
        ))}
      </ListCard>
      <Section label="Map credits">
        <ListCard>
          <ListRow
            title="Streets, places and routes"
            subtitle="© OpenStreetMap contributors, under the Open Database License. openstreetmap.org/copyright"
          />
          <ListRow
            title="Towns and cities"
            subtitle="GeoNames, under CC BY 4.0. geonames.org"
          />
        </ListCard>
      </Section>
    </Screen>
  );
}
