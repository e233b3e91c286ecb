import type {
  CompeteSegment,
  EarnSegment,
  StackParams,
} from '../../types/navigation.types';

export const earnTab = (segment: EarnSegment): StackParams['Tabs'] => ({
  screen: 'Earn',
  params: { segment },
});

export const competeTab = (segment: CompeteSegment): StackParams['Tabs'] => ({
  screen: 'Compete',
  params: { segment },
});
