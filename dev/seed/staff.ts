import { ROLES, type Role } from '@kezek/domain';

interface StaffMember {
  name: string;
  phone: string;
  roles: Role[];
  stationId?: string;
  taskServiceUserId?: string;
  isOnShift?: boolean;
}

/** The test logins. They share `TEST_PIN`. */
export const DEMO_STAFF = {
  waiter: { name: 'Aigerim Sadykova', phone: '+77470000001', roles: ['waiter'], taskServiceUserId: 'aigerim' },
  secondWaiter: { name: 'Marat Ospanov', phone: '+77470000002', roles: ['waiter'], taskServiceUserId: 'marat' },
  cook: {
    name: 'Yerlan Akhmetov',
    phone: '+77470000003',
    roles: ['cook'],
    stationId: 'hot',
    taskServiceUserId: 'yerlan',
  },
  courier: { name: 'Daniyar Kim', phone: '+77470000004', roles: ['courier'] },
  manager: { name: 'Saule Nurlanova', phone: '+77470000005', roles: ['manager'], taskServiceUserId: 'saule' },
  admin: { name: 'Arman Zhaksybekov', phone: '+77470000006', roles: ['admin'], isOnShift: false },
  inspector: { name: 'Olga Petrenko', phone: '+77470000007', roles: ['inspector'], taskServiceUserId: 'olga' },
  queueOperator: { name: 'Madina Yesenova', phone: '+77470000008', roles: ['queue_operator'] },
  queueSupervisor: { name: 'Li Wei', phone: '+77470000009', roles: ['queue_supervisor'] },
  security: { name: 'Bolat Iskakov', phone: '+77470000010', roles: ['security'] },
  housekeeper: {
    name: 'Gulnara Tulegenova',
    phone: '+77470000011',
    roles: [],
    taskServiceUserId: 'gulnara',
    isOnShift: false,
  },
  allRoles: { name: 'Dana Serikova', phone: '+77470000012', roles: [...ROLES], taskServiceUserId: 'dana' },
} satisfies Record<string, StaffMember>;

export const CALLS_ONLY_WAITER: StaffMember = { name: 'Aruzhan Bekova', phone: '+77470000020', roles: ['waiter'] };
