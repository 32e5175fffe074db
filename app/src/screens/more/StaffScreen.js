import { ROLE_DISPLAY_NAMES } from '@corktally/rules/permissions';
import ActionButton from '../../components/ActionButton.js';
import CardList, { section } from '../../components/CardList.js';
import ListRow from '../../components/ListRow.js';
import Page from '../../components/Page.js';
import { QueryState } from '../../components/States.js';
import Text from '../../components/Text.js';
import { useShop } from '../../context/TillContext.js';
import { useServer } from '../../hooks/useServer.js';
import { dotted } from '../../utils/words.js';

export default function StaffScreen({ navigation }) {
  const shop = useShop();
  const staff = useServer(['staff', shop.id], (backend) => backend.fetchMemberships(shop.id));
  if (!staff.data) return <QueryState query={staff} />;

  const withStatus = (status) =>
    staff.data.memberships.filter((member) => member.status === status);
  return (
    <Page
      list
      footer={
        <ActionButton
          icon="plus"
          label="Invite someone"
          onPress={() => navigation.navigate('Invite')}
        />
      }
    >
      <CardList
        header={
          <Text size="small" tone="quiet">
            Tap a person to change their role or revoke their access.
          </Text>
        }
        items={[
          ...section('Working here', withStatus('active')),
          ...section('Invited, not joined yet', withStatus('invited')),
        ]}
        renderRow={(member) => (
          <MemberRow
            member={member}
            endIcon="chevron-right"
            onPress={() => navigation.navigate('Member', { member })}
          />
        )}
        onRefresh={staff.refetch}
      />
    </Page>
  );
}

export function MemberRow({ member, ...props }) {
  const isActive = member.status === 'active';
  return (
    <ListRow
      icon={isActive ? 'account-outline' : 'email-outline'}
      iconTone={isActive ? 'brand' : 'pending'}
      title={isActive ? member.displayName : member.invitedEmail}
      detail={dotted(ROLE_DISPLAY_NAMES[member.role], isActive && member.invitedEmail)}
      {...props}
    />
  );
}
