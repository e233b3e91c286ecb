import type { UseQueryResult } from '@tanstack/react-query';
import Body from './Body';
import Loaded from './Loaded';
import Screen from './Screen';

interface LoadingScreenProps {
  title: string;
  query: UseQueryResult;
}

/** A skeleton, or the error with its retry, for a screen that can show nothing without its data. */
const LoadingScreen: React.FC<LoadingScreenProps> = ({ title, query }) => (
  <Screen title={title}>
    <Body>
      <Loaded query={query}>{() => null}</Loaded>
    </Body>
  </Screen>
);

export default LoadingScreen;
