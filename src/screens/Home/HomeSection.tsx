import type { RouteInput, RouteResponse } from '../../../contract/route';
import Skeleton from '../../components/Skeleton';
import { useApi } from '../../libs/hooks/useApi';
import type { HOME_READS } from './home-reads';

type HomeRead = (typeof HOME_READS)[number];

interface HomeSectionProps<R extends HomeRead> {
  route: R;
  /** Of the skeleton, so that nothing jumps when the card arrives. */
  height: number;
  children(data: RouteResponse<R>): React.ReactNode;
}

/** One card's read, painted from the cache when it can be. `LoadFailure` speaks for any that fail. */
const HomeSection = <R extends HomeRead>({
  route,
  height,
  children,
}: HomeSectionProps<R>): React.ReactNode => {
  const { data, isError } = useApi(route, {} as RouteInput<R>, {
    keepOffline: true,
  });
  return data
    ? children(data)
    : !isError && <Skeleton rows={1} rowHeight={height} />;
};

export default HomeSection;
