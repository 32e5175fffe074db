import { ROLE_DISPLAY_NAMES } from '@corktally/rules/permissions';
import Card from '../../components/Card.js';
import { ChoiceRow } from '../../components/ListRow.js';

const DUTIES = {
  salesman: 'Sells and sees stock, in one shop. Sees no costs or reports.',
  manager: 'Also edits products, receives, counts and reads reports.',
  superAdmin: 'Does everything, staff and backups too.',
};

export default function RoleChoices({ value, onChange }) {
  return (
    <Card title="Role">
      {Object.entries(DUTIES).map(([role, duties]) => (
        <ChoiceRow
          key={role}
          title={ROLE_DISPLAY_NAMES[role]}
          detail={duties}
          picked={role === value}
          onPress={() => onChange(role)}
        />
      ))}
    </Card>
  );
}
