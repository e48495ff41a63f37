import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { useCapabilities, useUser } from '../../hooks/useCustomer';
import { Button, Icon, Row, Tag, Text } from '../kit';
import { MenuGroup } from '../me/MenuGroup';

const DONE = { icon: 'checkmark-circle', color: 'green', after: <Tag label="Done" tone="good" /> };
const IN_REVIEW = { icon: 'time', color: 'amber', after: <Tag label="In review" tone="warning" /> };

const Milestone = ({ label, icon, color, after }) => (
  <Row gap={12} style={styles.row}>
    <Icon name={icon} size={24} color={color} />
    <Text variant="strong" grow>
      {label}
    </Text>
    {after}
  </Row>
);

/** What stands between an applicant and a first deposit. The address can be verified while waiting. */
export function Milestones() {
  const navigation = useNavigation();
  const { kycState, emailVerifiedAt } = useUser();
  const { mail } = useCapabilities();
  const toVerify = {
    icon: 'mail-outline',
    after: (
      <Button kind="link" label="Verify now" onPress={() => navigation.navigate('EmailAddress')} />
    ),
  };
  return (
    <MenuGroup>
      <Milestone label="Application" {...DONE} />
      <Milestone label="Identity check" {...(kycState === 'approved' ? DONE : IN_REVIEW)} />
      {mail && <Milestone label="E-mail address" {...(emailVerifiedAt ? DONE : toVerify)} />}
    </MenuGroup>
  );
}

const styles = StyleSheet.create({ row: { minHeight: 52 } });
