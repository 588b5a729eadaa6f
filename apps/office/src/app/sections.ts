import type { Waiting } from '@carpool/contract/office/schemas';
import {
  IconFileImport,
  IconFlag,
  IconGasStation,
  IconGauge,
  IconHistory,
  IconId,
  IconLayoutDashboard,
  IconMail,
  IconUserCheck,
  IconUsers,
  type Icon,
} from '@tabler/icons-react';
import type { common } from '../i18n/words/common';

interface Section {
  name: keyof typeof common.en.sections;
  path: string;
  icon: Icon;
  queue?: keyof Waiting;
}

export const SECTIONS: Section[] = [
  { name: 'overview', path: '/', icon: IconLayoutDashboard },
  { name: 'documents', path: '/documents', icon: IconId, queue: 'documents' },
  { name: 'managers', path: '/managers', icon: IconUserCheck, queue: 'claims' },
  { name: 'reports', path: '/reports', icon: IconFlag, queue: 'reports' },
  { name: 'messages', path: '/messages', icon: IconMail, queue: 'messages' },
  { name: 'places', path: '/places', icon: IconGasStation },
  { name: 'zones', path: '/zones', icon: IconGauge },
  { name: 'imports', path: '/import', icon: IconFileImport },
  { name: 'users', path: '/users', icon: IconUsers },
  { name: 'audit', path: '/audit', icon: IconHistory },
];
