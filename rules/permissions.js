export const ROLES = ['superAdmin', 'manager', 'salesman'];

export const ROLE_DISPLAY_NAMES = {
  superAdmin: 'Super admin',
  manager: 'Manager',
  salesman: 'Salesman',
};

const OWNERS = ['superAdmin'];
const MANAGERS = [...OWNERS, 'manager'];

/** The one permission table. A role holds in one shop only. */
const ALLOWED_ROLES = {
  sell: ROLES,
  viewStock: ROLES,
  viewCosts: MANAGERS,
  editProducts: MANAGERS,
  moveStock: MANAGERS,
  viewReports: MANAGERS,
  viewAllShops: OWNERS,
  manageStaff: OWNERS,
  manageBackups: OWNERS,
};

export function can(role, action) {
  return ALLOWED_ROLES[action].includes(role);
}
