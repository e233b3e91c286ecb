import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import type {
  CompositeScreenProps,
  NavigatorScreenParams,
} from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { ComponentType } from 'react';
import type { AccountParams } from './routes/accounts.types';
import type { ChatParams } from './routes/chat.types';
import type { CompeteParams } from './routes/compete.types';
import type { OfferParams } from './routes/offers.types';
import type { SupportParams } from './routes/support.types';
import type { SurveyParams } from './routes/surveys.types';
import type { WalletParams } from './routes/wallet.types';

export type EarnSegment = 'offers' | 'surveys' | 'missions';
export type CompeteSegment = 'races' | 'leaderboards' | 'achievements';

export type TabParams = {
  Home: undefined;
  Earn: { segment: EarnSegment } | undefined;
  Compete: { segment: CompeteSegment } | undefined;
  Wallet: undefined;
  More: undefined;
};

export type StackParams = {
  Tabs: NavigatorScreenParams<TabParams>;
} & AccountParams &
  SurveyParams &
  OfferParams &
  WalletParams &
  CompeteParams &
  SupportParams &
  ChatParams;

export type ScreenProps<Name extends keyof StackParams> =
  NativeStackScreenProps<StackParams, Name>;

export type TabProps<Name extends keyof TabParams> = CompositeScreenProps<
  BottomTabScreenProps<TabParams, Name>,
  ScreenProps<'Tabs'>
>;

/** A feature's screens, by route name. */
export type Screens = {
  [Name in keyof StackParams]?: ComponentType<ScreenProps<Name>>;
};

export type Destination = {
  [Name in keyof StackParams]: { name: Name; params: StackParams[Name] };
}[keyof StackParams];

declare global {
  namespace ReactNavigation {
    interface RootParamList extends StackParams {}
  }
}
