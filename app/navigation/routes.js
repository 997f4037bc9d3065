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

/**
 * The signed-in stack. Web addresses start with /app/, since the API has the rest. A screen is
 * behind a function so that its code runs only once it is opened (see metro.config.js).
 */
export const ROUTES = {
  Sites: { getComponent: () => SitesScreen, path: 'app' },
  AddSite: { getComponent: () => AddSiteScreen, path: 'app/add-site', title: 'Add site' },
  Site: {
    getComponent: () => SiteTabs,
    path: 'app/sites/:siteId',
    screens: { Overview: '', Charts: 'charts', Reports: 'reports', Alerts: 'alerts' },
  },
  Alert: { getComponent: () => AlertScreen, path: 'app/sites/:siteId/alerts/:alertId' },
  Thresholds: { getComponent: () => ThresholdsScreen, path: 'app/sites/:siteId/thresholds' },
  Device: { getComponent: () => DeviceScreen, path: 'app/sites/:siteId/devices/:deviceId' },
  Schedule: { getComponent: () => ScheduleScreen, path: 'app/sites/:siteId/schedule' },
  Generator: { getComponent: () => GeneratorScreen, path: 'app/sites/:siteId/generator' },
  SiteSettings: {
    getComponent: () => SiteSettingsScreen,
    path: 'app/sites/:siteId/settings',
    title: 'Site settings',
  },
  Members: { getComponent: () => MembersScreen, path: 'app/sites/:siteId/members' },
  Documents: { getComponent: () => DocumentsScreen, path: 'app/documents' },
  DocumentViewer: {
    getComponent: () => DocumentViewerScreen,
    path: 'app/documents/:documentId',
    title: 'Document',
  },
  Calculator: { getComponent: () => CalculatorScreen, path: 'app/calculator' },
  Feedback: { getComponent: () => FeedbackScreen, path: 'app/feedback' },
  UserCenter: { getComponent: () => UserCenterScreen, path: 'app/account', title: 'User Center' },
};
