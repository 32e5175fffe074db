export const DEMO_PASSWORD = 'corktally-demo';

export const DEMO_LOGINS = [
  {
    email: 'owner@corktally.test',
    displayName: 'Olivia',
    role: 'superAdmin',
    about: 'Super admin of North and Riverside',
  },
  {
    email: 'manager@corktally.test',
    displayName: 'Marco',
    role: 'manager',
    about: 'Manager of North and Riverside',
  },
  {
    email: 'salesman@corktally.test',
    displayName: 'Sam',
    role: 'salesman',
    about: 'Salesman at North',
  },
];
