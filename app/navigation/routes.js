import { AddSiteScreen } from '../screens/AddSiteScreen';
import { AlertScreen } from '../screens/AlertScreen';
import { CalculatorScreen } from '../screens/CalculatorScreen';
import { DeviceScreen } from '../screens/DeviceScreen';
import { DocumentsScreen } from '../screens/DocumentsScreen';
import { DocumentViewerScreen } from '../screens/DocumentViewerScreen';
import { FeedbackScreen } from '../screens/FeedbackScreen';
import { GeneratorScreen } from '../screens/GeneratorScreen';
import { MembersScreen } from '../screens/MembersScreen';
import { ScheduleScreen } from '../screens/ScheduleScreen';
import { SiteSettingsScreen } from '../screens/SiteSettingsScreen';
import { SitesScreen } from '../screens/SitesScreen';
import { ThresholdsScreen } from '../screens/ThresholdsScreen';
import { UserCenterScreen } from '../screens/UserCenterScreen';
import { SiteTabs } from './SiteTabs';

/** The signed-in stack. Web addresses start with /app/, since the API has the rest. */
export const ROUTES = {
  Sites: { component: SitesScreen, path: 'app' },
  AddSite: { component: AddSiteScreen, path: 'app/add-site', title: 'Add site' },
  Site: {
    component: SiteTabs,
    path: 'app/sites/:siteId',
    screens: { Overview: '', Charts: 'charts', Reports: 'reports', Alerts: 'alerts' },
  },
  Alert: { component: AlertScreen, path: 'app/sites/:siteId/alerts/:alertId' },
  Thresholds: { component: ThresholdsScreen, path: 'app/sites/:siteId/thresholds' },
  Device: { component: DeviceScreen, path: 'app/sites/:siteId/devices/:deviceId' },
  Schedule: { component: ScheduleScreen, path: 'app/sites/:siteId/schedule' },
  Generator: { component: GeneratorScreen, path: 'app/sites/:siteId/generator' },
  SiteSettings: {
    component: SiteSettingsScreen,
    path: 'app/sites/:siteId/settings',
    title: 'Site settings',
  },
  Members: { component: MembersScreen, path: 'app/sites/:siteId/members' },
  Documents: { component: DocumentsScreen, path: 'app/documents' },
  DocumentViewer: {
    component: DocumentViewerScreen,
    path: 'app/documents/:documentId',
    title: 'Document',
  },
  Calculator: { component: CalculatorScreen, path: 'app/calculator' },
  Feedback: { component: FeedbackScreen, path: 'app/feedback' },
  UserCenter: { component: UserCenterScreen, path: 'app/account', title: 'User Center' },
};
