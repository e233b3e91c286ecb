import type { Screens } from '../../types/navigation.types';
import AlertsScreen from './AlertsScreen';
import AttemptScreen from './Attempts/AttemptScreen';
import MySurveysScreen from './Attempts/MySurveysScreen';
import BrowserScreen from './Browser/BrowserScreen';
import BetterMatchesScreen from './Profile/BetterMatchesScreen';
import ProfileScreen from './Profile/ProfileScreen';

export const surveyScreens: Screens = {
  MySurveys: MySurveysScreen,
  Attempt: AttemptScreen,
  SurveyBrowser: BrowserScreen,
  SurveyProfile: ProfileScreen,
  BetterMatches: BetterMatchesScreen,
  SurveyAlerts: AlertsScreen,
};
