import { createBrowserRouter, Navigate, type RouteObject } from 'react-router';
import { AuditPage } from '../features/audit/audit-page';
import { DocumentsPage } from '../features/documents/documents-page';
import { ImportPage } from '../features/imports/import-page';
import { ManagersPage } from '../features/managers/managers-page';
import { MessagesPage } from '../features/messages/messages-page';
import { OverviewPage } from '../features/overview/overview-page';
import { ReportsPage } from '../features/reports/reports-page';
import { UserPage } from '../features/users/user-page';
import { UsersPage } from '../features/users/users-page';
import { Failure, Loading } from '../ui/states';
import { Gate } from './gate';

// The pages with a map load on demand, since MapLibre outweighs everything else together.
const pages: RouteObject[] = [
  { index: true, Component: OverviewPage },
  { path: 'documents', Component: DocumentsPage },
  { path: 'managers', Component: ManagersPage },
  { path: 'reports', Component: ReportsPage },
  { path: 'messages', Component: MessagesPage },
  {
    path: 'places',
    lazy: { Component: async () => (await import('../features/places/places-page')).PlacesPage },
  },
  {
    path: 'places/new',
    lazy: { Component: async () => (await import('../features/places/place-page')).NewPlacePage },
  },
  {
    path: 'places/:id',
    lazy: { Component: async () => (await import('../features/places/place-page')).PlacePage },
  },
  {
    path: 'zones',
    lazy: { Component: async () => (await import('../features/zones/zones-page')).ZonesPage },
  },
  { path: 'import', Component: ImportPage },
  { path: 'users', Component: UsersPage },
  { path: 'users/:id', Component: UserPage },
  { path: 'audit', Component: AuditPage },
  { path: '*', element: <Navigate to="/" replace /> },
];

// Usually a page's script that a lost connection or a new release has put out of reach.
const crash = <Failure error={null} onRetry={() => location.reload()} />;

export const router = createBrowserRouter(
  [
    {
      Component: Gate,
      HydrateFallback: Loading,
      children: [{ errorElement: crash, children: pages }],
    },
  ],
  { basename: import.meta.env.BASE_URL },
);
